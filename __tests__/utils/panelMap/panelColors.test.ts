import { getPanelState } from '../../../src/utils/panelMap/panelColors';

test.each([
  ['none', 'keep', 'current', 'intact'],
  ['none', 'keep', 'proposed', 'intact'],
  ['none', 'rescreen', 'current', 'intact'],
  ['torn', 'rescreen', 'current', 'damaged'],
  ['torn', 'rescreen', 'proposed', 'replace'],
  ['loose', 'respline', 'proposed', 'replace'],
  ['torn', 'keep', 'proposed', 'damaged'],
] as const)(
  'getPanelState maps damage %s and action %s in the %s view to %s',
  (damage, action, view, expected) => {
    expect(getPanelState({ damage, action }, view)).toBe(expected);
  },
);
