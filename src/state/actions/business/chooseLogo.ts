import { UserFacingError } from '../../../utils/errors/UserFacingError';
import { changeStoredFiles, storeFile } from '../../files/storedFiles';
import { createTemporaryPath, deleteTemporaryPath } from '../../files/temporaryFiles';
import type { Dependencies } from '../../services/Dependencies';
import { updateBusiness } from './updateBusiness';

const LOGO_LONG_EDGE_PX = 600;

async function resizeLogo(
  { imageProcessor }: Dependencies,
  sourcePath: string,
  outputPath: string,
): Promise<void> {
  try {
    await imageProcessor.resizeImage({
      sourcePath,
      outputPath,
      maxLongEdgePx: LOGO_LONG_EDGE_PX,
      encoding: { format: 'png' },
    });
  } catch (cause) {
    throw new UserFacingError('That image could not be read. Choose another one.', { cause });
  }
}

/** Stores the image that the user picks as a PNG, which keeps its transparency. */
export async function chooseLogo(dependencies: Dependencies): Promise<void> {
  const [sourcePath] = await dependencies.photoLibrary.pickImages({ allowsMultiple: false });
  if (sourcePath === undefined) return;
  const resizedPath = createTemporaryPath(dependencies, '.png');
  try {
    await resizeLogo(dependencies, sourcePath, resizedPath);
    await changeStoredFiles(dependencies, async () => {
      const logoPath = await storeFile(dependencies, resizedPath, 'logo', 'png');
      await updateBusiness(dependencies, { logoPath });
    });
  } finally {
    await deleteTemporaryPath(dependencies, sourcePath);
    await deleteTemporaryPath(dependencies, resizedPath);
  }
}
