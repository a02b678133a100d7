import Big from 'big.js';
import { addPercentage } from '../decimal/arithmetic';
import { sumPanelAreas } from '../geometry/panelArea';
import { sumPanelPerimeters } from '../geometry/panelPerimeter';
import { groupBy } from '../collections/groupBy';
import type { LineInput } from '../model/estimateLine';
import type { Job } from '../model/job';
import { isPackageUnit, type Material } from '../model/material';
import { isMarkedForWork } from '../panels/panelState';
import { buildLineMeasure } from './buildLineMeasure';
import { countPackages, type PlannedRollCounts } from './countPackages';

/** `netSize` is µm² of mesh or µm of spline, before waste. */
export type MaterialUsage = { material: Material; netSize: Big };

/** Meshes come first. A Respline panel uses spline but no mesh. */
export function listMaterialUsages(job: Pick<Job, 'panels' | 'materials'>): MaterialUsage[] {
  const markedPanels = job.panels.filter(isMarkedForWork);
  const rescreenPanels = markedPanels.filter((panel) => panel.action === 'rescreen');
  const panelsByMeshId = groupBy(rescreenPanels, (panel) => panel.meshMaterialId);
  const panelsBySplineId = groupBy(markedPanels, (panel) => panel.splineMaterialId);

  const meshUsages = job.materials.flatMap((material) => {
    const panels = panelsByMeshId.get(material.id);
    return panels ? [{ material, netSize: sumPanelAreas(panels) }] : [];
  });
  const splineUsages = job.materials.flatMap((material) => {
    const panels = panelsBySplineId.get(material.id);
    return panels ? [{ material, netSize: new Big(sumPanelPerimeters(panels)) }] : [];
  });
  return [...meshUsages, ...splineUsages];
}

/** One line per material, priced at the contractor's cost. */
export function buildMaterialLines(job: Job, plannedRollCounts: PlannedRollCounts): LineInput[] {
  return listMaterialUsages(job).map(({ material, netSize }) => {
    const wastePercent = job.estimate.wasteOverrides[material.id] ?? material.wastePercent;
    const requiredSize = addPercentage(netSize, wastePercent);
    const packageCounts = countPackages(
      material,
      requiredSize,
      plannedRollCounts[material.id] ?? [],
    );
    const measure = isPackageUnit(material.unit)
      ? { quantity: String(packageCounts[0]?.count ?? 0), unit: material.unit }
      : buildLineMeasure(requiredSize, material.unit, job.project.units);
    return {
      kind: 'material',
      id: material.id,
      label: material.name,
      ...measure,
      unitPrice: material.unitCost,
      isTaxable: true,
      wastePercent,
      packageCounts,
    };
  });
}
