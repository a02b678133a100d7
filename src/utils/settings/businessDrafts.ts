import { z } from 'zod';
import { createOptionalLengthInput } from '../input/lengthInput';
import { emailInput, longTextInput, shortTextInput } from '../input/textInput';
import type { Business } from '../model/business';
import { currencySchema, unitSystemSchema } from '../model/fields';
import { MAX_CUT_ALLOWANCE_UM } from '../model/limits';
import type { Locale } from '../model/locale';
import { formatLengthInput } from '../units/formatLength';
import type { LengthInput } from '../units/parseLength';

export const businessDetailsDraftSchema = z.object({
  name: shortTextInput,
  licenseNumber: shortTextInput,
  phone: shortTextInput,
  email: emailInput,
  address: shortTextInput,
  taxNumber: shortTextInput,
});

export const quoteWordingDraftSchema = z.object({
  termsText: longTextInput,
  signatureNotice: longTextInput,
});

export type UnitSettings = Pick<Business, 'defaultUnits' | 'currency' | 'cutAllowanceUm'>;
export type UnitSettingsDraft = Omit<UnitSettings, 'cutAllowanceUm'> & {
  cutAllowanceUm: LengthInput;
};

export function createUnitSettingsDraft(business: Business, locale: Locale): UnitSettingsDraft {
  const { defaultUnits, currency, cutAllowanceUm } = business;
  return {
    defaultUnits,
    currency,
    cutAllowanceUm: formatLengthInput(cutAllowanceUm, defaultUnits, locale),
  };
}

export function createUnitSettingsDraftSchema(
  business: Business,
  locale: Locale,
): z.ZodType<UnitSettings, UnitSettingsDraft> {
  return z.object({
    defaultUnits: unitSystemSchema,
    currency: shortTextInput
      .toUpperCase()
      .refine(
        (code) => currencySchema.safeParse(code).success,
        'Enter a three-letter currency code, like USD.',
      ),
    cutAllowanceUm: createOptionalLengthInput({
      noun: 'an overlap',
      unitSystem: business.defaultUnits,
      locale,
      maximumUm: MAX_CUT_ALLOWANCE_UM,
      storedUm: business.cutAllowanceUm,
    }).transform((lengthUm) => lengthUm ?? 0),
  });
}
