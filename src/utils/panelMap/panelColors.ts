import type { Panel } from '../model/panel';
import { isDamaged, isMarkedForWork } from '../panels/panelState';

export type PanelState = 'intact' | 'damaged' | 'replace';
export type PanelView = 'current' | 'proposed';

export const PANEL_STATES: readonly PanelState[] = ['intact', 'damaged', 'replace'];

/** The same in both themes and on paper. */
export const PANEL_COLORS: Record<PanelState, { fill: string; label: string }> = {
  intact: { fill: '#C4CDD2', label: '#0F1E26' },
  damaged: { fill: '#D7352B', label: '#FFFFFF' },
  replace: { fill: '#1B7F45', label: '#FFFFFF' },
};

export const PANEL_STATE_LABELS: Record<PanelState, string> = {
  intact: 'Intact',
  damaged: 'Damaged',
  replace: 'Replace',
};

export const FRAME_COLOR = '#33291F';

/** A damaged panel that is kept stays damaged in the proposed view. */
export function getPanelState(
  panel: Pick<Panel, 'damage' | 'action'>,
  view: PanelView,
): PanelState {
  if (view === 'proposed' && isMarkedForWork(panel)) return 'replace';
  return isDamaged(panel) ? 'damaged' : 'intact';
}
