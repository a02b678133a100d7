import { buildPanelOutline, type Point } from '../geometry/buildPanelOutline';
import type { PanelGeometry } from '../model/panel';
import type { SideName } from './panelSides';

export type PanelDiagram = { points: Point[]; sides: Record<SideName, Point[]> };

/** A narrow panel is widened to this fraction of the diagram, so that its shape stays visible. */
const MIN_EXTENT_RATIO = 0.3;

function findSides(points: Point[], isRotated: boolean): PanelDiagram['sides'] {
  const [parallelAxis, heightAxis] = isRotated ? (['y', 'x'] as const) : (['x', 'y'] as const);
  const base = points.filter((point) => point[heightAxis] === 0);
  const top = points.filter((point) => point[heightAxis] !== 0);
  // The height is drawn at the farthest position that both parallel sides reach.
  const position = Math.min(
    ...[base, top].map((side) => Math.max(...side.map((point) => point[parallelAxis]))),
  );
  const height = [...base.slice(0, 1), ...top.slice(0, 1)].map((point) => ({
    ...point,
    [parallelAxis]: position,
  }));
  return { widthUm: base, topWidthUm: top, heightUm: height };
}

/** The outline and measured sides, centered in a square of `size` with y down. */
export function buildPanelDiagram(geometry: PanelGeometry, size: number): PanelDiagram {
  const { points, widthUm, heightUm } = buildPanelOutline(geometry);
  const longestUm = Math.max(widthUm, heightUm);
  const width = size * Math.max(widthUm / longestUm, MIN_EXTENT_RATIO);
  const height = size * Math.max(heightUm / longestUm, MIN_EXTENT_RATIO);

  function projectPoint({ x, y }: Point): Point {
    return {
      x: size / 2 + (x / widthUm - 0.5) * width,
      y: size / 2 - (y / heightUm - 0.5) * height,
    };
  }

  const sides = findSides(points, geometry.shape === 'trap' && geometry.isRotated);
  return {
    points: points.map(projectPoint),
    sides: {
      widthUm: sides.widthUm.map(projectPoint),
      topWidthUm: sides.topWidthUm.map(projectPoint),
      heightUm: sides.heightUm.map(projectPoint),
    },
  };
}
