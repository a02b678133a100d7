import { listMeshPanels } from '../cutPlan/panelPieces';
import { formatCount } from '../format/formatCount';
import { formatList } from '../format/formatList';
import type { Job } from '../model/job';
import type { Panel } from '../model/panel';
import type { QuoteOption } from '../model/quoteOption';
import { isMarkedForWork } from '../panels/panelState';

export type OptionDetails = Pick<QuoteOption, 'name' | 'meshMaterialId' | 'scope'>;

/** The job exactly as its panels are marked. */
export const BASE_OPTION: OptionDetails = { name: '', meshMaterialId: null, scope: 'markedPanels' };

/** The job with its panels edited to match `option`. */
export function applyOption(job: Job, { scope, meshMaterialId }: OptionDetails): Job {
  const panels = job.panels.map((panel): Panel => {
    if (scope === 'markedPanels' && panel.action !== 'rescreen') return panel;
    return { ...panel, action: 'rescreen', meshMaterialId: meshMaterialId ?? panel.meshMaterialId };
  });
  return { ...job, panels };
}

/** What a quote offers: the job's options, or else the job as it is. */
export function listOfferedOptions({ options }: Job): [OptionDetails, ...OptionDetails[]] {
  const [firstOption = BASE_OPTION, ...otherOptions] = options;
  return [firstOption, ...otherOptions];
}

/** The job that the running total and the Estimate show, as a saved version's total does. */
export function applyFirstOption(job: Job): Job {
  return job.options[0] ? applyOption(job, job.options[0]) : job;
}

/** The user's name for `option`, or else `5 panels with 18×14` or `Full rescreen with 20×20`. */
export function getOptionName(job: Job, option: OptionDetails): string {
  if (option.name !== '') return option.name;
  const optionJob = applyOption(job, option);
  const panelCount = optionJob.panels.filter(isMarkedForWork).length;
  if (panelCount === 0) return 'As quoted';
  const scopeName =
    option.scope === 'allPanels' ? 'Full rescreen' : formatCount(panelCount, 'panel');
  const meshNames = listMeshPanels(optionJob).map(({ mesh }) => mesh.name);
  return meshNames.length > 0 ? `${scopeName} with ${formatList(meshNames)}` : scopeName;
}
