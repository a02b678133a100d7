export const TEMPLATE_KINDS = ['lanai', 'flat', 'shed', 'gable', 'mansard'] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export const TEMPLATE_KIND_LABELS: Record<TemplateKind, string> = {
  lanai: 'Lanai or porch',
  flat: 'Flat',
  shed: 'Shed',
  gable: 'Gable',
  mansard: 'Mansard',
};

export const MAX_DOOR_COUNT = 3;
export const MAX_WALL_COUNT = 3;

export type WallInput = {
  bayCount: number;
  bayWidthUm: number;
  heightUm: number;
  chairRailUm: number | null;
  hasDoor: boolean;
};

/** The house is the fourth side. */
export type TemplateInput = {
  kind: TemplateKind;
  /** Parallel to the house. */
  lengthUm: number;
  /** Perpendicular to the house. Ignored, as is `depthBayCount`, unless `hasDepth`. */
  depthUm: number;
  wallHeightUm: number;
  /** From the top of the walls to the top of the roof. Ignored unless `hasRise`. */
  riseUm: number;
  lengthBayCount: number;
  depthBayCount: number;
  chairRailUm: number | null;
  doorCount: number;
  /** Ignored unless `kind` is lanai. */
  wallCount: number;
};

export function hasDepth({ kind, wallCount }: Pick<TemplateInput, 'kind' | 'wallCount'>): boolean {
  return kind !== 'lanai' || wallCount > 1;
}

export function hasRise({ kind }: Pick<TemplateInput, 'kind'>): boolean {
  return kind !== 'lanai' && kind !== 'flat';
}

/** A mansard needs one bay for each hip and one for the flat top. */
export const MIN_MANSARD_BAY_COUNTS = { lengthBayCount: 3, depthBayCount: 2 };
