import { groupBy } from '../collections/groupBy';
import { buildPanelOutline } from '../geometry/buildPanelOutline';
import type { Job } from '../model/job';
import type { Material } from '../model/material';
import type { Panel, PanelGeometry } from '../model/panel';
import type { PieceSize, RollStock } from './CutPlan';

export type PanelPiece = { panel: Panel; size: PieceSize };

export type MeshPanels = { mesh: Material; panels: Panel[] };

/** False for a custom area, which is measured on site. */
export function hasPieceSize(panel: PanelGeometry): boolean {
  return panel.shape !== 'custom';
}

/** The panel's bounding rectangle with `cutAllowanceUm` added to each side. */
export function calculatePieceSize(panel: PanelGeometry, cutAllowanceUm: number): PieceSize {
  const { widthUm, heightUm } = buildPanelOutline(panel);
  return { widthUm: widthUm + 2 * cutAllowanceUm, heightUm: heightUm + 2 * cutAllowanceUm };
}

export function listPanelPieces(panels: Panel[], cutAllowanceUm: number): PanelPiece[] {
  return panels
    .filter(hasPieceSize)
    .map((panel) => ({ panel, size: calculatePieceSize(panel, cutAllowanceUm) }));
}

/** Null when `mesh` lacks a roll width or a roll length. */
export function getRollStock({ rollWidthsUm, rollLengthUm }: Material): RollStock | null {
  return rollWidthsUm.length === 0 || rollLengthUm === null ? null : { rollWidthsUm, rollLengthUm };
}

export function listRescreenPanels(job: Pick<Job, 'panels'>): Panel[] {
  return job.panels.filter((panel) => panel.action === 'rescreen');
}

/** Each mesh that the job uses, with its Rescreen panels. */
export function listMeshPanels(job: Pick<Job, 'panels' | 'materials'>): MeshPanels[] {
  const panelsByMeshId = groupBy(listRescreenPanels(job), (panel) => panel.meshMaterialId);
  return job.materials.flatMap((mesh) => {
    const panels = panelsByMeshId.get(mesh.id);
    return panels ? [{ mesh, panels }] : [];
  });
}
