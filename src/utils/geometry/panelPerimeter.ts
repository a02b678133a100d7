import type { PanelGeometry } from '../model/panel';
import { buildPanelOutline, type Point } from './buildPanelOutline';
import { calculatePanelArea } from './panelArea';

/** True when the side lengths are unknown, so the perimeter is taken as 4·√area. */
export function isPerimeterApproximate(panel: PanelGeometry): boolean {
  if (panel.perimeterUm !== null) return false;
  return panel.shape === 'custom' || (panel.shape === 'tri' && panel.alignment === null);
}

function sumEdgeLengths(points: Point[]): number {
  return points.reduce((sum, start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    return sum + Math.hypot(end.x - start.x, end.y - start.y);
  }, 0);
}

/** Whole micrometers. */
export function calculatePanelPerimeter(panel: PanelGeometry): number {
  if (panel.perimeterUm !== null) return panel.perimeterUm;
  if (isPerimeterApproximate(panel)) return Math.round(4 * Math.sqrt(calculatePanelArea(panel)));
  return Math.round(sumEdgeLengths(buildPanelOutline(panel).points));
}

export function sumPanelPerimeters(panels: readonly PanelGeometry[]): number {
  return panels.reduce((sum, panel) => sum + calculatePanelPerimeter(panel), 0);
}
