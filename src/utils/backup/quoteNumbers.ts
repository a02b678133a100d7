import { groupBy } from '../collections/groupBy';
import type { QuoteVersion } from '../model/quoteVersion';
import { parseQuoteNo } from '../quotes/quoteNumber';
import type { Dataset } from './Dataset';

/** Raises `nextQuoteNo` above every number that this phone or the backup's phone has issued. */
export function raiseNextQuoteNo(dataset: Dataset, minimumNextQuoteNo: number): Dataset {
  const nextQuoteNo = dataset.quoteVersions.reduce(
    (maximum, { quoteNo }) => Math.max(maximum, parseQuoteNo(quoteNo) + 1),
    minimumNextQuoteNo,
  );
  return { ...dataset, business: [{ ...dataset.business[0], nextQuoteNo }] };
}

/** The numbers that two projects share, or that have the same version twice. */
export function listDuplicateQuoteNos(quoteVersions: readonly QuoteVersion[]): string[] {
  const numberedVersions = quoteVersions.filter(({ quoteNo }) => parseQuoteNo(quoteNo) > 0);
  return [...groupBy(numberedVersions, ({ quoteNo }) => quoteNo)]
    .filter(
      ([, versions]) =>
        new Set(versions.map(({ projectId }) => projectId)).size > 1 ||
        new Set(versions.map(({ version }) => version)).size < versions.length,
    )
    .map(([quoteNo]) => quoteNo)
    .sort();
}
