import { groupBy } from '../collections/groupBy';
import type { Roll, RollStock, Strip } from './CutPlan';
import { groupByCheapestInsertion } from './groupByCheapestInsertion';
import { packStrips } from './packStrips';
import { sumGroupAreas, type PieceGroup } from './pieceGroup';
import { comparePieceIds, isOversize } from './sizedPiece';

function buildStrip({ pieces, lengthUm }: PieceGroup): Strip {
  const placements = pieces.map(({ id, heightUm, shortUm, longUm }) => {
    const alongRollUm = longUm <= lengthUm ? longUm : shortUm;
    return { pieceId: id, isRotated: alongRollUm !== heightUm };
  });
  placements.sort((first, second) => comparePieceIds(first.pieceId, second.pieceId));
  return { lengthUm, placements };
}

function compareStrips(first: Strip, second: Strip): number {
  return comparePieceIds(first.placements[0]?.pieceId ?? '', second.placements[0]?.pieceId ?? '');
}

function packGroups(groups: PieceGroup[], stock: RollStock): Roll[] {
  const groupsByWidth = groupBy(groups, (group) => group.rollWidthUm);
  return stock.rollWidthsUm.flatMap((widthUm) => {
    const widthStrips = (groupsByWidth.get(widthUm) ?? []).map(buildStrip).sort(compareStrips);
    return packStrips(widthStrips, stock.rollLengthUm).map((strips) => ({ widthUm, strips }));
  });
}

/** Moves the pieces on `widthUm` to the other widths in use. Null when that takes more area. */
function eliminateWidth(
  groups: PieceGroup[],
  widthUm: number,
  stock: RollStock,
): PieceGroup[] | null {
  const removedGroups = groups.filter((group) => group.rollWidthUm === widthUm);
  const keptGroups = groups.filter((group) => group.rollWidthUm !== widthUm);
  const keptWidthsUm = new Set(keptGroups.map((group) => group.rollWidthUm));
  const keptStock = {
    rollWidthsUm: stock.rollWidthsUm.filter((rollWidthUm) => keptWidthsUm.has(rollWidthUm)),
    rollLengthUm: stock.rollLengthUm,
  };
  const pieces = removedGroups.flatMap((group) => group.pieces);
  if (pieces.length === 0 || pieces.some((piece) => isOversize(piece, keptStock))) return null;

  const newGroups = groupByCheapestInsertion(pieces, keptStock);
  if (sumGroupAreas(newGroups) > sumGroupAreas(removedGroups)) return null;
  return [...keptGroups, ...newGroups];
}

/** Assigns `groups` to rolls, ascending by width, and drops a width when that saves a roll. */
export function buildRolls(groups: PieceGroup[], stock: RollStock): Roll[] {
  let best = { groups, rolls: packGroups(groups, stock) };
  for (const widthUm of stock.rollWidthsUm) {
    const movedGroups = eliminateWidth(best.groups, widthUm, stock);
    if (!movedGroups) continue;
    const rolls = packGroups(movedGroups, stock);
    if (rolls.length < best.rolls.length) best = { groups: movedGroups, rolls };
  }
  return best.rolls;
}
