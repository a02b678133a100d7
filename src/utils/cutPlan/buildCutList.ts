import Big from 'big.js';
import { addPercentage } from '../decimal/arithmetic';
import type { Job } from '../model/job';
import type { Material } from '../model/material';
import type { Panel } from '../model/panel';
import { isMarkedForWork } from '../panels/panelState';
import { buildMaterialLines, listMaterialUsages } from '../pricing/buildMaterialLines';
import { isSizeEstimated, listRollCuts, type RollCuts } from './listRollCuts';
import { listOversizePanels, type OversizePanel } from './oversizePieces';
import {
  getRollStock,
  hasPieceSize,
  listMeshPanels,
  listPanelPieces,
  listRescreenPanels,
  type PanelPiece,
} from './panelPieces';
import { listWidthUsages, planMeshes, type WidthUsage } from './planMeshes';

export type MeshCuts = { mesh: Material; widthUsages: WidthUsage[]; rolls: RollCuts[] };

export type SplineUsage = {
  spline: Material;
  /** Includes the estimate's waste percentage. */
  lengthUm: number;
  /** Null when the spline has no spool length. */
  spoolCount: number | null;
};

export type UnplannedMesh = { mesh: Material; pieces: PanelPiece[] };

export type CutList = {
  /** The meshes with at least one planned cut. */
  meshes: MeshCuts[];
  splines: SplineUsage[];
  meshesWithoutRollSize: UnplannedMesh[];
  oversizePanels: OversizePanel[];
  /** The Rescreen panels with a custom area. */
  measureOnSitePanels: Panel[];
  /** The Rescreen panels whose piece size is estimated. */
  estimatedPanels: Panel[];
  panelsWithoutMesh: Panel[];
  panelsWithoutSpline: Panel[];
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

function listUnplannedMeshes(job: Job): UnplannedMesh[] {
  return listMeshPanels(job)
    .filter(({ mesh }) => getRollStock(mesh) === null)
    .map(({ mesh, panels }) => ({
      mesh,
      pieces: listPanelPieces(panels, job.business.cutAllowanceUm),
    }));
}

/** What to load and how to cut it, for the Cut list screen and the crew sheet. */
export function buildCutList(job: Job): CutList {
  const rescreenPanels = listRescreenPanels(job);
  const markedPanels = job.panels.filter(isMarkedForWork);
  return {
    meshes: planMeshes(job)
      .filter((plan) => plan.rolls.length > 0)
      .map((plan) => ({
        mesh: plan.mesh,
        widthUsages: listWidthUsages(plan),
        rolls: listRollCuts(plan),
      })),
    splines: listSplineUsages(job),
    meshesWithoutRollSize: listUnplannedMeshes(job),
    oversizePanels: listOversizePanels(job),
    measureOnSitePanels: rescreenPanels.filter((panel) => !hasPieceSize(panel)),
    estimatedPanels: rescreenPanels.filter(hasPieceSize).filter(isSizeEstimated),
    panelsWithoutMesh: rescreenPanels.filter((panel) => panel.meshMaterialId === null),
    panelsWithoutSpline: markedPanels.filter((panel) => panel.splineMaterialId === null),
  };
}
