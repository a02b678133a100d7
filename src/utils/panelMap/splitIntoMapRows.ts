import { groupIntoBays } from '../layout/groupIntoBays';
import type { Panel } from '../model/panel';

/** Splits between bays into the fewest rows, whose bay counts differ by at most 1. */
export function splitIntoMapRows(sectionPanels: readonly Panel[], maxBayCount: number): Panel[][] {
  const bays = groupIntoBays(sectionPanels);
  const rowCount = Math.ceil(bays.length / maxBayCount);
  const getStartIndex = (rowIndex: number): number =>
    Math.ceil((rowIndex * bays.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    bays.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)).flat(),
  );
}
