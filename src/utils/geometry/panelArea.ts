import Big from 'big.js';
import type { PanelGeometry } from '../model/panel';

/** Square micrometers. The result is exact: a multiple of 0.5 that is below 2^50. */
export function calculatePanelArea(panel: PanelGeometry): number {
  const widthUm = panel.widthUm ?? 0;
  const heightUm = panel.heightUm ?? 0;
  switch (panel.shape) {
    case 'rect':
      return widthUm * heightUm;
    case 'tri':
      return (widthUm * heightUm) / 2;
    case 'trap':
      return (((panel.topWidthUm ?? 0) + widthUm) * heightUm) / 2;
    case 'custom':
      return panel.customAreaUm2 ?? 0;
  }
}

/** Square micrometers, summed as integer halves because the total can exceed 2^53. */
export function sumPanelAreas(panels: readonly PanelGeometry[]): Big {
  const halfCount = panels.reduce((sum, panel) => sum + BigInt(calculatePanelArea(panel) * 2), 0n);
  return new Big(halfCount.toString()).times('0.5');
}
