import { type Business, BUSINESS_ID } from '../model/business';
import { currencySchema, type UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import { UM_PER_CENTIMETER, UM_PER_INCH, UNIT_SYSTEMS } from '../units/unitSizes';

/** The defaults that are the same in every region. */
export const BLANK_BUSINESS_SETTINGS = {
  name: '',
  licenseNumber: '',
  taxNumber: '',
  phone: '',
  email: '',
  address: '',
  logoPath: null,
  termsText: '',
  signatureNotice: '',
  laborMode: 'perPanel',
  panelRate: null,
  panelTypeRates: {},
  areaRate: null,
  hourlyRate: null,
  markupPercent: '0',
  areMaterialsIncluded: false,
  jobMinimum: '0',
  taxPercent: '0',
  taxLabel: '',
  isLaborTaxable: true,
  depositPercent: '0',
  quoteLayout: 'itemized',
  warrantyText: '',
} satisfies Partial<Business>;

function getUnitSystem({ measurementSystem, regionCode }: Locale): UnitSystem {
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isImperial ? 'imperial' : 'metric';
}

export function createDefaultBusiness(locale: Locale): Business {
  const defaultUnits = getUnitSystem(locale);
  return {
    ...BLANK_BUSINESS_SETTINGS,
    id: BUSINESS_ID,
    currency: currencySchema.safeParse(locale.currencyCode).data ?? 'USD',
    defaultUnits,
    cutAllowanceUm: defaultUnits === 'metric' ? 5 * UM_PER_CENTIMETER : 2 * UM_PER_INCH,
    nextQuoteNo: 1,
    editedAt: null,
    areaRateUnit: UNIT_SYSTEMS[defaultUnits].areaUnit,
  };
}
