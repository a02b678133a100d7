import fc from 'fast-check';
import { layOutSection } from '../../../src/utils/layout/layOutSection';
import { assertProperty } from '../../support/assertProperty';
import { buildPanels } from '../../support/builders';
import { sectionPanelsArbitrary } from './arbitraries';
import { hasOverlap } from './hasOverlap';

test('layOutSection stacks panels in a bay and puts the next bay to the right', () => {
  const { cells } = layOutSection(
    buildPanels([
      { widthUm: 200, heightUm: 80 },
      { widthUm: 200, heightUm: 190, isStacked: true },
      { widthUm: 90, heightUm: 200 },
    ]),
  );

  expect(cells.map((cell) => cell.bounds)).toEqual([
    { x: 0, y: 0, width: 200, height: 80 },
    { x: 0, y: 80, width: 200, height: 190 },
    { x: 200, y: 0, width: 90, height: 200 },
  ]);
});

test('layOutSection starts a bay with a first panel that is stacked', () => {
  const layout = layOutSection(buildPanels([{ widthUm: 200, heightUm: 80, isStacked: true }]));

  expect(layout).toMatchObject({ widthUm: 200, heightUm: 80 });
});

test.each([
  ['rect', null, 50],
  ['tri', 'left', 0],
  ['tri', 'right', 100],
] as const)('layOutSection offsets a narrow %s with alignment %s by %d', (shape, alignment, x) => {
  const { cells } = layOutSection(
    buildPanels([{ widthUm: 200 }, { shape, alignment, widthUm: 100, isStacked: true }]),
  );

  expect(cells[1].bounds.x).toBe(x);
});

test('layOutSection never overlaps two panels', () => {
  assertProperty(
    fc.property(sectionPanelsArbitrary, (panels) => {
      const polygons = layOutSection(panels).cells.map((cell) => cell.points);
      expect(hasOverlap(polygons, 0.001)).toBe(false);
    }),
  );
});
