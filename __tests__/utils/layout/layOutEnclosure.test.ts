import fc from 'fast-check';
import { layOutEnclosure } from '../../../src/utils/layout/layOutEnclosure';
import type { Section } from '../../../src/utils/model/section';
import { assertProperty } from '../../support/assertProperty';
import { buildPanels, buildSection } from '../../support/builders';
import { enclosureArbitrary } from './arbitraries';
import { hasOverlap } from './hasOverlap';

/** A section with one panel that is 2 m high, or with none when `widthM` is 0. */
type SectionInput = Partial<Section> & { widthM: number };

/** The [x, y, z] corners of each panel in meters. Section ids are s0, s1 and so on. */
function listCorners(inputs: SectionInput[]) {
  const sections = inputs.map(({ widthM, ...section }, index) =>
    buildSection({ id: `s${index}`, ...section }),
  );
  const panels = buildPanels(
    inputs.flatMap(({ widthM }, index) =>
      widthM === 0 ? [] : [{ sectionId: `s${index}`, widthUm: widthM * 1e6, heightUm: 2e6 }],
    ),
  );
  return layOutEnclosure({ sections, panels }).map(({ vertices }) =>
    // Adding 0 converts -0 to 0.
    vertices.map(({ x, y, z }) => [x, y, z].map((valueUm) => Math.round(valueUm / 1e3) / 1e3 + 0)),
  );
}

test('layOutEnclosure starts each wall where the previous wall ends', () => {
  const corners = listCorners([{ widthM: 3 }, { widthM: 5 }, { widthM: 3 }]);

  expect(corners.map(([start, end]) => `${start} to ${end}`)).toEqual([
    '0,0,0 to 0,0,3',
    '0,0,3 to 5,0,3',
    '5,0,3 to 5,0,0',
  ]);
});

test('layOutEnclosure adds no corner for an empty wall', () => {
  const corners = listCorners([{ widthM: 3 }, { widthM: 0 }, { widthM: 5 }, { widthM: 3 }]);

  expect(corners[2][1]).toEqual([5, 0, 0]);
});

test('layOutEnclosure centers a roof on the top edge of its parent, at its pitch', () => {
  const [, roof] = listCorners([
    { widthM: 6 },
    { widthM: 4, kind: 'roof', parentSectionId: 's0', pitchDegrees: 30 },
  ]);

  expect(roof.map(String)).toEqual(['1,2,0', '5,2,0', '5,3,-1.732', '1,3,-1.732']);
});

test('layOutEnclosure attaches a roof to a parent that is ordered after it', () => {
  const [roof] = listCorners([{ widthM: 4, kind: 'roof', parentSectionId: 's1' }, { widthM: 6 }]);

  expect(roof[0]).toEqual([1, 2, 0]);
});

test('layOutEnclosure continues a duplicate roof from the end of the original', () => {
  const roof = { widthM: 6, kind: 'roof', parentSectionId: 's0' } as const;

  expect(listCorners([{ widthM: 6 }, roof, roof])[2][0]).toEqual([0, 2, -2]);
});

test.each([
  ['no parent', null],
  ['a missing parent', 'deleted'],
  ['itself as its parent', 's3'],
])('layOutEnclosure attaches a roof with %s to the longest wall', (_, parentSectionId) => {
  const walls = [{ widthM: 3 }, { widthM: 5 }, { widthM: 3 }];

  const corners = listCorners([...walls, { widthM: 5, kind: 'roof', parentSectionId }]);

  expect(corners[3][0]).toEqual([0, 2, 3]);
});

test('layOutEnclosure raises a roof above the ground when there is no wall', () => {
  expect(listCorners([{ widthM: 4, kind: 'roof' }])[0][0]).toEqual([-2, 2.5, -0.5]);
});

test('layOutEnclosure never crosses plain walls', () => {
  const wallArbitrary = fc.record({ widthM: fc.integer({ min: 1, max: 30 }) });
  assertProperty(
    fc.property(fc.array(wallArbitrary, { maxLength: 12 }), (walls) => {
      const segments = listCorners(walls).map((corners) =>
        corners.slice(0, 2).map(([x, , z]) => ({ x, y: z })),
      );
      expect(hasOverlap(segments, 0.002)).toBe(false);
    }),
    500,
  );
});

test('layOutEnclosure returns every panel once', () => {
  assertProperty(
    fc.property(enclosureArbitrary, (enclosure) => {
      expect(layOutEnclosure(enclosure).map((polygon) => polygon.panel)).toEqual(enclosure.panels);
    }),
  );
});

test('layOutEnclosure returns only finite coordinates', () => {
  assertProperty(
    fc.property(enclosureArbitrary, (enclosure) => {
      const vertices = layOutEnclosure(enclosure).flatMap((polygon) => polygon.vertices);
      expect(vertices.filter(({ x, y, z }) => !Number.isFinite(x + y + z))).toEqual([]);
    }),
  );
});
