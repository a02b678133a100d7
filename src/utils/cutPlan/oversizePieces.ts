import type { UnitSystem } from '../model/fields';
import type { Job } from '../model/job';
import type { Locale } from '../model/locale';
import type { Material } from '../model/material';
import type { Panel, PanelGeometry } from '../model/panel';
import { formatMinorUnitLength } from '../units/formatLength';
import { roundLength } from '../units/roundLength';
import { UNIT_SYSTEMS } from '../units/unitSizes';
import { calculatePieceSize, getRollStock, hasPieceSize } from './panelPieces';
import { getPieceSides, isOversize } from './sizedPiece';

export type OversizePiece = {
  label: string;
  mesh: Material;
  /** The roll dimension that is too small. */
  dimension: 'width' | 'length';
  /** The size that the piece needs in `dimension`, including the cut allowance on both sides. */
  requiredUm: number;
  availableUm: number;
  cutAllowanceUm: number;
};

export type OversizePanel = OversizePiece & { panel: Panel };

type DraftPanel = PanelGeometry & Pick<Panel, 'label' | 'action' | 'meshMaterialId'>;

/** Null when the piece fits, or when there is no piece size or roll size to compare. */
export function findOversizePiece(
  panel: DraftPanel,
  job: Pick<Job, 'business' | 'materials'>,
): OversizePiece | null {
  if (panel.action !== 'rescreen' || !hasPieceSize(panel)) return null;
  const mesh = job.materials.find(({ id }) => id === panel.meshMaterialId);
  const stock = mesh && getRollStock(mesh);
  if (!mesh || !stock) return null;

  const { cutAllowanceUm } = job.business;
  const sides = getPieceSides(calculatePieceSize(panel, cutAllowanceUm));
  if (!isOversize(sides, stock)) return null;

  const piece = { label: panel.label, mesh, cutAllowanceUm };
  const maxWidthUm = Math.max(...stock.rollWidthsUm);
  return sides.shortUm > maxWidthUm
    ? { ...piece, dimension: 'width', requiredUm: sides.shortUm, availableUm: maxWidthUm }
    : { ...piece, dimension: 'length', requiredUm: sides.longUm, availableUm: stock.rollLengthUm };
}

/** In panel order. It plans no cuts. */
export function listOversizePanels(
  job: Pick<Job, 'business' | 'materials' | 'panels'>,
): OversizePanel[] {
  return job.panels.flatMap((panel) => {
    const piece = findOversizePiece(panel, job);
    return piece ? [{ ...piece, panel }] : [];
  });
}

/** `F7 needs 106″ (102″ + 2 × 2″). Your widest roll is 96″.` */
export function formatOversizeMessage(
  { label, dimension, requiredUm, availableUm, cutAllowanceUm }: OversizePiece,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  const formatSize = (sizeUm: number): string => formatMinorUnitLength(sizeUm, unitSystem, locale);
  // An excess below the display resolution would otherwise print as two equal sizes.
  const minRequiredUm =
    roundLength(availableUm, unitSystem) + UNIT_SYSTEMS[unitSystem].resolutionUm;
  const displayedUm = Math.max(requiredUm, minRequiredUm);
  const available = formatSize(availableUm);
  const panelSide = formatSize(displayedUm - 2 * cutAllowanceUm);
  const arithmetic =
    cutAllowanceUm > 0 ? ` (${panelSide} + 2 × ${formatSize(cutAllowanceUm)})` : '';
  const limit =
    dimension === 'width'
      ? `Your widest roll is ${available}.`
      : `Your rolls are ${available} long.`;
  return `${label.trim() || 'This panel'} needs ${formatSize(displayedUm)}${arithmetic}. ${limit}`;
}
