import type { Point } from './buildPanelOutline';

/** The value of an SVG `points` attribute. */
export function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
