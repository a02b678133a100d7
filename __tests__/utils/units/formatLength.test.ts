import { formatLength, formatLengthInput } from '../../../src/utils/units/formatLength';
import { GERMAN_LOCALE, US_LOCALE } from '../../support/locales';

test.each([
  [3_047_000, 'imperial', '10′0″'],
  [2_603_500, 'imperial', '8′6½″'],
  [3_048_000, 'metric', '3.05 m'],
] as const)('formatLength shows %p µm in %s as %s', (lengthUm, unitSystem, expectedText) => {
  expect(formatLength(lengthUm, unitSystem, US_LOCALE)).toBe(expectedText);
});

test('formatLengthInput shows a tenth of a centimeter with the separator of the locale', () => {
  expect(formatLengthInput(2_590_800, 'metric', GERMAN_LOCALE)).toEqual({
    majorUnitText: '2',
    minorUnitText: '59,1',
  });
});
