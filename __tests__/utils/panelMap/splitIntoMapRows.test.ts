import { splitIntoMapRows } from '../../../src/utils/panelMap/splitIntoMapRows';
import { buildPanels } from '../../support/builders';

test.each([
  [0, []],
  [12, [12]],
  [13, [7, 6]],
  [25, [9, 8, 8]],
])('splitIntoMapRows splits %d bays into rows of %j when 12 fit', (bayCount, expected) => {
  const rows = splitIntoMapRows(buildPanels(Array(bayCount).fill({})), 12);

  expect(rows.map((row) => row.length)).toEqual(expected);
});

test('splitIntoMapRows keeps the panels of a bay in one row', () => {
  const rows = splitIntoMapRows(buildPanels([{}, { isStacked: true }, {}]), 1);

  expect(rows.map((row) => row.map((panel) => panel.label))).toEqual([['F1', 'F2'], ['F3']]);
});
