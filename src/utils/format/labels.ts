import type { UnitSystem } from '../model/fields';
import type { MaterialKind, MaterialUnit } from '../model/material';
import type { Damage, PanelAction, PanelShape, PanelType } from '../model/panel';
import type { LaborMode } from '../model/pricingSettings';
import type { EnclosureType, ProjectStatus } from '../model/project';
import type { QuoteStatus } from '../model/quoteVersion';

export const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = {
  imperial: 'Feet and inches',
  metric: 'Metric',
};

export const LENGTH_BOX_LABELS = {
  imperial: {
    majorUnitText: { name: 'feet', symbol: 'ft' },
    minorUnitText: { name: 'inches', symbol: 'in' },
  },
  metric: {
    majorUnitText: { name: 'meters', symbol: 'm' },
    minorUnitText: { name: 'centimeters', symbol: 'cm' },
  },
};

export const UNIT_LABELS: Record<MaterialUnit, string> = {
  sqft: 'sq ft',
  m2: 'm²',
  ft: 'ft',
  m: 'm',
  roll: 'roll',
  spool: 'spool',
};

export const MATERIAL_KIND_LABELS: Record<MaterialKind, string> = {
  mesh: 'Mesh',
  spline: 'Spline',
};

export const ENCLOSURE_TYPE_LABELS: Record<EnclosureType, string> = {
  poolCage: 'Pool cage',
  lanai: 'Lanai',
  porch: 'Porch',
  patio: 'Patio',
  other: 'Other',
};

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  draft: 'Draft',
  quoted: 'Quoted',
  won: 'Won',
  lost: 'Lost',
  done: 'Done',
};

export const QUOTE_STATUS_LABELS: Record<QuoteStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
};

export const PANEL_SHAPE_LABELS: Record<PanelShape, string> = {
  rect: 'Rectangle',
  tri: 'Triangle',
  trap: 'Trapezoid',
  custom: 'Custom',
};

export const PANEL_TYPE_LABELS: Record<PanelType, string> = {
  bottom: 'Bottom',
  wall: 'Wall',
  riser: 'Riser',
  roof: 'Roof',
  door: 'Door',
};

export const DAMAGE_LABELS: Record<Damage, string> = {
  none: 'None',
  torn: 'Torn',
  loose: 'Loose',
  missing: 'Missing',
  worn: 'Worn',
  other: 'Other',
};

export const PANEL_ACTION_LABELS: Record<PanelAction, string> = {
  keep: 'Keep',
  rescreen: 'Rescreen',
  respline: 'Respline',
};

export const LABOR_MODE_LABELS: Record<LaborMode, string> = {
  perPanel: 'Per panel',
  perArea: 'By area',
  hourly: 'Hourly',
};
