import { groupIntoBays } from '../layout/groupIntoBays';
import type { Panel } from '../model/panel';

/**
 * The panels that become the bottom of their bay when `removedIds` leave it, with `isStacked`
 * cleared. Otherwise they would move on top of the previous bay.
 */
export function listUnstackedPanels(panels: Panel[], removedIds: readonly string[]): Panel[] {
  const removedIdSet = new Set(removedIds);
  return groupIntoBays(panels).flatMap((bay) => {
    const lowestPanel = bay.find(({ id }) => !removedIdSet.has(id));
    return lowestPanel?.isStacked ? [{ ...lowestPanel, isStacked: false }] : [];
  });
}
