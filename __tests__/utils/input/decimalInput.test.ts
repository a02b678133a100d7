import {
  createDecimalInput,
  getAmountRange,
  PERCENT_RANGE,
  RATE_RANGE,
} from '../../../src/utils/input/decimalInput';
import { US_LOCALE } from '../../support/locales';

test.each([
  ['100.01', PERCENT_RANGE, 'Enter a number up to 100.'],
  ['100000000', RATE_RANGE, 'Enter a number up to 99,999,999.'],
  ['0.00001', RATE_RANGE, 'Use up to 4 decimals.'],
  ['10.5', getAmountRange('JPY'), 'Enter a whole number.'],
  ['-5', RATE_RANGE, 'Enter a number of 0 or more, like 12.5.'],
])('a decimal input refuses %p and names the cause', (text, range, expectedMessage) => {
  expect(createDecimalInput(range, US_LOCALE).safeParse(text).error?.issues[0].message).toBe(
    expectedMessage,
  );
});
