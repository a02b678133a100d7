import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlDriver, SqlRow, SqlValue } from '../../src/state/services/SqlDriver';

export function createSqlJsDriver(sqlJsDatabase: SqlJsDatabase): SqlDriver {
  return {
    executeStatement: async (sql, parameters = []) => {
      const statement = sqlJsDatabase.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: SqlRow[] = [];
        // getAsObject() would decode the column names again for every row.
        const columnNames = statement.getColumnNames();
        while (statement.step()) {
          const values = statement.get() as SqlValue[];
          const row: SqlRow = {};
          columnNames.forEach((name, index) => (row[name] = values[index] ?? null));
          rows.push(row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
