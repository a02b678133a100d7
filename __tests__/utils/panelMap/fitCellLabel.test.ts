import { fitCellLabel } from '../../../src/utils/panelMap/fitCellLabel';

const SQUARE = [
  { x: 0, y: 48 },
  { x: 48, y: 48 },
  { x: 48, y: 0 },
  { x: 0, y: 0 },
];
const RIGHT_TRIANGLE = SQUARE.slice(0, 3);

test.each([
  ['F1', 'F1', 13],
  ['RF1200', 'RF1200', 10],
  ['Above the pump', 'Above…', 9],
])('fitCellLabel draws %s as %s at size %d', (label, text, fontSize) => {
  expect(fitCellLabel(label, SQUARE, false).label).toMatchObject({ text, fontSize, x: 24 });
});

test('fitCellLabel puts the check mark left of a short label', () => {
  const { label, checkMarkPoints } = fitCellLabel('F4', SQUARE, true);

  expect([checkMarkPoints?.[0], label.x]).toEqual([{ x: 8.66, y: 24 }, 30.5]);
});

test('fitCellLabel puts the check mark above the label in a triangle', () => {
  const { label, checkMarkPoints } = fitCellLabel('FR1', RIGHT_TRIANGLE, true);

  expect(checkMarkPoints?.[1].y).toBeLessThan(label.y - label.fontSize);
});

test('fitCellLabel keeps a three-character label whole in the smallest triangle', () => {
  expect(fitCellLabel('FR1', RIGHT_TRIANGLE, false).label.text).toBe('FR1');
});
