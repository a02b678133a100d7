import type { PanelGeometry } from '../model/panel';

export type SideName = 'widthUm' | 'topWidthUm' | 'heightUm';
export type PanelSide = { name: SideName; label: string };

/** The lengths that the user measures for a shape, in entry order. */
export function listPanelSides({
  shape,
  isRotated,
}: Pick<PanelGeometry, 'shape' | 'isRotated'>): PanelSide[] {
  const height: PanelSide = { name: 'heightUm', label: 'Height' };
  switch (shape) {
    case 'rect':
      return [{ name: 'widthUm', label: 'Width' }, height];
    case 'tri':
      return [{ name: 'widthUm', label: 'Base' }, height];
    case 'trap':
      return isRotated
        ? [
            { name: 'widthUm', label: 'Left side' },
            { name: 'topWidthUm', label: 'Right side' },
            { name: 'heightUm', label: 'Width' },
          ]
        : [{ name: 'topWidthUm', label: 'Top' }, { name: 'widthUm', label: 'Bottom' }, height];
    case 'custom':
      return [];
  }
}
