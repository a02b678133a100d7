import * as fileSystem from '@dr.pogodin/react-native-fs';
import { getFreeDiskStorage } from 'react-native-device-info';
import type { FileStore } from '../services/FileStore';
import { getParentDirectory, toFileUri } from './filePaths';

/** Creates the parent directory. Rejects an existing `targetPath`, which Android would modify. */
export async function prepareTargetPath(targetPath: string): Promise<void> {
  if (await fileSystem.exists(targetPath)) {
    throw new Error(`targetPath already exists: ${targetPath}`);
  }
  await fileSystem.mkdir(getParentDirectory(targetPath));
}

export const nativeFileStore: FileStore = {
  privateDirectory: fileSystem.DocumentDirectoryPath,
  temporaryDirectory: `${fileSystem.CachesDirectoryPath}/temporary`,
  hasFile: async (path) =>
    (await fileSystem.exists(path)) && (await fileSystem.stat(path)).isFile(),
  readText: (path) => fileSystem.readFile(path, 'utf8'),
  readBase64: (path) => fileSystem.readFile(path, 'base64'),
  writeText: async (path, text) => {
    await fileSystem.mkdir(getParentDirectory(path));
    await fileSystem.writeFile(path, text, 'utf8');
  },
  copyFile: async (sourcePath, targetPath) => {
    await prepareTargetPath(targetPath);
    await fileSystem.copyFile(sourcePath, targetPath);
  },
  moveFile: async (sourcePath, targetPath) => {
    await prepareTargetPath(targetPath);
    await fileSystem.moveFile(sourcePath, targetPath);
  },
  deletePath: async (path) => {
    if (await fileSystem.exists(path)) await fileSystem.unlink(path);
  },
  listFileNames: async (directory) =>
    (await fileSystem.exists(directory)) ? fileSystem.readdir(directory) : [],
  getFileSize: async (path) => (await fileSystem.stat(path)).size,
  hashFile: (path) => fileSystem.hash(path, 'sha256'),
  getFreeBytes: async () => {
    const freeBytes = await getFreeDiskStorage('important');
    // A failed query gives -1 on Android and 0 on iOS.
    return freeBytes > 0 ? freeBytes : null;
  },
  getDisplayUri: async (path) => toFileUri(path),
};

/** Deletes a library's output from the system cache. Never rejects: the system also evicts it. */
export function deleteCachedPath(path: string): Promise<void> {
  return nativeFileStore.deletePath(path).catch(() => undefined);
}

export async function assertFileExists(path: string): Promise<void> {
  if (!(await nativeFileStore.hasFile(path))) throw new Error(`path is not a file: ${path}`);
}
