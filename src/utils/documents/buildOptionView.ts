import { isZero } from '../decimal/arithmetic';
import { joinDetails } from '../format/formatList';
import { formatMoney } from '../format/formatMoney';
import type { EstimateLine } from '../model/estimateLine';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import type { QuoteSnapshot } from '../model/quoteSnapshot';
import { formatLinePackages, formatLineQuantity, formatLineWaste } from '../pricing/formatLine';
import { formatOptionAmounts, type OptionAmounts } from '../quotes/formatOptionAmounts';
import { getQuotedOption } from '../quotes/getQuotedOption';
import { listScopeItems } from './listScopeItems';

type LineView = {
  label: string;
  detail: string;
  quantity: string;
  unitPrice: string;
  amount: string;
};

type LayoutView = { lines: LineView[] } | { scopeItems: string[]; inclusionNote: string };

export type OptionView = OptionAmounts & LayoutView & { number: number; name: string };

function buildLineView(
  line: EstimateLine,
  { project, pricing, currency }: QuoteSnapshot,
  locale: Locale,
): LineView {
  const wasteText = formatLineWaste(line, locale);
  return {
    label: line.label,
    detail: joinDetails([
      wasteText && `Includes ${wasteText}`,
      formatLinePackages(line, project.units, locale),
      !line.isTaxable && !isZero(pricing.taxPercent) && 'Not taxed',
    ]),
    quantity: formatLineQuantity(line, locale),
    unitPrice: formatMoney(line.unitPrice, currency, locale),
    amount: formatMoney(line.amount, currency, locale),
  };
}

function formatInclusionNote({ discount, tax }: OptionAmounts): string {
  return [
    discount && `${discount.label} of ${discount.amount} applied.`,
    tax && `${tax.label} of ${tax.amount} included.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** `optionJob` is the job with the option at `optionIndex` applied. */
export function buildOptionView(
  snapshot: QuoteSnapshot,
  optionIndex: number,
  optionJob: Job,
  locale: Locale,
): OptionView {
  const option = getQuotedOption(snapshot, optionIndex);
  const amounts = formatOptionAmounts(option, snapshot, locale);
  const layoutView =
    snapshot.pricing.quoteLayout === 'itemized'
      ? { lines: option.lines.map((line) => buildLineView(line, snapshot, locale)) }
      : {
          scopeItems: listScopeItems(optionJob, option.lines, locale),
          inclusionNote: formatInclusionNote(amounts),
        };
  return { number: optionIndex + 1, name: option.name, ...amounts, ...layoutView };
}
