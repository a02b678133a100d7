import { NitroSQLite, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlRow } from '../services/SqlDriver';

const DATABASE_NAME = 'cagetally.sqlite';

function openConnection(): NitroSQLiteConnection {
  try {
    return NitroSQLite.open({ name: DATABASE_NAME });
  } catch (error) {
    // The native connection outlives a JavaScript reload. The library's errors have no code.
    const isAlreadyOpen = error instanceof Error && error.message.includes('is already open');
    if (!isAlreadyOpen) throw error;
    NitroSQLite.native.close(DATABASE_NAME);
    return NitroSQLite.open({ name: DATABASE_NAME });
  }
}

/** The library allows one connection per database, so a retried launch reuses the open one. */
export function createSqlDriverOpener(): () => Promise<SqlDriver> {
  let openedConnection: NitroSQLiteConnection | undefined;
  return async () => {
    openedConnection ??= openConnection();
    const connection = openedConnection;
    return {
      executeStatement: async (sql, parameters) => {
        const { rows } = await connection.executeAsync<SqlRow>(sql, parameters);
        return rows._array;
      },
    };
  };
}
