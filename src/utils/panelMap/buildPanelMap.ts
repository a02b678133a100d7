import type { Point } from '../geometry/buildPanelOutline';
import { type Bounds, getBounds } from '../layout/bounds';
import { layOutSection } from '../layout/layOutSection';
import type { Panel } from '../model/panel';
import { type CellLabel, fitCellLabel } from './fitCellLabel';
import { createAxisProjection, createMapAxis, findFittingScale, roundCoordinate } from './mapAxis';
import { getPanelState, type PanelState } from './panelColors';

export type PanelMapCell = {
  panel: Panel;
  state: PanelState;
  points: Point[];
  bounds: Bounds;
  label: CellLabel;
  /** A polyline, for a panel to replace. */
  checkMarkPoints: Point[] | null;
};

/** In drawing units with y down. Cells reach the edges, so a renderer pads for its stroke. */
export type PanelMap = { width: number; height: number; cells: PanelMapCell[] };

/** `minimumCellSize` takes precedence: the map exceeds the other two to keep it. */
export type PanelMapOptions = {
  availableWidth: number;
  minimumCellSize: number;
  maxHeight: number;
};

export function buildPanelMap(
  sectionPanels: readonly Panel[],
  { availableWidth, minimumCellSize, maxHeight }: PanelMapOptions,
): PanelMap {
  if (sectionPanels.length === 0) return { width: 0, height: 0, cells: [] };
  const layout = layOutSection(sectionPanels);
  const xAxis = createMapAxis(
    layout.cells.map(({ bounds }) => ({ start: bounds.x, end: bounds.x + bounds.width })),
    minimumCellSize,
  );
  const yAxis = createMapAxis(
    layout.cells.map(({ bounds }) => ({ start: bounds.y, end: bounds.y + bounds.height })),
    minimumCellSize,
  );
  const scale = Math.min(
    findFittingScale(xAxis, availableWidth),
    findFittingScale(yAxis, maxHeight),
  );
  const projectX = createAxisProjection(xAxis, scale);
  const projectY = createAxisProjection(yAxis, scale);
  const height = projectY(layout.heightUm);

  const cells = layout.cells.map(({ panel, points: pointsUm }) => {
    const state = getPanelState(panel, 'proposed');
    const points = pointsUm.map(({ x, y }) => ({
      x: roundCoordinate(projectX(x)),
      y: roundCoordinate(height - projectY(y)),
    }));
    const content = fitCellLabel(panel.label, points, state === 'replace');
    return { panel, state, points, bounds: getBounds(points), ...content };
  });
  return {
    width: roundCoordinate(projectX(layout.widthUm)),
    height: roundCoordinate(height),
    cells,
  };
}
