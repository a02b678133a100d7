import { isZero } from '../decimal/arithmetic';
import { formatList } from '../format/formatList';
import type { Job } from '../model/job';
import type { Panel } from '../model/panel';
import { isDamaged, isMarkedForWork } from '../panels/panelState';
import { getPanelRate } from './getPanelRate';

export type EstimateWarning = {
  kind: 'missingMesh' | 'missingSpline' | 'missingRate' | 'missingHours' | 'damagedButKept';
  message: string;
  /** The panels to fix; empty for a labor warning. */
  panels: Panel[];
};

function createPanelWarnings(
  kind: EstimateWarning['kind'],
  panels: Panel[],
  singularText: string,
  pluralText: string,
): EstimateWarning[] {
  if (panels.length === 0) return [];
  const labels = formatList(panels.map((panel) => panel.label));
  return [
    { kind, panels, message: `${labels} ${panels.length === 1 ? singularText : pluralText}` },
  ];
}

function listMaterialWarnings({ estimate }: Job, markedPanels: Panel[]): EstimateWarning[] {
  // An installed price covers the materials, so a missing one lowers no total.
  if (estimate.areMaterialsIncluded) return [];
  const withoutMesh = markedPanels.filter(
    (panel) => panel.action === 'rescreen' && panel.meshMaterialId === null,
  );
  const withoutSpline = markedPanels.filter((panel) => panel.splineMaterialId === null);
  return [
    ...createPanelWarnings('missingMesh', withoutMesh, 'has no mesh.', 'have no mesh.'),
    ...createPanelWarnings('missingSpline', withoutSpline, 'has no spline.', 'have no spline.'),
  ];
}

function listLaborWarnings({ estimate }: Job, markedPanels: Panel[]): EstimateWarning[] {
  const hasPanels = markedPanels.length > 0;
  const hasHours = !isZero(estimate.hours ?? '0');
  const isRateMissing = {
    perPanel: markedPanels.some((panel) => getPanelRate(panel, estimate).rate === null),
    perArea: hasPanels && estimate.areaRate === null,
    hourly: (hasPanels || hasHours) && estimate.hourlyRate === null,
  }[estimate.laborMode];

  const warnings: EstimateWarning[] = [];
  if (isRateMissing) {
    warnings.push({ kind: 'missingRate', message: 'There is no labor rate.', panels: [] });
  }
  if (estimate.laborMode === 'hourly' && hasPanels && !hasHours) {
    warnings.push({ kind: 'missingHours', message: 'There are no labor hours.', panels: [] });
  }
  return warnings;
}

/** Everything that would make the total lower than the user expects. */
export function listEstimateWarnings(job: Job): EstimateWarning[] {
  const markedPanels = job.panels.filter(isMarkedForWork);
  const keptPanels = job.panels.filter((panel) => isDamaged(panel) && !isMarkedForWork(panel));
  const damage = keptPanels[0]?.damage;
  return [
    ...listMaterialWarnings(job, markedPanels),
    ...listLaborWarnings(job, markedPanels),
    ...createPanelWarnings(
      'damagedButKept',
      keptPanels,
      `is ${damage === 'other' ? 'damaged' : damage} but set to Keep.`,
      'are damaged but set to Keep.',
    ),
  ];
}
