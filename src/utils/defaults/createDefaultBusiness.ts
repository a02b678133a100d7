import { type Business, BUSINESS_ID } from '../model/business';
import { currencySchema, type UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import { UM_PER_CENTIMETER, UM_PER_INCH, UNIT_SYSTEMS } from '../units/unitSizes';

function getUnitSystem({ measurementSystem, regionCode }: Locale): UnitSystem {
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isImperial ? 'imperial' : 'metric';
}

export function createDefaultBusiness(locale: Locale): Business {
  const defaultUnits = getUnitSystem(locale);
  return {
    id: BUSINESS_ID,
    name: '',
    licenseNumber: '',
    taxNumber: '',
    phone: '',
    email: '',
    address: '',
    logoPath: null,
    currency: currencySchema.safeParse(locale.currencyCode).data ?? 'USD',
    defaultUnits,
    cutAllowanceUm: defaultUnits === 'metric' ? 5 * UM_PER_CENTIMETER : 2 * UM_PER_INCH,
    termsText: '',
    signatureNotice: '',
    nextQuoteNo: 1,
    editedAt: null,
    laborMode: 'perPanel',
    panelRate: null,
    panelTypeRates: {},
    areaRate: null,
    areaRateUnit: UNIT_SYSTEMS[defaultUnits].areaUnit,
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
  };
}
