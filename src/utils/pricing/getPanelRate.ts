import type { DecimalString } from '../decimal/DecimalString';
import type { Panel } from '../model/panel';
import type { PricingSettings } from '../model/pricingSettings';

export type PanelRate = { source: 'override' | 'panelType' | 'base'; rate: DecimalString | null };

/** The per-panel labor rate: the panel's override, else its type's rate, else the base rate. */
export function getPanelRate(panel: Panel, settings: PricingSettings): PanelRate {
  if (panel.laborOverride !== null) return { source: 'override', rate: panel.laborOverride };
  const panelTypeRate = settings.panelTypeRates[panel.panelType];
  if (panelTypeRate !== undefined) return { source: 'panelType', rate: panelTypeRate };
  return { source: 'base', rate: settings.panelRate };
}
