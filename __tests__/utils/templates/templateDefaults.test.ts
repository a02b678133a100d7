import { buildPanelOutline } from '../../../src/utils/geometry/buildPanelOutline';
import {
  getTemplateDefaults,
  suggestBayCount,
} from '../../../src/utils/templates/templateDefaults';
import { TEMPLATE_KINDS } from '../../../src/utils/templates/TemplateInput';
import { validateTemplate } from '../../../src/utils/templates/validateTemplate';
import { feetToUm, inchesToUm } from '../../support/builders';
import { buildEnclosure, buildTemplateInput, IMPERIAL_CONTEXT } from './templateInputs';

test.each([
  [0, 1],
  [13, 2],
  [24, 4],
  [52, 8],
])('suggestBayCount divides %d ft into %d bays', (feet, expected) => {
  expect(suggestBayCount(feetToUm(feet))).toBe(expected);
});

describe.each(['imperial', 'metric'] as const)('%s defaults', (unitSystem) => {
  test.each(TEMPLATE_KINDS)('are valid for a %s', (kind) => {
    const input = buildTemplateInput({ kind, ...getTemplateDefaults(kind, unitSystem) });

    expect(validateTemplate(input, { ...IMPERIAL_CONTEXT, unitSystem })).toEqual([]);
  });

  test.each(TEMPLATE_KINDS)('give a %s panels that fit an 84 in roll with allowance', (kind) => {
    const { panels } = buildEnclosure({ kind, ...getTemplateDefaults(kind, unitSystem) });
    const shortSidesUm = panels
      .map(buildPanelOutline)
      .map(({ widthUm, heightUm }) => Math.min(widthUm, heightUm));

    expect(Math.max(...shortSidesUm)).toBeLessThanOrEqual(inchesToUm(80));
  });
});
