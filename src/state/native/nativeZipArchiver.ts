import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { ZipArchiver } from '../services/ZipArchiver';
import { prepareTargetPath } from './nativeFileStore';

export const nativeZipArchiver: ZipArchiver = {
  createArchive: async (sourceDirectory, zipPath) => {
    await prepareTargetPath(zipPath);
    await zip(sourceDirectory, zipPath);
  },
  listEntries: async (zipPath) => {
    const entries = await listContents(zipPath);
    return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
  },
  extractArchive: async (zipPath, outputDirectory) => {
    await unzip(zipPath, outputDirectory);
  },
};
