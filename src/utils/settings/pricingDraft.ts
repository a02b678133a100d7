import { z } from 'zod';
import { isZero } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';
import { formatDecimalInput } from '../format/formatDecimal';
import {
  createDecimalInput,
  createOptionalDecimalInput,
  getAmountRange,
  MARKUP_RANGE,
  PERCENT_RANGE,
  RATE_RANGE,
} from '../input/decimalInput';
import { longTextInput, shortTextInput } from '../input/textInput';
import type { AreaUnit, UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import { panelTypeSchema } from '../model/panel';
import { type PricingSettings, pricingSettingsSchema } from '../model/pricingSettings';
import { UNIT_SYSTEMS } from '../units/unitSizes';

type RateField = 'panelRate' | 'areaRate' | 'hourlyRate';

export type PricingDraft = Omit<PricingSettings, RateField | 'panelTypeRates'> &
  Record<RateField, string> & { panelTypeRates: Record<string, string> };

/** A stored rate keeps its unit, and a new rate starts in `unitSystem`. */
export function getAreaRateUnit(settings: PricingSettings, unitSystem: UnitSystem): AreaUnit {
  return settings.areaRate === null ? UNIT_SYSTEMS[unitSystem].areaUnit : settings.areaRateUnit;
}

export function createPricingDraft(
  settings: PricingSettings,
  unitSystem: UnitSystem,
  locale: Locale,
): PricingDraft {
  function formatUnlessZero(value: DecimalString): string {
    return isZero(value) ? '' : formatDecimalInput(value, locale);
  }
  return {
    ...pricingSettingsSchema.parse(settings),
    panelRate: formatDecimalInput(settings.panelRate, locale),
    panelTypeRates: Object.fromEntries(
      panelTypeSchema.options.map((panelType) => [
        panelType,
        formatDecimalInput(settings.panelTypeRates[panelType] ?? null, locale),
      ]),
    ),
    areaRate: formatDecimalInput(settings.areaRate, locale),
    areaRateUnit: getAreaRateUnit(settings, unitSystem),
    hourlyRate: formatDecimalInput(settings.hourlyRate, locale),
    markupPercent: formatUnlessZero(settings.markupPercent),
    jobMinimum: formatUnlessZero(settings.jobMinimum),
    taxPercent: formatUnlessZero(settings.taxPercent),
    depositPercent: formatUnlessZero(settings.depositPercent),
  };
}

export function createPricingDraftSchema(
  currency: string,
  locale: Locale,
): z.ZodType<PricingSettings, PricingDraft> {
  const rateInput = createOptionalDecimalInput(RATE_RANGE, locale);
  return pricingSettingsSchema.extend({
    panelRate: rateInput,
    panelTypeRates: z
      .record(z.string(), rateInput)
      .transform((rates) =>
        Object.fromEntries(Object.entries(rates).filter(([, rate]) => rate !== null)),
      ),
    areaRate: rateInput,
    hourlyRate: rateInput,
    markupPercent: createDecimalInput(MARKUP_RANGE, locale),
    jobMinimum: createDecimalInput(getAmountRange(currency), locale),
    taxPercent: createDecimalInput(PERCENT_RANGE, locale),
    taxLabel: shortTextInput,
    depositPercent: createDecimalInput(PERCENT_RANGE, locale),
    warrantyText: longTextInput,
  });
}
