import type { Damage, Panel, PanelAction } from '../model/panel';

export function isDamaged(panel: Pick<Panel, 'damage'>): boolean {
  return panel.damage !== 'none';
}

/** True for Rescreen and Respline: the panels that an estimate bills. */
export function isMarkedForWork(panel: Pick<Panel, 'action'>): boolean {
  return panel.action !== 'keep';
}

/** The action of a panel after the user sets `damage`. Only Keep changes. */
export function getActionForDamage(damage: Damage, currentAction: PanelAction): PanelAction {
  if (currentAction !== 'keep' || damage === 'none') return currentAction;
  return damage === 'loose' ? 'respline' : 'rescreen';
}

export function isSizeEstimated(panel: Panel): boolean {
  return panel.dimensionSource === 'estimated';
}
