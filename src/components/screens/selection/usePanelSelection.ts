import { useState } from 'react';
import type { Panel } from '../../../utils/model/panel';

export type PanelSelection = {
  /** Null outside select mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelecting: () => void;
  stopSelecting: () => void;
  hasAll: (panels: Panel[]) => boolean;
  /** Selects `panels`, or deselects them when all are selected. */
  togglePanels: (panels: Panel[]) => void;
};

/** Each new `requestedIds` array starts select mode with those panels. */
export function usePanelSelection(requestedIds: string[] | undefined): PanelSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [appliedRequest, setAppliedRequest] = useState<string[]>();
  if (requestedIds && requestedIds !== appliedRequest) {
    setAppliedRequest(requestedIds);
    setSelectedIds(new Set(requestedIds));
  }

  function hasAll(panels: Panel[]): boolean {
    return panels.length > 0 && panels.every(({ id }) => selectedIds?.has(id));
  }

  function togglePanels(panels: Panel[]): void {
    const nextIds = new Set(selectedIds);
    if (hasAll(panels)) {
      panels.forEach(({ id }) => nextIds.delete(id));
    } else {
      panels.forEach(({ id }) => nextIds.add(id));
    }
    setSelectedIds(nextIds);
  }

  return {
    selectedIds,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    hasAll,
    togglePanels,
  };
}
