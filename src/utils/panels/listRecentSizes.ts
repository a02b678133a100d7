import { groupBy } from '../collections/groupBy';
import type { Panel } from '../model/panel';
import { getSizeKey } from './geometryDraft';

const MAX_SIZE_COUNT = 6;

/** One panel per distinct size: the last ones of `sectionId`, then the last ones elsewhere. */
export function listRecentSizes(panels: Panel[], sectionId: string | null): Panel[] {
  const newestFirst = panels.filter((panel) => panel.shape !== 'custom').reverse();
  const candidates = [
    ...newestFirst.filter((panel) => panel.sectionId === sectionId),
    ...newestFirst,
  ];
  return [...groupBy(candidates, getSizeKey).values()]
    .slice(0, MAX_SIZE_COUNT)
    .map(([panel]) => panel);
}
