import { buildRolls } from './buildRolls';
import type { CutPlan, CutPlanInput, Piece, RollStock } from './CutPlan';
import { listCandidateGroupings } from './listCandidateGroupings';
import { sumGroupAreas } from './pieceGroup';
import { comparePieceIds, getPieceSides, isOversize, type SizedPiece } from './sizedPiece';

function assertPositive(name: string, value: number): void {
  if (!(value > 0)) throw new RangeError(`${name} must be positive, received ${value}`);
}

function normalizeStock({ rollWidthsUm, rollLengthUm }: RollStock): RollStock {
  assertPositive('rollLengthUm', rollLengthUm);
  rollWidthsUm.forEach((widthUm, index) => assertPositive(`rollWidthsUm[${index}]`, widthUm));
  return {
    rollWidthsUm: [...new Set(rollWidthsUm)].sort((first, second) => first - second),
    rollLengthUm,
  };
}

/** Sizes decide the order, so ids affect only which of two equal pieces goes where. */
function normalizePieces(pieces: Piece[]): SizedPiece[] {
  const sizedPieces = pieces.map((piece) => {
    assertPositive(`widthUm of piece ${piece.id}`, piece.widthUm);
    assertPositive(`heightUm of piece ${piece.id}`, piece.heightUm);
    const { shortUm, longUm } = getPieceSides(piece);
    return { id: piece.id, widthUm: piece.widthUm, heightUm: piece.heightUm, shortUm, longUm };
  });
  return sizedPieces.sort(
    (first, second) =>
      second.shortUm - first.shortUm ||
      second.longUm - first.longUm ||
      comparePieceIds(first.id, second.id),
  );
}

/**
 * Plans knife cuts: pull a length, cut across, then split that strip into pieces side by side.
 * A heuristic minimizes the area pulled, then the roll count. Input order has no effect.
 */
export function planCuts(input: CutPlanInput): CutPlan {
  const stock = normalizeStock(input);
  const pieces = normalizePieces(input.pieces);
  const fittingPieces = pieces.filter((piece) => !isOversize(piece, stock));
  const oversizePieces = pieces.filter((piece) => isOversize(piece, stock));

  const groupings = listCandidateGroupings(fittingPieces, stock);
  const minAreaUm2 = Math.min(...groupings.map(sumGroupAreas));
  const rolls = groupings
    .filter((groups) => sumGroupAreas(groups) === minAreaUm2)
    .map((groups) => buildRolls(groups, stock))
    .reduce((fewest, candidate) => (candidate.length < fewest.length ? candidate : fewest));
  return { rolls, oversizePieceIds: oversizePieces.map(({ id }) => id) };
}
