import { formatLengthInput } from '../../../src/utils/units/formatLength';
import { parseLength } from '../../../src/utils/units/parseLength';
import { US_LOCALE } from '../../support/locales';

test.each([
  ['6', '6', 1_981_200],
  ['', '78', 1_981_200],
  ['0', '78', 1_981_200],
  ['8.5', '', 2_590_800],
  ['8,5', '0', 2_590_800],
  ['', '6½', 165_100],
  ['', '6 1/2', 165_100],
  ['', '6-1/2', 165_100],
  ['', '6.5', 165_100],
  ['', '⅛', 3_175],
  ['', '6.55', 165_100],
  [' 6’ ', '6"', 1_981_200],
  ['6 ft', '6\u00a0in', 1_981_200],
  ['', '', 0],
])('parseLength reads %p ft and %p in as %p µm', (majorUnitText, minorUnitText, lengthUm) => {
  expect(parseLength({ majorUnitText, minorUnitText }, 'imperial')).toEqual({ lengthUm });
});

test.each([
  ['', '305', 3_050_000],
  ['3,05', '', 3_050_000],
  ['3', '5', 3_050_000],
  ['1,250', '', 1_250_000],
  ['2', '59.08', 2_591_000],
])('parseLength reads %p m and %p cm as %p µm', (majorUnitText, minorUnitText, lengthUm) => {
  expect(parseLength({ majorUnitText, minorUnitText }, 'metric')).toEqual({ lengthUm });
});

test.each([
  ['6', '14', 'minorUnitOverflow'],
  ['8.5', '6', 'fractionalMajorUnit'],
  ['-6', '', 'notANumber'],
  ['six', '', 'notANumber'],
  ['', '61/2', 'notANumber'],
  ['', '1/0', 'notANumber'],
])('parseLength refuses %p ft and %p in with %s', (majorUnitText, minorUnitText, error) => {
  expect(parseLength({ majorUnitText, minorUnitText }, 'imperial')).toEqual({ error });
});

test('every eighth of an inch up to 98′5″ round-trips through the length boxes', () => {
  const lengthsUm = Array.from({ length: (98 * 12 + 5) * 8 }, (_, index) => (index + 1) * 3_175);

  const results = lengthsUm.map((lengthUm) =>
    parseLength(formatLengthInput(lengthUm, 'imperial', US_LOCALE), 'imperial'),
  );

  expect(results).toEqual(lengthsUm.map((lengthUm) => ({ lengthUm })));
});
