import type { RollStock } from './CutPlan';
import { groupByCheapestInsertion } from './groupByCheapestInsertion';
import { improveGroups } from './improveGroups';
import { sumGroupAreas, type PieceGroup } from './pieceGroup';
import type { SizedPiece } from './sizedPiece';

type GetSortKey = (piece: SizedPiece, index: number) => number;

const SORT_KEYS: GetSortKey[] = [
  (piece) => piece.shortUm * piece.longUm,
  (piece) => piece.longUm,
  (piece) => piece.shortUm,
  // A multiplicative hash of the index is a deterministic shuffle.
  (_piece, index) => Math.imul(index + 1, 0x9e3779b1),
  (_piece, index) => Math.imul(index + 1, 0xc2b2ae3d),
];

// The first start has weight 1, so its area never exceeds that of one piece per strip.
const SEARCH_STARTS = SORT_KEYS.flatMap((getSortKey) =>
  [1, 2].map((newStripWeight) => ({ getSortKey, newStripWeight })),
);

const MIN_START_COUNT = 2;
/** A start takes quadratic time. This budget gives every start to jobs of up to 25 pieces. */
const PIECE_PAIR_BUDGET = SEARCH_STARTS.length * 25 ** 2;
const MAX_COMPARISONS_PER_PIECE = 100;

function sortDescending(pieces: SizedPiece[], getSortKey: GetSortKey): SizedPiece[] {
  return pieces
    .map((piece, index) => ({ piece, key: getSortKey(piece, index) }))
    .sort((first, second) => second.key - first.key)
    .map(({ piece }) => piece);
}

/**
 * Several ways to divide `pieces` into strips, each searched from a different start. A small job
 * gets more starts, because one poor strip is a larger share of its area.
 */
export function listCandidateGroupings(pieces: SizedPiece[], stock: RollStock): PieceGroup[][] {
  const searchCount = Math.max(1, Math.floor(PIECE_PAIR_BUDGET / pieces.length ** 2));
  return SEARCH_STARTS.slice(0, Math.max(MIN_START_COUNT, searchCount))
    .map(({ getSortKey, newStripWeight }) =>
      groupByCheapestInsertion(sortDescending(pieces, getSortKey), stock, newStripWeight),
    )
    .sort((first, second) => sumGroupAreas(first) - sumGroupAreas(second))
    .slice(0, searchCount)
    .map((groups) => improveGroups(groups, stock, pieces.length * MAX_COMPARISONS_PER_PIECE));
}
