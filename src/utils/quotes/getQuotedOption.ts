import type { QuotedOption, QuoteSnapshot } from '../model/quoteSnapshot';

export function getQuotedOption({ options }: QuoteSnapshot, optionIndex: number): QuotedOption {
  const option = options[optionIndex];
  if (!option)
    throw new Error(`optionIndex must be below ${options.length}, received ${optionIndex}`);
  return option;
}
