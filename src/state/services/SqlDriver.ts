export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export type SqlDriver = {
  /** Runs exactly one statement and resolves with its result rows. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
};
