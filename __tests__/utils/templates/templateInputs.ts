import fc from 'fast-check';
import { buildTemplate } from '../../../src/utils/templates/buildTemplate';
import { instantiateSectionPlans } from '../../../src/utils/templates/instantiateSectionPlans';
import { TEMPLATE_KINDS, type TemplateInput } from '../../../src/utils/templates/TemplateInput';
import { validateTemplate } from '../../../src/utils/templates/validateTemplate';
import { buildJob, feetToUm } from '../../support/builders';
import { US_LOCALE } from '../../support/locales';

export const IMPERIAL_CONTEXT = {
  unitSystem: 'imperial',
  locale: US_LOCALE,
  existingPanelCount: 0,
} as const;

/** A 40′ × 30′ mansard with 7 × 5 bays, a chair rail and two doors. */
export function buildTemplateInput(overrides: Partial<TemplateInput> = {}): TemplateInput {
  return {
    kind: 'mansard',
    lengthUm: feetToUm(40),
    depthUm: feetToUm(30),
    wallHeightUm: feetToUm(9),
    riseUm: feetToUm(3),
    lengthBayCount: 7,
    depthBayCount: 5,
    chairRailUm: feetToUm(2, 6),
    doorCount: 2,
    wallCount: 3,
    ...overrides,
  };
}

export function createIdGenerator() {
  let idCount = 0;
  return () => `new-${(idCount += 1)}`;
}

/** The sections and panels of a template in the project of `buildJob`. */
export function buildEnclosure(overrides: Partial<TemplateInput> = {}) {
  const plans = buildTemplate(buildTemplateInput(overrides));
  return instantiateSectionPlans(buildJob({ sections: [] }), plans, createIdGenerator());
}

export const validTemplateArbitrary = fc
  .record({
    kind: fc.constantFrom(...TEMPLATE_KINDS),
    lengthUm: fc.integer({ min: 100_000, max: 90_000_000 }),
    depthUm: fc.integer({ min: 100_000, max: 60_000_000 }),
    wallHeightUm: fc.integer({ min: 100_000, max: 8_000_000 }),
    riseUm: fc.integer({ min: 100_000, max: 12_000_000 }),
    lengthBayCount: fc.integer({ min: 1, max: 12 }),
    depthBayCount: fc.integer({ min: 1, max: 8 }),
    chairRailUm: fc.option(fc.integer({ min: 100_000, max: 3_000_000 })),
    doorCount: fc.nat(3),
    wallCount: fc.integer({ min: 1, max: 3 }),
  })
  .filter((input) => validateTemplate(input, IMPERIAL_CONTEXT).length === 0);
