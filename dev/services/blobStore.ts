import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { throwIfSwitchOn } from './previewSwitches';

const store = createStore('cagetally-files', 'files');

export function findBlob(path: string): Promise<Blob | undefined> {
  return get<Blob>(path, store);
}

export async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`ENOENT: ${path}`);
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  throwIfSwitchOn('fail-writes');
  await set(path, blob, store);
}

export async function listPaths(directory: string): Promise<string[]> {
  const paths = await keys<string>(store);
  return paths.filter((path) => path.startsWith(`${directory}/`));
}

export async function deletePath(path: string): Promise<void> {
  await delMany([path, ...(await listPaths(path))], store);
}

/** Stores `blob` where the phone's camera and picker leave their files. */
export async function writeCacheBlob(blob: Blob): Promise<string> {
  const path = `/cache/${crypto.randomUUID()}`;
  await writeBlob(path, blob);
  return path;
}
