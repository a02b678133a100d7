import type { RollStock } from './CutPlan';
import { addPiece, calculateAreaWithPiece, createGroup, type PieceGroup } from './pieceGroup';
import type { SizedPiece } from './sizedPiece';

/** The index of the group in which `piece` adds the least area; `groups.length` for a new one. */
function findCheapestIndex(
  piece: SizedPiece,
  groups: PieceGroup[],
  stock: RollStock,
  newStripAreaUm2: number,
): number {
  let bestIndex = groups.length;
  let minAddedAreaUm2 = newStripAreaUm2;
  for (let index = groups.length - 1; index >= 0 && minAddedAreaUm2 > 0; index--) {
    const group = groups[index];
    if (!group || piece.shortUm > group.freeWidthUm) continue;
    const addedAreaUm2 = calculateAreaWithPiece(group, piece, stock) - group.areaUm2;
    // On a tie with a new strip, sharing saves a cut.
    if (addedAreaUm2 <= minAddedAreaUm2) {
      bestIndex = index;
      minAddedAreaUm2 = addedAreaUm2;
    }
  }
  return bestIndex;
}

/**
 * Adds each piece, in the order given, to the strip in which it adds the least area.
 * A `newStripWeight` above 1 also shares a strip at a loss, which a later piece may recover.
 */
export function groupByCheapestInsertion(
  pieces: SizedPiece[],
  stock: RollStock,
  newStripWeight = 1,
): PieceGroup[] {
  const emptyGroup = createGroup([], stock);
  const groups: PieceGroup[] = [];
  for (const piece of pieces) {
    const newStripAreaUm2 = calculateAreaWithPiece(emptyGroup, piece, stock) * newStripWeight;
    const index = findCheapestIndex(piece, groups, stock, newStripAreaUm2);
    groups[index] = addPiece(groups[index] ?? emptyGroup, piece, stock);
  }
  return groups;
}
