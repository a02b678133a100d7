import { groupBy } from '../collections/groupBy';
import { getBounds, type Bounds } from '../layout/bounds';
import type { PanelMapCell } from './buildPanelMap';

export type PanelMapTile = { key: string; bounds: Bounds; cells: PanelMapCell[] };

const TILE_SIZE = { width: 120, height: 600 };

/** Groups neighboring cells, so that a renderer can draw and update a part of the map. */
export function splitIntoTiles(cells: PanelMapCell[]): PanelMapTile[] {
  const cellsByKey = groupBy(
    cells,
    ({ bounds }) =>
      `${Math.floor(bounds.x / TILE_SIZE.width)},${Math.floor(bounds.y / TILE_SIZE.height)}`,
  );
  return [...cellsByKey].map(([key, tileCells]) => ({
    key,
    bounds: getBounds(tileCells.flatMap(({ points }) => points)),
    cells: tileCells,
  }));
}
