import { code as findCurrency } from 'currency-codes';

/** The number of fraction digits that ISO 4217 defines for `currency`. */
export function getCurrencyDigits(currency: string): number {
  const record = findCurrency(currency);
  if (!record) throw new Error(`currency must be an ISO 4217 code, received ${currency}`);
  return record.digits;
}
