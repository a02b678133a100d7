import { listWallHeadings } from '../../../src/utils/layout/listWallHeadings';

test.each([
  [[], []],
  [[5], [0]],
  [
    [5, 3],
    [0, 90],
  ],
  [
    [3, 5, 3],
    [-90, 0, 90],
  ],
  [
    [3, 5, 3, 5],
    [-90, 0, 90, 180],
  ],
  [
    [9, 2, 3, 5],
    [-60, 0, 60, 120],
  ],
  [
    [3, 1, 5, 1, 3],
    [-90, -45, 0, 45, 90],
  ],
])('listWallHeadings turns walls of widths %j m to %j', (widthsM, expected) => {
  const walls = widthsM.map((widthM) => ({ widthUm: widthM * 1e6, turnDegrees: null }));

  expect(listWallHeadings(walls)).toEqual(expected);
});

test('listWallHeadings squares the automatic corners around an explicit inside corner', () => {
  const walls = [null, null, -90, null, null].map((turnDegrees) => ({ widthUm: 3, turnDegrees }));

  expect(listWallHeadings(walls)).toEqual([0, 90, 0, 90, 180]);
});
