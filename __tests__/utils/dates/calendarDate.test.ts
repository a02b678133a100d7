import { getDefaultValidUntil, isExpired } from '../../../src/utils/dates/calendarDate';

test('the default validity is 30 calendar days', () => {
  expect(getDefaultValidUntil(new Date(2027, 2, 1, 23, 30))).toBe('2027-03-31');
});

test('a quote is valid at 23:59 on its last day', () => {
  expect(isExpired('2027-03-31', new Date(2027, 2, 31, 23, 59))).toBe(false);
});

test('a quote expires at midnight after its last day', () => {
  expect(isExpired('2027-03-31', new Date(2027, 3, 1))).toBe(true);
});
