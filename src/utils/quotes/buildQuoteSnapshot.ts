import type { Job } from '../model/job';
import { quoteSnapshotSchema, type QuoteSnapshot } from '../model/quoteSnapshot';
import { priceJob } from '../pricing/priceJob';
import { applyOption, getOptionName, listOfferedOptions } from '../pricing/quoteOptions';

export function buildQuoteSnapshot(
  job: Job,
  dates: Pick<QuoteSnapshot, 'issuedOn' | 'validUntil'>,
): QuoteSnapshot {
  const { business, project, estimate } = job;
  return quoteSnapshotSchema.parse({
    ...dates,
    business,
    project,
    pricing: estimate,
    currency: business.currency,
    termsText: business.termsText,
    options: listOfferedOptions(job).map((option) => ({
      name: getOptionName(job, option),
      ...priceJob(applyOption(job, option)),
    })),
  });
}
