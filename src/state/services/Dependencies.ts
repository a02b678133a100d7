import type { SerialQueue } from '../../utils/async/createSerialQueue';
import type { Database } from '../database/createDatabase';
import type { Services } from './Services';

/** The first parameter of every action. */
export type Dependencies = Services & {
  database: Database;
  /** Held while stored files are written, read for a backup or cleaned up. */
  storedFileQueue: SerialQueue;
};
