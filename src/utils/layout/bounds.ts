import type { Point } from '../geometry/buildPanelOutline';

export type Interval = { start: number; end: number };

/** `x` and `y` are the lowest coordinates. */
export type Bounds = { x: number; y: number; width: number; height: number };

/** An empty `values` gives the interval from 0 to 0. */
export function getExtent(values: readonly number[]): Interval {
  let start = values[0] ?? 0;
  let end = start;
  for (const value of values) {
    if (value < start) start = value;
    if (value > end) end = value;
  }
  return { start, end };
}

export function getBounds(points: readonly Point[]): Bounds {
  const horizontal = getExtent(points.map((point) => point.x));
  const vertical = getExtent(points.map((point) => point.y));
  return {
    x: horizontal.start,
    y: vertical.start,
    width: horizontal.end - horizontal.start,
    height: vertical.end - vertical.start,
  };
}
