import { getLocales } from 'expo-localization';
import { readNativeLocale } from '../../../src/state/native/readNativeLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const germanLocale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  measurementSystem: 'metric',
};

test('readNativeLocale reads the first preferred locale', () => {
  jest.mocked(getLocales).mockReturnValue([germanLocale, { languageTag: 'en-US' }] as never);
  expect(readNativeLocale()).toEqual(germanLocale);
});

test.each(['.', '٫', null])('readNativeLocale maps the separator %s to a period', (separator) => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ ...germanLocale, decimalSeparator: separator }] as never);
  expect(readNativeLocale().decimalSeparator).toBe('.');
});
