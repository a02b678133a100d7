import { getPageSetup } from '../../../utils/documents/getPageSetup';
import { createTemporaryPath } from '../../files/temporaryFiles';
import type { Dependencies } from '../../services/Dependencies';

/** Resolves with the path of a new temporary file, which the caller deletes. */
export async function renderTemporaryPdf(
  dependencies: Dependencies,
  html: string,
): Promise<string> {
  const outputPath = createTemporaryPath(dependencies, '.pdf');
  await dependencies.pdfRenderer.renderPdf({
    html,
    pageSetup: getPageSetup(dependencies.locale),
    outputPath,
  });
  return outputPath;
}
