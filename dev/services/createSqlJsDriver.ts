import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlDriver, SqlRow } from '../../src/state/services/SqlDriver';

export function createSqlJsDriver(sqlJsDatabase: SqlJsDatabase): SqlDriver {
  return {
    executeStatement: async (sql, parameters = []) => {
      const statement = sqlJsDatabase.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: SqlRow[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
