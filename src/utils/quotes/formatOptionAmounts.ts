import { isZero } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';
import { getCurrencyDigits } from '../decimal/getCurrencyDigits';
import { formatPercent } from '../format/formatDecimal';
import { formatMoney } from '../format/formatMoney';
import type { Locale } from '../model/locale';
import type { PricingSettings } from '../model/pricingSettings';
import type { QuotedOption, QuoteSnapshot } from '../model/quoteSnapshot';
import { calculateDeposit } from '../pricing/calculateDeposit';

export type AmountRow = { label: string; amount: string };

export type OptionAmounts = {
  subtotal: string;
  total: string;
  /** A row is null when it does not apply to this quote. */
  discount: AmountRow | null;
  tax: AmountRow | null;
  /** The deposit and the balance, or neither. */
  payments: AmountRow[];
};

export function getTaxLabel({ taxLabel }: Pick<PricingSettings, 'taxLabel'>): string {
  return taxLabel || 'Tax';
}

export function formatOptionAmounts(
  { totals }: QuotedOption,
  { pricing, currency }: QuoteSnapshot,
  locale: Locale,
): OptionAmounts {
  const { discountType, discountValue, taxPercent, depositPercent } = pricing;
  const { deposit, balance } = calculateDeposit(
    totals.total,
    depositPercent,
    getCurrencyDigits(currency),
  );

  function createRow(
    name: string,
    amount: DecimalString,
    percent: DecimalString | null,
  ): AmountRow {
    return {
      label: percent === null ? name : `${name} (${formatPercent(percent, locale)})`,
      amount: formatMoney(amount, currency, locale),
    };
  }

  return {
    subtotal: formatMoney(totals.subtotal, currency, locale),
    total: formatMoney(totals.total, currency, locale),
    discount: isZero(totals.discountAmount)
      ? null
      : createRow(
          'Discount',
          totals.discountAmount,
          discountType === 'percent' ? discountValue : null,
        ),
    tax: isZero(taxPercent) ? null : createRow(getTaxLabel(pricing), totals.taxAmount, taxPercent),
    payments: isZero(depositPercent)
      ? []
      : [createRow('Deposit', deposit, depositPercent), createRow('Balance', balance, null)],
  };
}
