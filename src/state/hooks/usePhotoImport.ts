import { useEffect, useState } from 'react';
import { createSerialQueue } from '../../utils/async/createSerialQueue';
import type { PhotoDraft } from '../../utils/photos/photoDraft';
import { discardPhotoDrafts, importPhoto } from '../actions/photos/importPhoto';
import { useDependencies } from './DependenciesContext';

export type PhotoImport = {
  pendingCount: number;
  failedCount: number;
  importImages: (sourcePaths: string[]) => void;
  clearFailures: () => void;
  waitForImports: () => Promise<void>;
};

/** Imports one image at a time, because each decodes at full size. Unmounting deletes the drafts. */
export function usePhotoImport(onImport: (photo: PhotoDraft) => void): PhotoImport {
  const dependencies = useDependencies();
  const [queue] = useState(createSerialQueue);
  const [importedPhotos] = useState<PhotoDraft[]>([]);
  const [pendingCount, setPendingCount] = useState(0);
  const [failedCount, setFailedCount] = useState(0);

  useEffect(
    () => () => void queue.enqueueTask(() => discardPhotoDrafts(dependencies, importedPhotos)),
    [queue, dependencies, importedPhotos],
  );

  async function importImage(sourcePath: string): Promise<void> {
    const photo = await importPhoto(dependencies, sourcePath);
    if (photo) {
      importedPhotos.push(photo);
      onImport(photo);
    } else {
      setFailedCount((count) => count + 1);
    }
    setPendingCount((count) => count - 1);
  }

  return {
    pendingCount,
    failedCount,
    importImages: (sourcePaths) => {
      setPendingCount((count) => count + sourcePaths.length);
      for (const sourcePath of sourcePaths) void queue.enqueueTask(() => importImage(sourcePath));
    },
    clearFailures: () => setFailedCount(0),
    waitForImports: () => queue.enqueueTask(async () => undefined),
  };
}
