import { UserFacingError } from '../../utils/errors/UserFacingError';
import type { Database } from './createDatabase';
import { migration1 } from './migrations/migration1';

/** The migration at index `i` upgrades `user_version` from `i` to `i + 1`. */
const MIGRATIONS: string[][] = [migration1];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Resolves with the version found before migrating, which is 0 for a new database. */
export async function migrateDatabase(database: Database): Promise<number> {
  const [row] = await database.runRead((executor) =>
    executor.executeStatement('PRAGMA user_version'),
  );
  const initialVersion = Number(row?.user_version);
  if (initialVersion > SCHEMA_VERSION) {
    throw new UserFacingError(
      'Your data was saved by a newer version of CageTally. Update the app to open it. Nothing was changed.',
    );
  }

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < initialVersion) continue;
    await database.runTransaction(async (executor) => {
      for (const statement of statements) await executor.executeStatement(statement);
      await executor.executeStatement(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return initialVersion;
}
