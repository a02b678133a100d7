import fc from 'fast-check';
import { MAX_CUSTOM_AREA_UM2, MAX_PANEL_SIDE_UM } from '../../../src/utils/model/limits';
import { buildPanels, buildSection } from '../../support/builders';

const sideArbitrary = fc.integer({ min: 1_000, max: MAX_PANEL_SIDE_UM });

const panelArbitrary = fc.record({
  isStacked: fc.boolean(),
  shape: fc.constantFrom('rect', 'tri', 'trap', 'custom'),
  widthUm: sideArbitrary,
  heightUm: sideArbitrary,
  topWidthUm: sideArbitrary,
  customAreaUm2: fc.integer({ min: 1_000_000, max: MAX_CUSTOM_AREA_UM2 }),
  alignment: fc.constantFrom('left', 'center', 'right', null),
  isRotated: fc.boolean(),
  damage: fc.constantFrom('none', 'torn'),
  action: fc.constantFrom('keep', 'rescreen'),
});

export const sectionPanelsArbitrary = fc.array(panelArbitrary, { maxLength: 12 }).map(buildPanels);

const sectionArbitrary = fc.record({
  kind: fc.constantFrom('wall', 'roof'),
  turnDegrees: fc.option(fc.integer({ min: -180, max: 180 })),
  parentSectionId: fc.option(fc.nat(8).map((index) => `section-${index}`)),
  pitchDegrees: fc.integer({ min: -90, max: 90 }),
});

/** Includes empty sections, missing parents and parent cycles. */
export const enclosureArbitrary = fc
  .array(fc.tuple(sectionArbitrary, sectionPanelsArbitrary), { maxLength: 8 })
  .map((entries) => ({
    sections: entries.map(([section], index) =>
      buildSection({ ...section, id: `section-${index}`, sortOrder: index }),
    ),
    panels: entries.flatMap(([, panels], index) =>
      panels.map((panel) => ({
        ...panel,
        id: `section-${index}-${panel.id}`,
        sectionId: `section-${index}`,
      })),
    ),
  }));
