import { setPickedFile } from './backups';
import type { FakeServices } from './createFakeServices';
import { openTab, pressButton } from './userActions';

/** Navigates from a tab to the Restore screen and picks a file that holds `bytes`. */
export async function openBackupFile(services: FakeServices, bytes: Uint8Array) {
  setPickedFile(services, bytes);
  await openTab('Settings');
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
}
