import type { Dependencies } from '../../services/Dependencies';

const LOW_STORAGE_BYTES = 50_000_000;

export async function isStorageLow({ fileStore }: Dependencies): Promise<boolean> {
  const freeBytes = await fileStore.getFreeBytes();
  return freeBytes !== null && freeBytes < LOW_STORAGE_BYTES;
}
