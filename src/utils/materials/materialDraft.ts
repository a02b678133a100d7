import { z } from 'zod';
import { parseDecimal } from '../decimal/parseDecimal';
import { formatDecimalInput } from '../format/formatDecimal';
import {
  createDecimalInput,
  createRequiredDecimalInput,
  MARKUP_RANGE,
  PERCENT_RANGE,
  RATE_RANGE,
} from '../input/decimalInput';
import {
  createLengthInput,
  createOptionalLengthInput,
  EMPTY_LENGTH_INPUT,
} from '../input/lengthInput';
import { createFieldParser, rejectInput } from '../input/rejectInput';
import { createRequiredTextInput } from '../input/textInput';
import type { UnitSystem } from '../model/fields';
import { MAX_ROLL_SIZE_UM } from '../model/limits';
import type { Locale } from '../model/locale';
import { isPackageUnit, type Material } from '../model/material';
import { formatLengthInput } from '../units/formatLength';
import type { LengthInput } from '../units/parseLength';
import { UNIT_SYSTEMS } from '../units/unitSizes';
import {
  COMMON_ROLL_LENGTHS_UM,
  COMMON_WASTE_PERCENT,
  type MaterialPreset,
} from './materialPresets';

export type MaterialDetails = Omit<Material, 'id' | 'isArchived' | 'isSample'>;

export type MaterialDraft = Omit<MaterialDetails, 'rollLengthUm'> & {
  rollLength: LengthInput;
  /** A stocked width that has no chip. */
  otherWidth: LengthInput;
};

export function createMaterialDraft(
  source: MaterialPreset & Partial<Material>,
  unitSystem: UnitSystem,
  locale: Locale,
): MaterialDraft {
  const { areaUnit, lengthUnit } = UNIT_SYSTEMS[unitSystem];
  const { kind, name, rollLengthUm = COMMON_ROLL_LENGTHS_UM[unitSystem][kind] } = source;
  return {
    kind,
    name,
    unit: source.unit ?? (kind === 'mesh' ? areaUnit : lengthUnit),
    unitCost: formatDecimalInput(source.unitCost ?? null, locale),
    wastePercent: formatDecimalInput(source.wastePercent ?? COMMON_WASTE_PERCENT, locale),
    upchargePercent: formatDecimalInput(source.upchargePercent ?? '0', locale),
    rollWidthsUm: source.rollWidthsUm ?? [],
    otherWidth: EMPTY_LENGTH_INPUT,
    rollLength: formatLengthInput(rollLengthUm, unitSystem, locale),
  };
}

/** A length box reads a comma as a decimal separator, but a spool can be `1,000` ft long. */
function removeDigitGroups(input: LengthInput, locale: Locale): LengthInput {
  return {
    ...input,
    majorUnitText:
      parseDecimal(input.majorUnitText, locale.decimalSeparator) ?? input.majorUnitText,
  };
}

export function createMaterialDraftSchema(
  unitSystem: UnitSystem,
  locale: Locale,
  storedRollLengthUm?: number | null,
): z.ZodType<MaterialDetails, MaterialDraft> {
  const widthRule = { noun: 'a width', unitSystem, locale };
  const lengthRule = {
    noun: 'a length',
    unitSystem,
    locale,
    maximumUm: MAX_ROLL_SIZE_UM,
    storedUm: storedRollLengthUm,
  };

  return z.custom<MaterialDraft>().transform((draft, context) => {
    const parseField = createFieldParser(
      { ...draft, rollLength: removeDigitGroups(draft.rollLength, locale) },
      context,
    );
    const otherWidthUm = parseField('otherWidth', createOptionalLengthInput(widthRule));
    const rollWidthsUm = [...new Set([...draft.rollWidthsUm, otherWidthUm])]
      .filter((widthUm) => typeof widthUm === 'number')
      .sort((first, second) => first - second);
    if (draft.unit === 'roll' && rollWidthsUm.length !== 1) {
      rejectInput(
        context,
        'A mesh priced by the roll has one width. Choose just one.',
        'otherWidth',
      );
    }
    const isLengthRequired = isPackageUnit(draft.unit) || rollWidthsUm.length > 0;
    return {
      kind: draft.kind,
      unit: draft.unit,
      name: parseField('name', createRequiredTextInput('Enter a name.')),
      unitCost: parseField(
        'unitCost',
        createRequiredDecimalInput(RATE_RANGE, locale, 'Enter your price.'),
      ),
      wastePercent: parseField('wastePercent', createDecimalInput(PERCENT_RANGE, locale)),
      upchargePercent: parseField('upchargePercent', createDecimalInput(MARKUP_RANGE, locale)),
      rollWidthsUm,
      rollLengthUm: parseField(
        'rollLength',
        isLengthRequired ? createLengthInput(lengthRule) : createOptionalLengthInput(lengthRule),
      ),
    };
  });
}
