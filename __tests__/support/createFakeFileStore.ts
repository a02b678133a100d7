import { createHash } from 'node:crypto';
import type { FileStore } from '../../src/state/services/FileStore';

/** An in-memory `FileStore`. Tests read and arrange contents through `files`. */
export function createFakeFileStore() {
  const files = new Map<string, Buffer>();

  function readBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  function listPaths(directory: string) {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  function copyBytes(sourcePath: string, targetPath: string) {
    if (files.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
    files.set(targetPath, readBytes(sourcePath));
  }

  const fileStore: FileStore = {
    privateDirectory: '/private',
    temporaryDirectory: '/cache/temporary',
    hasFile: async (path) => files.has(path),
    readText: async (path) => readBytes(path).toString('utf8'),
    readBase64: async (path) => readBytes(path).toString('base64'),
    writeText: async (path, text) => void files.set(path, Buffer.from(text)),
    copyFile: async (sourcePath, targetPath) => copyBytes(sourcePath, targetPath),
    moveFile: async (sourcePath, targetPath) => {
      copyBytes(sourcePath, targetPath);
      files.delete(sourcePath);
    },
    deletePath: async (path) => [path, ...listPaths(path)].forEach((entry) => files.delete(entry)),
    listFileNames: async (directory) => [
      ...new Set(
        listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0]!),
      ),
    ],
    getFileSize: async (path) => readBytes(path).length,
    hashFile: async (path) => createHash('sha256').update(readBytes(path)).digest('hex'),
    getFreeBytes: async () => 10_000_000_000,
    getDisplayUri: async (path) => `file://${path}`,
  };
  return { ...fileStore, files, readBytes, listPaths };
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;
