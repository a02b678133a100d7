import type { Panel } from '../model/panel';
import type { SideName } from './panelSides';
import { getActionForDamage } from './panelState';

export type Dimension = 'width' | 'height';
export type PanelChanges = Partial<Omit<Panel, 'id'>>;

/** One change for every selected panel. */
export type BulkEdit = PanelChanges | { dimension: Dimension; lengthUm: number };

/** Null when the shape has no single such side, as with a trapezoid's two parallel sides. */
function getSideName({ shape, isRotated }: Panel, dimension: Dimension): SideName | null {
  if (shape === 'custom') return null;
  if (shape === 'trap') return dimension === (isRotated ? 'width' : 'height') ? 'heightUm' : null;
  return dimension === 'width' ? 'widthUm' : 'heightUm';
}

/** Null when `edit` does not apply to the shape of `panel`. */
export function getBulkChanges(panel: Panel, edit: BulkEdit): PanelChanges | null {
  if ('dimension' in edit) {
    const sideName = getSideName(panel, edit.dimension);
    return (
      sideName && { [sideName]: edit.lengthUm, perimeterUm: null, dimensionSource: 'measured' }
    );
  }
  return edit.damage ? { ...edit, action: getActionForDamage(edit.damage, panel.action) } : edit;
}

/** The values that `changes` overwrites in `panel`. */
export function getInverseChanges(panel: Panel, changes: PanelChanges): PanelChanges {
  return Object.fromEntries(Object.entries(panel).filter(([field]) => field in changes));
}
