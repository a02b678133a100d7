import { UserFacingError } from '../../../utils/errors/UserFacingError';
import { createTemporaryPath } from '../../files/temporaryFiles';
import type { Dependencies } from '../../services/Dependencies';

export type DeliveryMethod = 'share' | 'print';

/**
 * Shares or prints a copy of `sourcePath` under `fileName`. The receiving app can read the copy
 * after this resolves, so it stays until the next launch.
 */
export async function deliverPdf(
  dependencies: Dependencies,
  method: DeliveryMethod,
  sourcePath: string,
  fileName: string,
): Promise<void> {
  const { fileStore, fileSharer, printer } = dependencies;
  if (!(await fileStore.hasFile(sourcePath))) {
    throw new UserFacingError(
      'This PDF is no longer on this phone. Restore a backup to get it back.',
    );
  }
  const path = `${createTemporaryPath(dependencies)}/${fileName}`;
  await fileStore.copyFile(sourcePath, path);
  try {
    await (method === 'share'
      ? fileSharer.shareFile({ path, mimeType: 'application/pdf' })
      : printer.printPdf(path));
  } catch (cause) {
    throw new UserFacingError('No share or print target available', { cause });
  }
}
