import { findNearestViewport, listViewports } from '../../../src/utils/scene/viewports';

const PORTRAIT_SIZE = { width: 300, height: 510 };

test('listViewports gives a single view the whole canvas', () => {
  expect(listViewports('proposed', PORTRAIT_SIZE, 10)).toEqual([
    { view: 'proposed', x: 0, y: 0, width: 300, height: 510 },
  ]);
});

test('listViewports splits a portrait canvas into two rows', () => {
  expect(listViewports('split', PORTRAIT_SIZE, 10)).toEqual([
    { view: 'current', x: 0, y: 0, width: 300, height: 250 },
    { view: 'proposed', x: 0, y: 260, width: 300, height: 250 },
  ]);
});

test('listViewports splits a landscape canvas into two columns', () => {
  expect(listViewports('split', { width: 610, height: 200 }, 10)).toEqual([
    { view: 'current', x: 0, y: 0, width: 300, height: 200 },
    { view: 'proposed', x: 310, y: 0, width: 300, height: 200 },
  ]);
});

test.each([
  [254, 'current'],
  [256, 'proposed'],
])('findNearestViewport assigns y %d to the %s view', (y, expected) => {
  const viewports = listViewports('split', PORTRAIT_SIZE, 10);

  expect(findNearestViewport(viewports, { x: 0, y }).view).toBe(expected);
});
