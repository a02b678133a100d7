import { uniqueBy } from '../collections/uniqueBy';
import { listWasteShortfalls, type WasteShortfall } from '../cutPlan/listWasteShortfalls';
import { isZero } from '../decimal/arithmetic';
import { formatMoney } from '../format/formatMoney';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import { isMarkedForWork } from '../panels/panelState';
import { getPanelRate } from '../pricing/getPanelRate';
import { priceJob } from '../pricing/priceJob';
import { applyOption, listOfferedOptions } from '../pricing/quoteOptions';
import type { JobNotice } from './JobNotice';
import {
  listKeptDamageNotices,
  listMissingMaterialNotices,
  listOversizeNotices,
  listResplineNotices,
} from './panelNotices';

export type InputWarning = { message: string; fieldName: 'laborRate' | 'hours' | 'discount' };

export type EstimateWarnings = {
  missingMaterials: JobNotice[];
  inputWarnings: InputWarning[];
  /** These need no confirmation before a quote is created. */
  advisories: JobNotice[];
  wasteShortfalls: WasteShortfall[];
};

function listLaborWarnings({ estimate, panels }: Job): InputWarning[] {
  const markedPanels = panels.filter(isMarkedForWork);
  const hasPanels = markedPanels.length > 0;
  const hasHours = !isZero(estimate.hours ?? '0');
  const isRateMissing = {
    perPanel: markedPanels.some((panel) => getPanelRate(panel, estimate).rate === null),
    perArea: hasPanels && estimate.areaRate === null,
    hourly: (hasPanels || hasHours) && estimate.hourlyRate === null,
  }[estimate.laborMode];

  const warnings: InputWarning[] = [];
  if (isRateMissing) warnings.push({ fieldName: 'laborRate', message: 'There is no labor rate.' });
  if (estimate.laborMode === 'hourly' && hasPanels && !hasHours) {
    warnings.push({ fieldName: 'hours', message: 'There are no labor hours.' });
  }
  return warnings;
}

function listDiscountWarnings(job: Job, locale: Locale): InputWarning[] {
  const { isDiscountCapped, discountAmount } = priceJob(job).totals;
  if (!isDiscountCapped) return [];
  const amountText = formatMoney(discountAmount, job.business.currency, locale);
  return [
    {
      fieldName: 'discount',
      message: `The discount is more than the subtotal, so only ${amountText} is taken off.`,
    },
  ];
}

/** Everything that would make the total of the job, or of one of its options, too low. */
export function listEstimateWarnings(job: Job, locale: Locale): EstimateWarnings {
  const optionJobs = listOfferedOptions(job).map((option) => applyOption(job, option));

  /** A warning that does not apply to the first option names its option. */
  function collectWarnings<Warning extends { message: string }>(
    listWarnings: (job: Job, locale: Locale) => Warning[],
  ): Warning[] {
    const [firstWarnings = [], ...otherWarningLists] = optionJobs.map((optionJob) =>
      listWarnings(optionJob, locale),
    );
    const otherWarnings = otherWarningLists.flatMap((warnings, index) =>
      warnings
        .filter(({ message }) => !firstWarnings.some((warning) => warning.message === message))
        .map((warning) => ({ ...warning, message: `Option ${index + 2}: ${warning.message}` })),
    );
    return [...firstWarnings, ...otherWarnings];
  }

  const missingMaterials = collectWarnings(listMissingMaterialNotices);
  const inputWarnings = [listLaborWarnings, listDiscountWarnings].flatMap(collectWarnings);
  const advisories = [listKeptDamageNotices, listResplineNotices, listOversizeNotices].flatMap(
    collectWarnings,
  );

  // An installed price covers the materials, so they cannot lower its total.
  if (job.estimate.areMaterialsIncluded) {
    return {
      missingMaterials: [],
      inputWarnings,
      advisories: [...missingMaterials, ...advisories],
      wasteShortfalls: [],
    };
  }
  const wasteShortfalls = uniqueBy(optionJobs.flatMap(listWasteShortfalls), ({ mesh }) => mesh.id);
  return { missingMaterials, inputWarnings, advisories, wasteShortfalls };
}
