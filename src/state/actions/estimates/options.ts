import { getNextSortOrder } from '../../../utils/collections/getNextSortOrder';
import { UserFacingError } from '../../../utils/errors/UserFacingError';
import { MAX_QUOTE_OPTION_COUNT } from '../../../utils/model/limits';
import type { QuoteOption } from '../../../utils/model/quoteOption';
import { isMarkedForWork } from '../../../utils/panels/panelState';
import { BASE_OPTION, type OptionDetails } from '../../../utils/pricing/quoteOptions';
import { getJob, listProjectRows } from '../../database/repositories/jobRepository';
import { deleteRows, updateRow, upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

/** The first added option becomes option 2, after the job as it is, unless that has no work. */
export function addOption(
  dependencies: Dependencies,
  projectId: string,
  details: OptionDetails,
): Promise<void> {
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    const { options, panels, charges } = await getJob(executor, projectId);
    if (options.length >= MAX_QUOTE_OPTION_COUNT) {
      throw new UserFacingError(`A quote holds up to ${MAX_QUOTE_OPTION_COUNT} options.`);
    }
    const hasBaseWork = panels.some(isMarkedForWork) || charges.length > 0;
    const newOptions = (
      options.length === 0 && hasBaseWork ? [BASE_OPTION, details] : [details]
    ).map((option, index) => ({
      ...option,
      id: dependencies.createId(),
      projectId,
      sortOrder: getNextSortOrder(options) + index,
    }));
    await upsertRows(executor, tables.quoteOptions, newOptions);
  });
}

export async function updateOption(
  dependencies: Dependencies,
  { id, projectId }: QuoteOption,
  details: OptionDetails,
): Promise<void> {
  await runProjectTransaction(dependencies, projectId, (executor) =>
    updateRow(executor, tables.quoteOptions, id, details),
  );
}

/** Also deletes a last remaining option that only restates the job. */
export function deleteOption(
  dependencies: Dependencies,
  { id, projectId }: QuoteOption,
): Promise<void> {
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    await deleteRows(executor, tables.quoteOptions, [id]);
    const [lastOption, ...otherOptions] = await listProjectRows(
      executor,
      tables.quoteOptions,
      projectId,
    );
    if (
      otherOptions.length === 0 &&
      lastOption?.scope === BASE_OPTION.scope &&
      lastOption.meshMaterialId === null
    ) {
      await deleteRows(executor, tables.quoteOptions, [lastOption.id]);
    }
  });
}
