import Big from 'big.js';
import { addPercentage } from '../decimal/arithmetic';
import type { Job } from '../model/job';
import type { Material } from '../model/material';
import type { Panel } from '../model/panel';
import { buildMaterialLines, listMaterialUsages } from '../pricing/buildMaterialLines';
import type { PieceSize } from './CutPlan';
import { listRollCuts, type RollCuts } from './listRollCuts';
import { calculatePieceSize, hasPieceSize, listRescreenPanels } from './panelPieces';
import { listWidthUsages, planMeshes, type MeshPlan, type WidthUsage } from './planMeshes';

export type MeshCuts = { mesh: Material; widthUsages: WidthUsage[]; rolls: RollCuts[] };

export type SplineUsage = {
  spline: Material;
  /** Includes the estimate's waste percentage. */
  lengthUm: number;
  /** Null when the spline has no spool length. */
  spoolCount: number | null;
};

/** `size` is null for a custom area, which is measured on site. */
export type UnplannedPiece = { panel: Panel; mesh: Material | undefined; size: PieceSize | null };

export type CutList = {
  /** The meshes with at least one planned cut. */
  meshes: MeshCuts[];
  splines: SplineUsage[];
  /** Every Rescreen panel that is on no roll. */
  unplannedPieces: UnplannedPiece[];
};

function listSplineUsages(job: Job): SplineUsage[] {
  const splineJob = { ...job, materials: job.materials.filter(({ kind }) => kind === 'spline') };
  const lines = buildMaterialLines(splineJob, {});
  return listMaterialUsages(splineJob).map(({ material, netSize }) => {
    const line = lines.find(({ id }) => id === material.id);
    const lengthUm = addPercentage(netSize, line?.wastePercent ?? '0').round(0, Big.roundUp);
    return {
      spline: material,
      lengthUm: lengthUm.toNumber(),
      spoolCount: line?.packageCounts?.[0]?.count ?? null,
    };
  });
}

function listUnplannedPieces(job: Job, plans: MeshPlan[]): UnplannedPiece[] {
  const plannedMeshIds = new Set<string | null>(plans.map(({ mesh }) => mesh.id));
  const omittedPanels = new Set(plans.flatMap((plan) => plan.omittedPanels));
  return listRescreenPanels(job)
    .filter((panel) => !plannedMeshIds.has(panel.meshMaterialId) || omittedPanels.has(panel))
    .map((panel) => ({
      panel,
      mesh: job.materials.find(({ id }) => id === panel.meshMaterialId),
      size: hasPieceSize(panel) ? calculatePieceSize(panel, job.business.cutAllowanceUm) : null,
    }));
}

/** What to load and how to cut it. */
export function buildCutList(job: Job): CutList {
  const plans = planMeshes(job);
  return {
    meshes: plans
      .filter((plan) => plan.rolls.length > 0)
      .map((plan) => ({
        mesh: plan.mesh,
        widthUsages: listWidthUsages(plan),
        rolls: listRollCuts(plan),
      })),
    splines: listSplineUsages(job),
    unplannedPieces: listUnplannedPieces(job, plans),
  };
}
