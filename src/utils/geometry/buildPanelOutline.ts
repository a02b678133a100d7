import type { Alignment, PanelGeometry } from '../model/panel';

export type Point = { x: number; y: number };

/** A convex counterclockwise polygon in µm. Its bounding box starts at (0, 0), and y points up. */
export type PanelOutline = { points: Point[]; widthUm: number; heightUm: number };

const ALIGNMENT_RATIOS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

/** A `topUm` of 0 gives a triangle. */
function buildTrapezoidOutline(
  bottomUm: number,
  topUm: number,
  heightUm: number,
  alignment: Alignment,
): PanelOutline {
  const widthUm = Math.max(bottomUm, topUm);
  const bottomStartUm = (widthUm - bottomUm) * ALIGNMENT_RATIOS[alignment];
  const topStartUm = (widthUm - topUm) * ALIGNMENT_RATIOS[alignment];
  const points = [
    { x: bottomStartUm, y: 0 },
    { x: bottomStartUm + bottomUm, y: 0 },
    { x: topStartUm + topUm, y: heightUm },
  ];
  if (topUm > 0) points.push({ x: topStartUm, y: heightUm });
  return { points, widthUm, heightUm };
}

/** The bottom edge becomes the left side, and left alignment becomes a level bottom. */
function transposeOutline({ points, widthUm, heightUm }: PanelOutline): PanelOutline {
  return {
    points: points.map(({ x, y }) => ({ x: y, y: x })).reverse(),
    widthUm: heightUm,
    heightUm: widthUm,
  };
}

/** A custom area is drawn as a square, and a triangle without an alignment as isosceles. */
export function buildPanelOutline(panel: PanelGeometry): PanelOutline {
  const widthUm = panel.widthUm ?? 0;
  const heightUm = panel.heightUm ?? 0;
  switch (panel.shape) {
    case 'rect':
      return buildTrapezoidOutline(widthUm, widthUm, heightUm, 'left');
    case 'tri':
      return buildTrapezoidOutline(widthUm, 0, heightUm, panel.alignment ?? 'center');
    case 'trap': {
      const topUm = panel.topWidthUm ?? 0;
      const outline = buildTrapezoidOutline(widthUm, topUm, heightUm, panel.alignment ?? 'left');
      return panel.isRotated ? transposeOutline(outline) : outline;
    }
    case 'custom': {
      const sideUm = Math.sqrt(panel.customAreaUm2 ?? 0);
      return buildTrapezoidOutline(sideUm, sideUm, sideUm, 'left');
    }
  }
}
