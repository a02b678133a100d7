import { STORED_FILE_DIRECTORIES, type StoredFileDirectory } from '../../utils/model/storedFile';
import { listReferencedPaths } from '../database/repositories/storedFileRepository';
import type { Dependencies } from '../services/Dependencies';
import type { FileStore } from '../services/FileStore';

export function resolveStoredPath(fileStore: FileStore, relativePath: string): string {
  return `${fileStore.privateDirectory}/${relativePath}`;
}

/** Copies `sourcePath` to a new id and returns its relative path. Call in `changeStoredFiles`. */
export async function storeFile(
  { fileStore, createId }: Dependencies,
  sourcePath: string,
  directory: StoredFileDirectory,
  extension: 'jpg' | 'png' | 'pdf',
): Promise<string> {
  const relativePath = `${directory}/${createId()}.${extension}`;
  await fileStore.copyFile(sourcePath, resolveStoredPath(fileStore, relativePath));
  return relativePath;
}

async function deleteUnreferencedFiles({ database, fileStore }: Dependencies): Promise<void> {
  const referencedPaths = new Set(await database.runRead(listReferencedPaths));
  for (const directory of STORED_FILE_DIRECTORIES) {
    for (const fileName of await fileStore.listFileNames(resolveStoredPath(fileStore, directory))) {
      const relativePath = `${directory}/${fileName}`;
      if (!referencedPaths.has(relativePath)) {
        await fileStore.deletePath(resolveStoredPath(fileStore, relativePath));
      }
    }
  }
}

/** Never rejects: a leftover file is harmless, and the next cleanup deletes it. */
export function cleanUpStoredFiles(dependencies: Dependencies): Promise<void> {
  return dependencies.storedFileQueue
    .enqueueTask(() => deleteUnreferencedFiles(dependencies))
    .catch(() => undefined);
}

/**
 * Runs `work`, which writes new files and then commits one transaction, and afterwards deletes the
 * files that no row references. The queue keeps a cleanup from deleting a file before its commit.
 */
export async function changeStoredFiles<Result>(
  dependencies: Dependencies,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await dependencies.storedFileQueue.enqueueTask(work);
  } finally {
    await cleanUpStoredFiles(dependencies);
  }
}
