import Share from 'react-native-share';
import type { FileSharer } from '../services/documentServices';
import { toFileUri } from './filePaths';
import { assertFileExists, nativeFileStore } from './nativeFileStore';

export const nativeFileSharer: FileSharer = {
  shareFile: async ({ path, mimeType }) => {
    // Android's FileProvider exposes only the cache directory, and drops other files silently.
    if (!path.startsWith(`${nativeFileStore.temporaryDirectory}/`)) {
      throw new Error(`path must be inside temporaryDirectory, received ${path}`);
    }
    await assertFileExists(path);
    const result = await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
    return result.success ? 'completed' : 'cancelled';
  },
};
