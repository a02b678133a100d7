import { parseDecimal } from '../../../src/utils/decimal/parseDecimal';

describe.each(['.', ','] as const)('parseDecimal with the separator %p', (decimalSeparator) => {
  test.each([
    ['1,50', '1.5'],
    ['123,00', '123'],
    ['1,250.00', '1250'],
    ['1.250,00', '1250'],
    ['1\u202f250,5', '1250.5'],
    ['$45', '45'],
    ['45 €', '45'],
    [' 7 % ', '7'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['0,045', '0.045'],
  ])('reads %p as %s', (text, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue);
  });

  test.each(['', '.', '-5', '1e3', '12abc', '1.2.3', '1,25,000', '4 5'])('refuses %p', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toBeNull();
  });
});

test.each([
  ['.', '1250'],
  [',', '1.25'],
] as const)(
  'parseDecimal with the separator %p reads 1,250 as %s',
  (decimalSeparator, expectedValue) => {
    expect(parseDecimal('1,250', decimalSeparator)).toBe(expectedValue);
  },
);
