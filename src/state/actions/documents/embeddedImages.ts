import type { Business } from '../../../utils/model/business';
import type { Photo } from '../../../utils/model/photo';
import { resolveStoredPath } from '../../files/storedFiles';
import { createTemporaryPath, deleteTemporaryPath } from '../../files/temporaryFiles';
import type { Dependencies } from '../../services/Dependencies';

const PHOTO_LONG_EDGE_PX = 800;
/** Keeps the HTML for 60 photos below 12 MB after base64 encoding. */
const MAX_PHOTO_BYTES = 145_000;
/** Close-ups of mesh compress badly, so a photo above the limit is encoded again. */
const PHOTO_QUALITIES = [0.65, 0.4, 0.2];

/** Null when there is no logo or its file is missing. */
export async function readLogoBase64(
  { fileStore }: Dependencies,
  { logoPath }: Business,
): Promise<string | null> {
  if (logoPath === null) return null;
  const path = resolveStoredPath(fileStore, logoPath);
  return (await fileStore.hasFile(path)) ? fileStore.readBase64(path) : null;
}

/** A downscaled JPEG, or null when the photo's file is missing. */
export async function readPhotoBase64(
  dependencies: Dependencies,
  photo: Photo,
): Promise<string | null> {
  const { fileStore, imageProcessor } = dependencies;
  const sourcePath = resolveStoredPath(fileStore, photo.filePath);
  if (!(await fileStore.hasFile(sourcePath))) return null;

  const outputPath = createTemporaryPath(dependencies, '.jpg');
  try {
    for (const quality of PHOTO_QUALITIES) {
      await fileStore.deletePath(outputPath);
      await imageProcessor.resizeImage({
        sourcePath,
        outputPath,
        maxLongEdgePx: PHOTO_LONG_EDGE_PX,
        encoding: { format: 'jpeg', quality },
      });
      if ((await fileStore.getFileSize(outputPath)) <= MAX_PHOTO_BYTES) break;
    }
    return await fileStore.readBase64(outputPath);
  } finally {
    await deleteTemporaryPath(dependencies, outputPath);
  }
}
