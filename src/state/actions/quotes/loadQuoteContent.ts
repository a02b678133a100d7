import type { EmbeddedPhoto, QuoteContent } from '../../../utils/documents/renderQuoteHtml';
import { UserFacingError } from '../../../utils/errors/UserFacingError';
import { MAX_QUOTE_PHOTO_COUNT } from '../../../utils/model/limits';
import { getNextQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { getJob } from '../../database/repositories/jobRepository';
import { listProjectPhotos } from '../../database/repositories/photoRepository';
import { listQuoteVersions } from '../../database/repositories/quoteRepository';
import type { Dependencies } from '../../services/Dependencies';
import { readLogoBase64, readPhotoBase64 } from '../documents/embeddedImages';

export type PhotoProgress = { photoNumber: number; photoCount: number };
export type LoadedQuoteContent = QuoteContent & { missingPhotoCount: number };

/** Reads everything that the project's next quote version prints. */
export async function loadQuoteContent(
  dependencies: Dependencies,
  projectId: string,
  onProgress: (progress: PhotoProgress) => void,
): Promise<LoadedQuoteContent> {
  const { job, projectPhotos, versions } = await dependencies.database.runRead(
    async (executor) => ({
      job: await getJob(executor, projectId),
      projectPhotos: await listProjectPhotos(executor, projectId),
      versions: await listQuoteVersions(executor, projectId),
    }),
  );
  const includedPhotos = projectPhotos.filter((photo) => photo.isIncludedInQuote);
  const photoCount = includedPhotos.length;
  if (photoCount > MAX_QUOTE_PHOTO_COUNT) {
    throw new UserFacingError(
      `A quote holds up to ${MAX_QUOTE_PHOTO_COUNT} photos, and this one has ${photoCount}. Turn off “Include in quote” on some.`,
    );
  }

  const photos: EmbeddedPhoto[] = [];
  for (const [index, photo] of includedPhotos.entries()) {
    onProgress({ photoNumber: index + 1, photoCount });
    const base64 = await readPhotoBase64(dependencies, photo);
    const panelLabel = job.panels.find(({ id }) => id === photo.panelId)?.label ?? '';
    if (base64 !== null) photos.push({ base64, panelLabel, caption: photo.caption });
  }

  return {
    job,
    identity: getNextQuoteIdentity(job, versions),
    logoBase64: await readLogoBase64(dependencies, job.business),
    photos,
    missingPhotoCount: photoCount - photos.length,
  };
}
