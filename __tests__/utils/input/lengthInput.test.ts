import { createAreaInput } from '../../../src/utils/input/areaInput';
import { createLengthInput } from '../../../src/utils/input/lengthInput';
import { MAX_ROLL_SIZE_UM } from '../../../src/utils/model/limits';
import { US_LOCALE } from '../../support/locales';

function parseFeet(majorUnitText: string, minorUnitText = '', maximumUm?: number) {
  const schema = createLengthInput({
    noun: 'a width',
    unitSystem: 'imperial',
    locale: US_LOCALE,
    maximumUm,
  });
  return schema.safeParse({ majorUnitText, minorUnitText });
}

test('a panel side accepts 98′5″', () => {
  expect(parseFeet('98', '5').data).toBe(29_997_400);
});

test.each([
  ['98', '5⅛'],
  ['0', '0'],
  ['', ''],
])('a panel side refuses %p ft %p in and names the limit', (feetText, inchesText) => {
  expect(parseFeet(feetText, inchesText).error?.issues[0].message).toBe(
    'Enter a width up to 98′5″.',
  );
});

test('a spool accepts 1,000 ft', () => {
  expect(parseFeet('1000', '', MAX_ROLL_SIZE_UM).data).toBe(304_800_000);
});

test('a custom area refuses more than 900 m²', () => {
  expect(
    createAreaInput(null, 'metric', US_LOCALE).safeParse('900.01').error?.issues[0].message,
  ).toContain('900');
});
