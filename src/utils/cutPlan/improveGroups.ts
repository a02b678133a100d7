import type { RollStock } from './CutPlan';
import { addPiece, calculateAreaWithPiece, createGroup, type PieceGroup } from './pieceGroup';
import type { SizedPiece } from './sizedPiece';

/** A position in `group` that another piece can take. `piece` is null for the vacant position. */
type Slot = {
  group: PieceGroup;
  piece: SizedPiece | null;
  /** `group` without `piece`. */
  remainder: PieceGroup;
};

function listSlots(group: PieceGroup, stock: RollStock): Slot[] {
  const occupiedSlots = group.pieces.map((piece) => {
    const otherPieces = group.pieces.filter((other) => other !== piece);
    return { group, piece, remainder: createGroup(otherPieces, stock) };
  });
  return [...occupiedSlots, { group, piece: null, remainder: group }];
}

function fillSlot({ remainder }: Slot, piece: SizedPiece | null, stock: RollStock): PieceGroup {
  return piece ? addPiece(remainder, piece, stock) : remainder;
}

/** The area that the slot's strip saves when `piece` replaces the slot's own. */
function calculateSaving(slot: Slot, piece: SizedPiece | null, stock: RollStock): number {
  const { group, remainder } = slot;
  const areaUm2 = piece ? calculateAreaWithPiece(remainder, piece, stock) : remainder.areaUm2;
  return group.areaUm2 - areaUm2;
}

/** The slot whose exchange with `source` saves the most area, or null when none saves any. */
function findBestExchange(source: Slot, slots: Slot[], stock: RollStock): Slot | null {
  const { group, piece, remainder } = source;
  const targets = slots.filter(
    (target) =>
      (piece?.shortUm ?? 0) <= target.remainder.freeWidthUm &&
      (target.piece?.shortUm ?? 0) <= remainder.freeWidthUm &&
      target.group !== group &&
      // Two pieces that are each alone on a strip gain nothing by an exchange.
      remainder.pieces.length + target.remainder.pieces.length > 0,
  );
  const maxSourceSavingUm2 = calculateSaving(source, null, stock);
  let bestTarget: Slot | null = null;
  let bestSavingUm2 = 0;
  for (const target of targets) {
    const targetSavingUm2 = calculateSaving(target, piece, stock);
    if (targetSavingUm2 + maxSourceSavingUm2 <= bestSavingUm2) continue;
    const savingUm2 = targetSavingUm2 + calculateSaving(source, target.piece, stock);
    if (savingUm2 > bestSavingUm2) {
      bestTarget = target;
      bestSavingUm2 = savingUm2;
    }
  }
  return bestTarget;
}

/**
 * Local search: moves or swaps pieces between strips while that saves area.
 * `maxComparisonCount` bounds the work, where a timeout would make the result nondeterministic.
 */
export function improveGroups(
  groups: PieceGroup[],
  stock: RollStock,
  maxComparisonCount: number,
): PieceGroup[] {
  const currentGroups = new Set(groups);
  // The empty group's slot moves a piece to a new strip.
  const newStripSlots = listSlots(createGroup([], stock), stock);
  let slots = groups.flatMap((group) => listSlots(group, stock));
  const queue = slots.filter(({ piece, group }) => piece && group.pieces.length > 1);
  let comparisonCount = 0;

  for (const source of queue) {
    if (!currentGroups.has(source.group)) continue;
    comparisonCount += slots.length;
    if (comparisonCount > maxComparisonCount) break;
    const target = findBestExchange(source, slots.concat(newStripSlots), stock);
    if (!target) continue;

    currentGroups.delete(source.group);
    currentGroups.delete(target.group);
    slots = slots.filter(({ group }) => group !== source.group && group !== target.group);
    const newGroups = [
      fillSlot(source, target.piece, stock),
      fillSlot(target, source.piece, stock),
    ];
    for (const group of newGroups.filter(({ pieces }) => pieces.length > 0)) {
      const newSlots = listSlots(group, stock);
      currentGroups.add(group);
      slots.push(...newSlots);
      queue.push(...newSlots.filter(({ piece }) => piece));
    }
  }
  return [...currentGroups];
}
