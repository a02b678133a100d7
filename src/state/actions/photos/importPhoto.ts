import type { PhotoDraft } from '../../../utils/photos/photoDraft';
import { createTemporaryPath, deleteTemporaryPath } from '../../files/temporaryFiles';
import type { Dependencies } from '../../services/Dependencies';

const PHOTO_LONG_EDGE_PX = 2048;
const THUMBNAIL_LONG_EDGE_PX = 360;
const ENCODING = { format: 'jpeg', quality: 0.7 } as const;

export async function discardPhotoDrafts(
  dependencies: Dependencies,
  photos: PhotoDraft[],
): Promise<void> {
  for (const photo of photos.filter(({ isStored }) => !isStored)) {
    await deleteTemporaryPath(dependencies, photo.filePath);
    await deleteTemporaryPath(dependencies, photo.thumbnailPath);
  }
}

/** Resizes a captured or picked image and deletes it. Resolves with null when that fails. */
export async function importPhoto(
  dependencies: Dependencies,
  sourcePath: string,
): Promise<PhotoDraft | null> {
  const { imageProcessor, createId, clock } = dependencies;
  const photo: PhotoDraft = {
    id: createId(),
    isStored: false,
    filePath: createTemporaryPath(dependencies, '.jpg'),
    thumbnailPath: createTemporaryPath(dependencies, '.jpg'),
    takenAt: clock.getCurrentTime().toISOString(),
    isIncludedInQuote: true,
    caption: '',
  };
  try {
    await imageProcessor.resizeImage({
      sourcePath,
      outputPath: photo.filePath,
      maxLongEdgePx: PHOTO_LONG_EDGE_PX,
      encoding: ENCODING,
    });
    await imageProcessor.resizeImage({
      sourcePath: photo.filePath,
      outputPath: photo.thumbnailPath,
      maxLongEdgePx: THUMBNAIL_LONG_EDGE_PX,
      encoding: ENCODING,
    });
    return photo;
  } catch {
    await discardPhotoDrafts(dependencies, [photo]);
    return null;
  } finally {
    await deleteTemporaryPath(dependencies, sourcePath);
  }
}
