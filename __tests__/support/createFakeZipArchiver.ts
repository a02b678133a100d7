import { createFflateArchiver } from '../../dev/services/createFflateArchiver';
import type { FakeFileStore } from './createFakeFileStore';

/** Reads and writes real zip bytes in `fileStore`. */
export function createFakeZipArchiver(fileStore: FakeFileStore) {
  return createFflateArchiver({
    readBytes: async (path) => fileStore.readBytes(path),
    writeBytes: async (path, bytes) => void fileStore.files.set(path, Buffer.from(bytes)),
    listPaths: async (directory) => fileStore.listPaths(directory),
  });
}
