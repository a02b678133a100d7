import { listEstimateWarnings } from '../../../utils/notices/listEstimateWarnings';
import { priceJob } from '../../../utils/pricing/priceJob';
import { applyOption, listOfferedOptions } from '../../../utils/pricing/quoteOptions';
import { getJob } from '../../database/repositories/jobRepository';
import type { Dependencies } from '../../services/Dependencies';

/** Reads the stored job, because a screen may not have rendered its last edit yet. */
export async function listMissingPrices(
  { database, locale }: Dependencies,
  projectId: string,
): Promise<string[]> {
  const job = await database.runRead((executor) => getJob(executor, projectId));
  const { inputWarnings, missingMaterials } = listEstimateWarnings(job, locale);
  const messages = [...inputWarnings, ...missingMaterials].map(({ message }) => message);
  const hasLines = listOfferedOptions(job).every(
    (option) => priceJob(applyOption(job, option)).lines.length > 0,
  );
  return hasLines ? messages : [...messages, 'It would show a total of 0.'];
}
