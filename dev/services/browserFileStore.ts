import type { FileStore } from '../../src/state/services/FileStore';
import { deletePath, findBlob, listPaths, readBlob, writeBlob } from './blobStore';
import { isSwitchOn } from './previewSwitches';

const SIMULATED_LOW_FREE_BYTES = 20_000_000;

async function readBase64(path: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(path));
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result).replace(/^[^,]*,/, '');
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  if (await findBlob(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
  await writeBlob(targetPath, await readBlob(sourcePath));
}

async function listFileNames(directory: string): Promise<string[]> {
  const paths = await listPaths(directory);
  return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')))];
}

async function hashFile(path: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await (await readBlob(path)).arrayBuffer());
  return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function getFreeBytes(): Promise<number> {
  if (isSwitchOn('low-storage')) return SIMULATED_LOW_FREE_BYTES;
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

export const browserFileStore: FileStore = {
  privateDirectory: '/private',
  temporaryDirectory: '/cache/temporary',
  hasFile: async (path) => (await findBlob(path)) !== undefined,
  readText: async (path) => (await readBlob(path)).text(),
  readBase64,
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  copyFile,
  moveFile: async (sourcePath, targetPath) => {
    await copyFile(sourcePath, targetPath);
    await deletePath(sourcePath);
  },
  deletePath,
  listFileNames,
  getFileSize: async (path) => (await readBlob(path)).size,
  hashFile,
  getFreeBytes,
  getDisplayUri: async (path) => URL.createObjectURL(await readBlob(path)),
};
