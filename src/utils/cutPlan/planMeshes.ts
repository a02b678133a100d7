import { groupBy } from '../collections/groupBy';
import type { Job } from '../model/job';
import { MAX_PANEL_COUNT } from '../model/limits';
import type { Panel } from '../model/panel';
import type { PlannedRollCount, PlannedRollCounts } from '../pricing/countPackages';
import type { Roll, RollStock } from './CutPlan';
import { getCachedPlan } from './getCachedPlan';
import { sumStripLengths } from './packStrips';
import {
  getRollStock,
  hasPieceSize,
  listMeshPanels,
  listPanelPieces,
  type MeshPanels,
  type PanelPiece,
} from './panelPieces';

export type MeshPlan = MeshPanels & {
  stock: RollStock;
  rolls: Roll[];
  piecesById: Map<string, PanelPiece>;
  /** The custom-area and oversize panels, which are on no roll. */
  omittedPanels: Panel[];
};

/** `lengthUm` is the total pulled from the `count` rolls of `widthUm`. */
export type WidthUsage = PlannedRollCount & { lengthUm: number };

const PIECE_ID_LENGTH = String(MAX_PANEL_COUNT).length;

/** A piece's id is its rank by size, so the plan stays cached when panels are reordered. */
function indexPieces(panels: Panel[], cutAllowanceUm: number): Map<string, PanelPiece> {
  const pieces = listPanelPieces(panels, cutAllowanceUm).sort(
    (first, second) =>
      first.size.widthUm - second.size.widthUm || first.size.heightUm - second.size.heightUm,
  );
  return new Map(
    pieces.map((piece, index) => [String(index).padStart(PIECE_ID_LENGTH, '0'), piece]),
  );
}

function planMesh(
  { mesh, panels }: MeshPanels,
  stock: RollStock,
  cutAllowanceUm: number,
): MeshPlan {
  const piecesById = indexPieces(panels, cutAllowanceUm);
  const pieces = [...piecesById].map(([id, { size }]) => ({ id, ...size }));
  const { rolls, oversizePieceIds } = getCachedPlan({ ...stock, pieces });
  const omittedPanels = [
    ...panels.filter((panel) => !hasPieceSize(panel)),
    ...oversizePieceIds.flatMap((id) => piecesById.get(id)?.panel ?? []),
  ];
  return { mesh, panels, stock, rolls, piecesById, omittedPanels };
}

/** One plan for each mesh that has Rescreen panels and a roll size. */
export function planMeshes(job: Pick<Job, 'business' | 'materials' | 'panels'>): MeshPlan[] {
  return listMeshPanels(job).flatMap((meshPanels) => {
    const stock = getRollStock(meshPanels.mesh);
    return stock ? [planMesh(meshPanels, stock, job.business.cutAllowanceUm)] : [];
  });
}

export function listWidthUsages({ rolls }: MeshPlan): WidthUsage[] {
  return [...groupBy(rolls, (roll) => roll.widthUm)].map(([widthUm, widthRolls]) => ({
    widthUm,
    count: widthRolls.length,
    lengthUm: sumStripLengths(widthRolls.flatMap((roll) => roll.strips)),
  }));
}

export function countPlannedRolls(plans: MeshPlan[]): PlannedRollCounts {
  return Object.fromEntries(plans.map((plan) => [plan.mesh.id, listWidthUsages(plan)]));
}
