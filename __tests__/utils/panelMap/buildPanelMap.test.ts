import fc from 'fast-check';
import type { Panel } from '../../../src/utils/model/panel';
import { buildPanelMap } from '../../../src/utils/panelMap/buildPanelMap';
import { assertProperty } from '../../support/assertProperty';
import { buildPanels, feetToUm } from '../../support/builders';
import { sectionPanelsArbitrary } from '../layout/arbitraries';
import { hasOverlap } from '../layout/hasOverlap';

const OPTIONS = { availableWidth: 330, minimumCellSize: 48, maxHeight: 200 };
const DOOR = { widthUm: feetToUm(3), heightUm: feetToUm(6, 8) };

function buildBays(bayCount: number) {
  return Array.from({ length: bayCount }, () => [
    { widthUm: feetToUm(6), heightUm: feetToUm(3) },
    { widthUm: feetToUm(6), heightUm: feetToUm(6), isStacked: true },
  ]).flat();
}

function buildMap(overridesList: Partial<Panel>[]) {
  return buildPanelMap(buildPanels(overridesList), OPTIONS);
}

test('buildPanelMap returns an empty map for no panels', () => {
  expect(buildMap([])).toEqual({ width: 0, height: 0, cells: [] });
});

test('buildPanelMap fills availableWidth with a six-bay wall', () => {
  expect(buildMap(buildBays(6))).toMatchObject({ width: 330, height: 103 });
});

test('buildPanelMap draws the first panel at the bottom left', () => {
  expect(buildMap(buildBays(6)).cells[0].bounds).toEqual({ x: 0, y: 55, width: 55, height: 48 });
});

test('buildPanelMap exceeds availableWidth for a long wall', () => {
  expect(buildMap(buildBays(20)).width).toBe(960);
});

test('buildPanelMap draws a single door in proportion', () => {
  expect(buildMap([DOOR])).toMatchObject({ width: 90, height: 200 });
});

test('buildPanelMap stays within availableWidth when one panel is an inch wide', () => {
  const map = buildMap([...buildBays(4), { widthUm: feetToUm(0, 1), heightUm: feetToUm(9) }]);

  expect(map.width).toBe(330);
});

test('buildPanelMap keeps bays of equal height level when their rails differ', () => {
  const transom = { widthUm: feetToUm(3), heightUm: feetToUm(2, 4), isStacked: true };
  const { cells } = buildMap([DOOR, transom, ...buildBays(5)]);

  expect([cells[1].bounds.y, cells[3].bounds.y]).toEqual([0, 0]);
});

test('buildPanelMap gives a check mark only to a panel to replace', () => {
  const { cells } = buildMap([{ action: 'respline' }, { action: 'keep' }]);

  expect(cells.map((cell) => cell.checkMarkPoints !== null)).toEqual([true, false]);
});

test('buildPanelMap keeps every cell at least minimumCellSize', () => {
  assertProperty(
    fc.property(sectionPanelsArbitrary, (panels) => {
      for (const { bounds } of buildPanelMap(panels, OPTIONS).cells) {
        expect(Math.min(bounds.width, bounds.height)).toBeGreaterThan(47.98);
      }
    }),
  );
});

test('buildPanelMap draws every outline, label and check mark inside the map', () => {
  assertProperty(
    fc.property(sectionPanelsArbitrary, (panels) => {
      const { width, height, cells } = buildPanelMap(panels, OPTIONS);
      const outsidePoints = cells
        .flatMap((cell) => [...cell.points, cell.label, ...(cell.checkMarkPoints ?? [])])
        .filter(({ x, y }) => !(x >= 0 && x <= width && y >= 0 && y <= height));
      expect(outsidePoints).toEqual([]);
    }),
  );
});

test('buildPanelMap never overlaps two cells', () => {
  assertProperty(
    fc.property(sectionPanelsArbitrary, (panels) => {
      const polygons = buildPanelMap(panels, OPTIONS).cells.map((cell) => cell.points);
      expect(hasOverlap(polygons, 0.02)).toBe(false);
    }),
  );
});
