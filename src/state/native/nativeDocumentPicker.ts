import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { assertFreeSpace } from '../backup/assertFreeSpace';
import type { DialogOutcome, DocumentPicker } from '../services/documentServices';
import { getFileName, getParentDirectory, toFilePath, toFileUri } from './filePaths';
import { assertFileExists, deleteCachedPath, nativeFileStore } from './nativeFileStore';

async function getDialogOutcome(operation: Promise<void>): Promise<DialogOutcome> {
  try {
    await operation;
    return 'completed';
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }
}

async function pickZipOnAndroid(): Promise<string> {
  // Document providers label zip files inconsistently, so a type filter would hide backups.
  const [{ uri, size: sizeBytes }] = await pick({ type: types.allFiles });
  // keepLocalCopy can crash when the disk fills. On iOS it only moves the system's own copy.
  if (sizeBytes !== null) await assertFreeSpace(nativeFileStore, sizeBytes);
  return uri;
}

async function pickZipOnIos(): Promise<string> {
  const [{ uri }] = await pick({ type: types.zip });
  return uri;
}

async function copyPickedZip(outputPath: string): Promise<void> {
  const uri = Platform.OS === 'android' ? await pickZipOnAndroid() : await pickZipOnIos();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const cachedPath = toFilePath(copy.localUri);
  try {
    await nativeFileStore.moveFile(cachedPath, outputPath);
  } finally {
    // keepLocalCopy creates a directory for each call.
    await deleteCachedPath(getParentDirectory(cachedPath));
  }
}

async function saveCopy(path: string, mimeType: string): Promise<void> {
  // Android creates the destination before it opens the source.
  await assertFileExists(path);
  const [{ error }] = await saveDocuments({
    sourceUris: [toFileUri(path)],
    mimeType,
    fileName: getFileName(path),
    copy: true,
  });
  if (error) throw new Error(`saveDocuments failed: ${error}`);
}

export const nativeDocumentPicker: DocumentPicker = {
  importZipFile: (outputPath) => getDialogOutcome(copyPickedZip(outputPath)),
  exportFile: ({ path, mimeType }) => getDialogOutcome(saveCopy(path, mimeType)),
};
