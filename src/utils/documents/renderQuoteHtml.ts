import { splitIntoChunks } from '../collections/splitIntoChunks';
import { formatCalendarDate } from '../dates/formatDate';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import type { QuoteSnapshot } from '../model/quoteSnapshot';
import { applyOption, listOfferedOptions, type OptionDetails } from '../pricing/quoteOptions';
import { formatQuoteIdentity, type QuoteIdentity } from '../quotes/quoteNumber';
import { buildOptionView } from './buildOptionView';
import { listScheduleRows } from './listScheduleRows';
import { buildPrintedPanelMap } from './printedPanelMap';
import { QUOTE_TEMPLATE } from './quoteTemplate';
import { renderDocument } from './renderDocument';

export type EmbeddedPhoto = { base64: string; panelLabel: string; caption: string };

export type QuoteContent = {
  job: Job;
  identity: QuoteIdentity;
  logoBase64: string | null;
  photos: EmbeddedPhoto[];
};

// A table's header does not repeat after a page break, so each table stays on one page.
const SCHEDULE_TABLE_ROW_COUNT = 12;
const PHOTO_COLUMN_COUNT = 2;

function splitIntoBlocks<Item>(
  items: Item[],
  blockSize: number,
): { isFirst: boolean; items: Item[] }[] {
  return splitIntoChunks(items, blockSize).map((chunk, index) => ({
    isFirst: index === 0,
    items: chunk,
  }));
}

/** Names the options whose scope is wider than the marked panels on the map. */
function formatPanelMapNote(options: OptionDetails[]): string {
  const numbers = options.flatMap(({ scope }, index) =>
    scope === 'allPanels' ? String(index + 1) : [],
  );
  if (numbers.length === 0 || numbers.length === options.length) return '';
  return `Every panel is rescreened in option ${numbers.join(' and option ')}.`;
}

export function renderQuoteHtml(
  content: QuoteContent,
  snapshot: QuoteSnapshot,
  locale: Locale,
): string {
  const { job, identity } = content;
  const options = listOfferedOptions(job);
  const hasOptions = options.length > 1;
  const mappedJob = applyOption(
    job,
    options.find(({ scope }) => scope === 'markedPanels') ?? options[0],
  );

  return renderDocument({
    title: 'Quote',
    titleLines: [
      formatQuoteIdentity(identity),
      `Issued ${formatCalendarDate(snapshot.issuedOn)}`,
      `Valid until ${formatCalendarDate(snapshot.validUntil)}`,
    ],
    business: snapshot.business,
    project: snapshot.project,
    taxLabel: snapshot.pricing.taxLabel,
    logoBase64: content.logoBase64,
    bodyTemplate: QUOTE_TEMPLATE,
    bodyView: {
      hasOptions,
      isItemized: snapshot.pricing.quoteLayout === 'itemized',
      options: options.map((option, index) =>
        buildOptionView(snapshot, index, applyOption(job, option), locale),
      ),
      panelMap: buildPrintedPanelMap(mappedJob),
      panelMapNote: formatPanelMapNote(options),
      scheduleTables: splitIntoBlocks(
        listScheduleRows(mappedJob, !hasOptions, locale),
        SCHEDULE_TABLE_ROW_COUNT,
      ),
      photoRows: splitIntoBlocks(content.photos, PHOTO_COLUMN_COUNT),
      warrantyText: snapshot.pricing.warrantyText,
      termsText: snapshot.termsText,
    },
  });
}
