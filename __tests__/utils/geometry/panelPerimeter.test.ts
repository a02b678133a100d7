import { calculatePanelPerimeter } from '../../../src/utils/geometry/panelPerimeter';
import type { Panel } from '../../../src/utils/model/panel';
import { formatLength } from '../../../src/utils/units/formatLength';
import { buildPanel, feetToUm } from '../../support/builders';
import { buildCustomArea } from '../../support/buildSizedPanels';
import { US_LOCALE } from '../../support/locales';

const TRAPEZOID = {
  shape: 'trap',
  topWidthUm: feetToUm(4),
  widthUm: feetToUm(6),
  heightUm: feetToUm(5),
  alignment: 'left',
} as const;
const TRIANGLE = { shape: 'tri', widthUm: feetToUm(8), heightUm: feetToUm(4) } as const;

test.each<[string, string, Partial<Panel>]>([
  ['a left-aligned trapezoid', '20′4⅝″', TRAPEZOID],
  ['a rotated trapezoid', '20′4⅝″', { ...TRAPEZOID, isRotated: true }],
  ['a right triangle', '12′0″', { ...TRIANGLE, widthUm: feetToUm(3), alignment: 'right' }],
  ['a centered triangle', '16′0″', { ...TRIANGLE, widthUm: feetToUm(6), alignment: 'center' }],
  ['a triangle without an alignment', '16′0″', TRIANGLE],
  ['a custom area', '20′0″', buildCustomArea(25)],
  ['a panel with a typed perimeter', '21′0″', { ...TRAPEZOID, perimeterUm: feetToUm(21) }],
])('the perimeter of %s is %s', (_description, expectedText, overrides) => {
  expect(formatLength(calculatePanelPerimeter(buildPanel(overrides)), 'imperial', US_LOCALE)).toBe(
    expectedText,
  );
});
