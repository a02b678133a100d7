import { uniqueBy } from '../collections/uniqueBy';
import type { Panel } from '../model/panel';
import { getSizeKey } from './geometryDraft';
import { isSizeEstimated } from './panelState';

const MAX_SIZE_COUNT = 6;

/** One panel per measured size: the last ones of `sectionId`, then the last ones elsewhere. */
export function listRecentSizes(panels: Panel[], sectionId: string | null): Panel[] {
  const newestFirst = panels
    .filter((panel) => panel.shape !== 'custom' && !isSizeEstimated(panel))
    .reverse();
  const candidates = [
    ...newestFirst.filter((panel) => panel.sectionId === sectionId),
    ...newestFirst,
  ];
  return uniqueBy(candidates, getSizeKey).slice(0, MAX_SIZE_COUNT);
}
