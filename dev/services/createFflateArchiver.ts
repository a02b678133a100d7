import { unzipSync, zipSync } from 'fflate';
import type { ZipArchiver, ZipEntry } from '../../src/state/services/ZipArchiver';

export type ByteStore = {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** The absolute path of every file below `directory`, at any depth. */
  listPaths(directory: string): Promise<string[]>;
};

export function createFflateArchiver(byteStore: ByteStore): ZipArchiver {
  return {
    createArchive: async (sourceDirectory, zipPath) => {
      const bytesByEntryPath: Record<string, Uint8Array> = {};
      for (const path of await byteStore.listPaths(sourceDirectory)) {
        bytesByEntryPath[path.slice(sourceDirectory.length + 1)] = await byteStore.readBytes(path);
      }
      await byteStore.writeBytes(zipPath, zipSync(bytesByEntryPath, { level: 1 }));
    },
    listEntries: async (zipPath) => {
      const entries: ZipEntry[] = [];
      // A filter that rejects every entry reads the headers without inflating any data.
      unzipSync(await byteStore.readBytes(zipPath), {
        filter: ({ name, originalSize }) => {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    extractArchive: async (zipPath, outputDirectory) => {
      const bytesByEntryPath = unzipSync(await byteStore.readBytes(zipPath));
      for (const [entryPath, bytes] of Object.entries(bytesByEntryPath)) {
        if (!entryPath.endsWith('/'))
          await byteStore.writeBytes(`${outputDirectory}/${entryPath}`, bytes);
      }
    },
  };
}
