import { z } from 'zod';
import { amountSchema, idSchema, longTextSchema, nameSchema, sortOrderSchema } from './fields';
import { MAX_CUSTOM_AREA_UM2, MAX_PANEL_SIDE_UM, MAX_PERIMETER_UM } from './limits';

export const panelTypeSchema = z.enum(['bottom', 'wall', 'riser', 'roof', 'door']);

const sideSchema = z.int().positive().max(MAX_PANEL_SIDE_UM).nullable();

const REQUIRED_DIMENSIONS = {
  rect: ['widthUm', 'heightUm'],
  tri: ['widthUm', 'heightUm'],
  trap: ['topWidthUm', 'widthUm', 'heightUm'],
  custom: ['customAreaUm2'],
} as const;

export const panelSchema = z
  .object({
    id: idSchema,
    sectionId: idSchema,
    label: nameSchema,
    sortOrder: sortOrderSchema,
    panelType: panelTypeSchema,
    /** True when the panel is above the previous panel, in the same bay. */
    isStacked: z.boolean(),
    shape: z.enum(['rect', 'tri', 'trap', 'custom']),
    /** A rectangle's width, a triangle's base or a trapezoid's bottom. */
    widthUm: sideSchema,
    heightUm: sideSchema,
    topWidthUm: sideSchema,
    customAreaUm2: z.int().positive().max(MAX_CUSTOM_AREA_UM2).nullable(),
    /** Only a typed perimeter is stored. It overrides the derived one. */
    perimeterUm: z.int().positive().max(MAX_PERIMETER_UM).nullable(),
    /** The position of a triangle's apex or a trapezoid's top edge. */
    alignment: z.enum(['left', 'center', 'right']).nullable(),
    /** A rotated trapezoid has `widthUm` on the left, `topWidthUm` on the right. */
    isRotated: z.boolean(),
    dimensionSource: z.enum(['measured', 'estimated']),
    damage: z.enum(['none', 'torn', 'loose', 'missing', 'worn', 'other']),
    action: z.enum(['keep', 'rescreen', 'respline']),
    meshMaterialId: idSchema.nullable(),
    splineMaterialId: idSchema.nullable(),
    /** Replaces the per-panel rate. `'0'` is free; null uses the rate. */
    laborOverride: amountSchema.nullable(),
    notes: longTextSchema,
  })
  .refine(
    (panel) => REQUIRED_DIMENSIONS[panel.shape].every((dimension) => panel[dimension] !== null),
    { path: ['shape'], message: 'a dimension that this shape requires is null' },
  );

export type Panel = z.infer<typeof panelSchema>;
export type PanelType = Panel['panelType'];
export type PanelShape = Panel['shape'];
export type PanelAction = Panel['action'];
export type Damage = Panel['damage'];
export type Alignment = NonNullable<Panel['alignment']>;

export type PanelGeometry = Pick<
  Panel,
  | 'shape'
  | 'widthUm'
  | 'heightUm'
  | 'topWidthUm'
  | 'customAreaUm2'
  | 'perimeterUm'
  | 'alignment'
  | 'isRotated'
>;

/** A panel without its identity and position. */
export type PanelAttributes = Omit<Panel, 'id' | 'sectionId' | 'label' | 'sortOrder'>;

export const DEFAULT_PANEL_ATTRIBUTES: PanelAttributes = {
  panelType: 'wall',
  isStacked: false,
  shape: 'rect',
  widthUm: null,
  heightUm: null,
  topWidthUm: null,
  customAreaUm2: null,
  perimeterUm: null,
  alignment: null,
  isRotated: false,
  dimensionSource: 'measured',
  damage: 'none',
  action: 'keep',
  meshMaterialId: null,
  splineMaterialId: null,
  laborOverride: null,
  notes: '',
};
