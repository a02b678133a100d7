import { UserFacingError } from '../../../utils/errors/UserFacingError';
import type { QuoteVersion } from '../../../utils/model/quoteVersion';
import { getStatusAfterQuoteSaved } from '../../../utils/quotes/projectStatus';
import { getNextQuoteIdentity, parseQuoteNo } from '../../../utils/quotes/quoteNumber';
import type { Executor } from '../../database/createDatabase';
import { getBusiness } from '../../database/repositories/businessRepository';
import { listQuoteVersions } from '../../database/repositories/quoteRepository';
import { findRow, getRow, updateRow, upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import { changeStoredFiles, storeFile } from '../../files/storedFiles';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';
import type { PreparedQuote } from './prepareQuote';

async function insertNextVersion(executor: Executor, quote: QuoteVersion): Promise<void> {
  const business = await getBusiness(executor);
  const project = await getRow(executor, tables.projects, quote.projectId);
  const nextIdentity = getNextQuoteIdentity(
    { business, project },
    await listQuoteVersions(executor, project.id),
  );
  if (nextIdentity.quoteNo !== quote.quoteNo || nextIdentity.version !== quote.version) {
    throw new UserFacingError(
      'Another quote took this number. Go back and create the quote again.',
    );
  }

  await upsertRows(executor, tables.quoteVersions, [quote]);
  await updateRow(executor, tables.projects, project.id, {
    status: getStatusAfterQuoteSaved(project.status),
  });
  await updateRow(executor, tables.business, business.id, {
    nextQuoteNo: Math.max(business.nextQuoteNo, parseQuoteNo(quote.quoteNo) + 1),
  });
}

/** Saving the same `preparedQuote` again resolves with the version that is already stored. */
export function saveQuote(
  dependencies: Dependencies,
  preparedQuote: PreparedQuote,
): Promise<QuoteVersion> {
  const { temporaryPdfPath, ...quoteFields } = preparedQuote;
  const { id, projectId, snapshot } = quoteFields;

  return changeStoredFiles(dependencies, async () => {
    const storedQuote = await dependencies.database.runRead((executor) =>
      findRow(executor, tables.quoteVersions, id),
    );
    if (storedQuote) return storedQuote;

    const quote: QuoteVersion = {
      ...quoteFields,
      createdAt: dependencies.clock.getCurrentTime().toISOString(),
      validUntil: snapshot.validUntil,
      status: 'draft',
      acceptedOptionIndex: null,
      currency: snapshot.currency,
      total: snapshot.options[0].totals.total,
      pdfPath: await storeFile(dependencies, temporaryPdfPath, 'quotes', 'pdf'),
    };
    await runProjectTransaction(dependencies, projectId, (executor) =>
      insertNextVersion(executor, quote),
    );
    return quote;
  });
}
