import { joinDetails } from '../format/formatList';
import { DAMAGE_LABELS, PANEL_ACTION_LABELS } from '../format/labels';
import type { Panel } from '../model/panel';
import { isDamaged, isMarkedForWork } from './panelState';

/** `Torn`, `Damaged` or `Intact`. */
export function describeCondition({ damage }: Panel): string {
  if (damage === 'none') return 'Intact';
  return damage === 'other' ? 'Damaged' : DAMAGE_LABELS[damage];
}

/** `Torn · Rescreen`, `Rescreen` or `Intact`. */
export function describePanelState(panel: Panel): string {
  const action = PANEL_ACTION_LABELS[panel.action];
  if (isDamaged(panel)) return joinDetails([describeCondition(panel), action]);
  return isMarkedForWork(panel) ? action : describeCondition(panel);
}
