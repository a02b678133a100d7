import { randomUUID } from 'expo-crypto';
import { printAsync } from 'expo-print';
import type { Printer } from '../services/documentServices';
import { getFileName, toFileUri } from './filePaths';
import { nativeFileStore } from './nativeFileStore';

/** Only iOS reports a cancellation. Android resolves as soon as it requests the dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const nativePrinter: Printer = {
  printPdf: async (path) => {
    // Android opens the file after printAsync resolves, and can crash when it is missing by then.
    // The copy stays until the next launch, whatever the caller does with `path`.
    const copyPath = `${nativeFileStore.temporaryDirectory}/${randomUUID()}/${getFileName(path)}`;
    await nativeFileStore.copyFile(path, copyPath);
    try {
      await printAsync({ uri: toFileUri(copyPath) });
      return 'completed';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
