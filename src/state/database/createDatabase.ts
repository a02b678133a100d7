import { createSerialQueue } from '../../utils/async/createSerialQueue';
import type { SqlDriver } from '../services/SqlDriver';

/** Exclusive access to the connection for the duration of one read or transaction. */
export type Executor = SqlDriver;

export type DatabaseWork<Result> = (executor: Executor) => Promise<Result>;

export type Database = {
  runRead<Result>(work: DatabaseWork<Result>): Promise<Result>;
  runTransaction<Result>(work: DatabaseWork<Result>): Promise<Result>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToCommits(listener: () => void): () => void;
};

async function executeTransaction<Result>(
  driver: SqlDriver,
  work: DatabaseWork<Result>,
): Promise<Result> {
  try {
    await driver.executeStatement('BEGIN IMMEDIATE');
    const result = await work(driver);
    await driver.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await driver.executeStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Reads and transactions share one queue, so a read never sees uncommitted rows. */
export function createDatabase(driver: SqlDriver): Database {
  const queue = createSerialQueue();
  const commitListeners = new Set<() => void>();
  return {
    runRead: (work) => queue.enqueueTask(() => work(driver)),
    runTransaction: async (work) => {
      const result = await queue.enqueueTask(() => executeTransaction(driver, work));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits: (listener) => {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
