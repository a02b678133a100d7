import { groupBy } from '../collections/groupBy';
import { isZero } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';
import { formatList } from '../format/formatList';
import { sumPanelAreas } from '../geometry/panelArea';
import type { LineInput } from '../model/estimateLine';
import type { Job } from '../model/job';
import type { Material } from '../model/material';
import type { Panel } from '../model/panel';
import { isMarkedForWork } from '../panels/panelState';
import { buildLineMeasure, type LineMeasure } from './buildLineMeasure';
import { getPanelRate } from './getPanelRate';
import { raiseUnitPrice } from './raiseUnitPrice';

/** Work that is billed at one rate. `qualifier` distinguishes its line from the base line. */
type LaborGroup = {
  measure: LineMeasure;
  rate: DecimalString | null;
  qualifier?: string;
  upchargedMesh?: Material;
};

function groupByUpchargedMesh(job: Job, panels: Panel[]): [Material | undefined, Panel[]][] {
  const upchargedMeshes = job.estimate.areMaterialsIncluded
    ? job.materials.filter((material) => !isZero(material.upchargePercent))
    : [];
  const groups = groupBy(panels, (panel) =>
    upchargedMeshes.find(({ id }) => panel.action === 'rescreen' && id === panel.meshMaterialId),
  );
  return [...groups];
}

function countPanels(panels: Panel[]): LineMeasure {
  return { quantity: String(panels.length), unit: 'panel' };
}

function listPerPanelGroups(job: Job, markedPanels: Panel[]): LaborGroup[] {
  const panelsByRate = groupBy(markedPanels, (panel) => {
    const { source, rate } = getPanelRate(panel, job.estimate);
    return source === 'panelType' ? panel.panelType : `${source}:${rate}`;
  });
  return [...panelsByRate.values()].flatMap((panels): LaborGroup[] => {
    const { source, rate } = getPanelRate(panels[0], job.estimate);
    if (source === 'override') {
      const qualifier = formatList(panels.map((panel) => panel.label));
      return [{ measure: countPanels(panels), rate, qualifier }];
    }
    return groupByUpchargedMesh(job, panels).map(([upchargedMesh, meshPanels]) => ({
      measure: countPanels(meshPanels),
      rate,
      qualifier: source === 'panelType' ? `${panels[0].panelType} panels` : undefined,
      upchargedMesh,
    }));
  });
}

function listLaborGroups(job: Job): LaborGroup[] {
  const { laborMode, areaRate, areaRateUnit, hourlyRate, hours } = job.estimate;
  const markedPanels = job.panels.filter(isMarkedForWork);
  switch (laborMode) {
    case 'perPanel':
      return listPerPanelGroups(job, markedPanels);
    case 'perArea':
      return groupByUpchargedMesh(job, markedPanels).map(([upchargedMesh, panels]) => ({
        measure: buildLineMeasure(sumPanelAreas(panels), areaRateUnit, job.project.units),
        rate: areaRate,
        upchargedMesh,
      }));
    case 'hourly':
      if (hours === null || isZero(hours)) return [];
      return [{ measure: { quantity: hours, unit: 'hour' }, rate: hourlyRate }];
  }
}

/** Work without a rate has no line; `listEstimateWarnings` reports it. */
export function buildLaborLines(job: Job): LineInput[] {
  const baseLabel = job.estimate.areMaterialsIncluded ? 'Labor and materials' : 'Labor';
  return listLaborGroups(job).flatMap(({ measure, rate, qualifier, upchargedMesh }, index) => {
    if (rate === null) return [];
    return {
      kind: 'labor',
      id: `labor:${index}`,
      label: [baseLabel, qualifier, upchargedMesh?.name].filter(Boolean).join(', '),
      ...measure,
      unitPrice: raiseUnitPrice(rate, upchargedMesh?.upchargePercent ?? '0'),
      isTaxable: job.estimate.isLaborTaxable,
    };
  });
}
