import { z } from 'zod';
import { LENGTH_BOX_LABELS } from '../format/labels';
import type { UnitSystem } from '../model/fields';
import { MAX_PANEL_SIDE_UM } from '../model/limits';
import type { Locale } from '../model/locale';
import { formatLength, formatLengthInput } from '../units/formatLength';
import { type LengthError, type LengthInput, parseLength } from '../units/parseLength';
import { UNIT_SYSTEMS } from '../units/unitSizes';
import { rejectInput } from './rejectInput';

export type LengthRule = {
  /** Completes "Enter …", as in "a width". */
  noun: string;
  unitSystem: UnitSystem;
  locale: Locale;
  /** Defaults to the limit of a panel side. */
  maximumUm?: number;
  /** Returned unchanged while the boxes still show it, so that saving never rounds it. */
  storedUm?: number | null;
};

export const EMPTY_LENGTH_INPUT: LengthInput = { majorUnitText: '', minorUnitText: '' };

function describeLengthError(error: LengthError, unitSystem: UnitSystem): string {
  const { majorUnitText: major, minorUnitText: minor } = LENGTH_BOX_LABELS[unitSystem];
  const { majorUnitUm, minorUnitUm } = UNIT_SYSTEMS[unitSystem];
  switch (error) {
    case 'notANumber':
      return `Enter numbers only, like ${unitSystem === 'imperial' ? '6 or 6 1/2' : '2 or 45'}.`;
    case 'minorUnitOverflow':
      return `Keep the ${minor.name} under ${majorUnitUm / minorUnitUm}, or clear the ${major.name}.`;
    case 'fractionalMajorUnit':
      return `Use whole ${major.name}, or clear the ${minor.name}.`;
  }
}

function describeRange({
  noun,
  unitSystem,
  locale,
  maximumUm = MAX_PANEL_SIDE_UM,
}: LengthRule): string {
  const { resolutionUm } = UNIT_SYSTEMS[unitSystem];
  const largestInputUm = Math.floor(maximumUm / resolutionUm) * resolutionUm;
  return `Enter ${noun} up to ${formatLength(largestInputUm, unitSystem, locale)}.`;
}

function isUnedited(
  input: LengthInput,
  { storedUm = null, unitSystem, locale }: LengthRule,
): boolean {
  const { majorUnitText, minorUnitText } = formatLengthInput(storedUm, unitSystem, locale);
  return input.majorUnitText === majorUnitText && input.minorUnitText === minorUnitText;
}

/** Empty boxes and 0 give null. */
export function createOptionalLengthInput(rule: LengthRule): z.ZodType<number | null, LengthInput> {
  const { unitSystem, maximumUm = MAX_PANEL_SIDE_UM, storedUm = null } = rule;
  return z.custom<LengthInput>().transform((input, context) => {
    if (isUnedited(input, rule)) return storedUm;
    const result = parseLength(input, unitSystem);
    if ('error' in result)
      return rejectInput(context, describeLengthError(result.error, unitSystem));
    if (result.lengthUm > maximumUm) return rejectInput(context, describeRange(rule));
    return result.lengthUm === 0 ? null : result.lengthUm;
  });
}

export function createLengthInput(rule: LengthRule): z.ZodType<number, LengthInput> {
  return createOptionalLengthInput(rule).transform(
    (lengthUm, context) => lengthUm ?? rejectInput(context, describeRange(rule)),
  );
}
