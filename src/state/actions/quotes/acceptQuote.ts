import { renderAcceptanceHtml } from '../../../utils/documents/renderAcceptanceHtml';
import type { Acceptance } from '../../../utils/model/acceptance';
import type { QuoteVersion } from '../../../utils/model/quoteVersion';
import type { AcceptanceDetails } from '../../../utils/quotes/acceptanceDraft';
import { getBusiness } from '../../database/repositories/businessRepository';
import { upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import { changeStoredFiles, storeFile } from '../../files/storedFiles';
import { deleteTemporaryPath } from '../../files/temporaryFiles';
import type { Dependencies } from '../../services/Dependencies';
import { readLogoBase64 } from '../documents/embeddedImages';
import { renderTemporaryPdf } from '../documents/renderTemporaryPdf';
import { runProjectTransaction } from '../projects/runProjectTransaction';
import { updateQuoteStatus } from './markQuote';

/** Stores a separate signed PDF and marks `quote` accepted. The quote's own PDF is not touched. */
export async function acceptQuote(
  dependencies: Dependencies,
  quote: QuoteVersion,
  details: AcceptanceDetails,
): Promise<Acceptance> {
  const business = await dependencies.database.runRead(getBusiness);
  const signedAt = dependencies.clock.getCurrentTime().toISOString();
  const logoBase64 = await readLogoBase64(dependencies, business);
  const html = renderAcceptanceHtml(
    { ...details, quote, signedAt, logoBase64, signatureNotice: business.signatureNotice },
    dependencies.locale,
  );
  const temporaryPdfPath = await renderTemporaryPdf(dependencies, html);

  try {
    return await changeStoredFiles(dependencies, async () => {
      const pdfPath = await storeFile(dependencies, temporaryPdfPath, 'quotes', 'pdf');
      const acceptance = {
        ...details,
        id: dependencies.createId(),
        quoteVersionId: quote.id,
        signedAt,
        pdfPath,
      };
      await runProjectTransaction(dependencies, quote.projectId, async (executor) => {
        await upsertRows(executor, tables.acceptances, [acceptance]);
        await updateQuoteStatus(executor, quote, {
          status: 'accepted',
          optionIndex: details.optionIndex,
        });
      });
      return acceptance;
    });
  } finally {
    await deleteTemporaryPath(dependencies, temporaryPdfPath);
  }
}
