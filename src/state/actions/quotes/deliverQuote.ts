import { createPdfFileName } from '../../../utils/documents/createPdfFileName';
import type { Acceptance } from '../../../utils/model/acceptance';
import type { QuoteVersion } from '../../../utils/model/quoteVersion';
import { formatQuoteIdentity } from '../../../utils/quotes/quoteNumber';
import { resolveStoredPath } from '../../files/storedFiles';
import type { Dependencies } from '../../services/Dependencies';
import { deliverPdf, type DeliveryMethod } from '../documents/deliverPdf';

/** Shares or prints the saved PDF of `acceptance`, or without it that of `quote`. */
export function deliverQuote(
  dependencies: Dependencies,
  method: DeliveryMethod,
  quote: QuoteVersion,
  acceptance?: Acceptance,
): Promise<void> {
  const sourcePath = resolveStoredPath(dependencies.fileStore, (acceptance ?? quote).pdfPath);
  const fileName = createPdfFileName([
    acceptance ? 'Acceptance' : 'Quote',
    formatQuoteIdentity(quote),
    quote.snapshot.project.customerName,
  ]);
  return deliverPdf(dependencies, method, sourcePath, fileName);
}
