import { uniqueBy } from '../collections/uniqueBy';
import { listWasteShortfalls, type WasteShortfall } from '../cutPlan/listWasteShortfalls';
import { isZero } from '../decimal/arithmetic';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import { isMarkedForWork } from '../panels/panelState';
import { getPanelRate } from '../pricing/getPanelRate';
import { applyOption } from '../pricing/quoteOptions';
import type { JobNotice } from './JobNotice';
import {
  listKeptDamageNotices,
  listMissingMaterialNotices,
  listOversizeNotices,
} from './panelNotices';

export type LaborWarning = { message: string; fieldName: 'laborRate' | 'hours' };

export type EstimateWarnings = {
  missingMaterials: JobNotice[];
  missingLabor: LaborWarning[];
  /** These need no confirmation before a quote is created. */
  advisories: JobNotice[];
  wasteShortfalls: WasteShortfall[];
};

function listLaborWarnings({ estimate, panels }: Job): LaborWarning[] {
  const markedPanels = panels.filter(isMarkedForWork);
  const hasPanels = markedPanels.length > 0;
  const hasHours = !isZero(estimate.hours ?? '0');
  const isRateMissing = {
    perPanel: markedPanels.some((panel) => getPanelRate(panel, estimate).rate === null),
    perArea: hasPanels && estimate.areaRate === null,
    hourly: (hasPanels || hasHours) && estimate.hourlyRate === null,
  }[estimate.laborMode];

  const warnings: LaborWarning[] = [];
  if (isRateMissing) warnings.push({ fieldName: 'laborRate', message: 'There is no labor rate.' });
  if (estimate.laborMode === 'hourly' && hasPanels && !hasHours) {
    warnings.push({ fieldName: 'hours', message: 'There are no labor hours.' });
  }
  return warnings;
}

/** Everything that would make the total of the job, or of one of its options, too low. */
export function listEstimateWarnings(job: Job, locale: Locale): EstimateWarnings {
  const optionJobs = job.options.map((option) => applyOption(job, option));

  /** A warning that applies only to an option names that option. */
  function collectWarnings<Warning extends { message: string }>(
    listWarnings: (job: Job) => Warning[],
  ): Warning[] {
    const jobWarnings = listWarnings(job);
    const optionWarnings = optionJobs.flatMap((optionJob, index) =>
      listWarnings(optionJob)
        .filter(({ message }) => !jobWarnings.some((warning) => warning.message === message))
        .map((warning) => ({ ...warning, message: `Option ${index + 1}: ${warning.message}` })),
    );
    return [...jobWarnings, ...optionWarnings];
  }

  // An installed price covers the materials, so they cannot lower its total.
  const areMaterialsBilled = !job.estimate.areMaterialsIncluded;
  return {
    missingMaterials: areMaterialsBilled ? collectWarnings(listMissingMaterialNotices) : [],
    missingLabor: collectWarnings(listLaborWarnings),
    advisories: [
      ...listKeptDamageNotices(job),
      ...collectWarnings((pricedJob) => listOversizeNotices(pricedJob, locale)),
    ],
    wasteShortfalls: areMaterialsBilled
      ? uniqueBy([job, ...optionJobs].flatMap(listWasteShortfalls), ({ mesh }) => mesh.id)
      : [],
  };
}
