import type { Panel } from '../../src/utils/model/panel';
import { buildPanels, inchesToUm } from './builders';

/** Panel overrides for a size in inches. */
export function buildSize(width: number, height: number) {
  return { widthUm: inchesToUm(width), heightUm: inchesToUm(height) };
}

/** Panel overrides for a custom area in square feet. */
export function buildCustomArea(squareFeet: number): Partial<Panel> {
  return {
    shape: 'custom',
    widthUm: null,
    heightUm: null,
    customAreaUm2: squareFeet * 304_800 ** 2,
  };
}

/** `count` equal Rescreen panels with a size in inches. */
export function buildSizedPanels(count: number, width: number, height: number) {
  return buildPanels(Array(count).fill(buildSize(width, height)));
}
