import { useState } from 'react';
import type { Panel } from '../../../utils/model/panel';

type PanelIdentity = Pick<Panel, 'id'>;

export type PanelSelection = {
  /** Null outside select mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelecting: () => void;
  stopSelecting: () => void;
  hasAll: (panels: PanelIdentity[]) => boolean;
  /** Selects `panels`, or deselects them when all are selected. */
  togglePanels: (panels: PanelIdentity[]) => void;
};

function hasAllIds(selectedIds: ReadonlySet<string> | null, panels: PanelIdentity[]): boolean {
  return panels.length > 0 && panels.every(({ id }) => selectedIds?.has(id));
}

function toggleIds(selectedIds: ReadonlySet<string> | null, panels: PanelIdentity[]): Set<string> {
  const nextIds = new Set(selectedIds);
  if (hasAllIds(selectedIds, panels)) {
    panels.forEach(({ id }) => nextIds.delete(id));
  } else {
    panels.forEach(({ id }) => nextIds.add(id));
  }
  return nextIds;
}

/** Each new `requestedIds` array starts select mode with those panels. */
export function usePanelSelection(requestedIds: string[] | undefined): PanelSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [appliedRequest, setAppliedRequest] = useState<string[]>();
  if (requestedIds && requestedIds !== appliedRequest) {
    setAppliedRequest(requestedIds);
    setSelectedIds(new Set(requestedIds));
  }

  return {
    selectedIds,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    hasAll: (panels) => hasAllIds(selectedIds, panels),
    togglePanels: (panels) => setSelectedIds((currentIds) => toggleIds(currentIds, panels)),
  };
}
