import type { Piece, PieceSize, RollStock } from './CutPlan';

export type PieceSides = { shortUm: number; longUm: number };

export type SizedPiece = Piece & PieceSides;

export function getPieceSides({ widthUm, heightUm }: PieceSize): PieceSides {
  return { shortUm: Math.min(widthUm, heightUm), longUm: Math.max(widthUm, heightUm) };
}

/** True when the piece exceeds the widest roll's width or length in both orientations. */
export function isOversize({ shortUm, longUm }: PieceSides, stock: RollStock): boolean {
  const rollSides = getPieceSides({
    widthUm: Math.max(0, ...stock.rollWidthsUm),
    heightUm: stock.rollLengthUm,
  });
  return shortUm > rollSides.shortUm || longUm > rollSides.longUm;
}

/** Orders by code unit, because `localeCompare` depends on the phone's language. */
export function comparePieceIds(firstId: string, secondId: string): number {
  if (firstId === secondId) return 0;
  return firstId < secondId ? -1 : 1;
}
