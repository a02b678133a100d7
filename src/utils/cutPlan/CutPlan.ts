/** Includes the cut allowance. Unrotated, `widthUm` lies across the roll. */
export type PieceSize = { widthUm: number; heightUm: number };

export type Piece = PieceSize & { id: string };

export type RollStock = { rollWidthsUm: number[]; rollLengthUm: number };

export type CutPlanInput = RollStock & { pieces: Piece[] };

export type Placement = { pieceId: string; isRotated: boolean };

/** One cut across the roll, which is then split into pieces side by side. */
export type Strip = { lengthUm: number; placements: Placement[] };

export type Roll = { widthUm: number; strips: Strip[] };

export type CutPlan = { rolls: Roll[]; oversizePieceIds: string[] };
