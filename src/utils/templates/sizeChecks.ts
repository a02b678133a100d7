import type { UnitSystem } from '../model/fields';
import { MAX_PANEL_COUNT, MAX_PANEL_SIDE_UM } from '../model/limits';
import type { Locale } from '../model/locale';
import { PANEL_LIMIT_MESSAGE } from '../panels/assertPanelCapacity';
import { formatLength } from '../units/formatLength';
import { UM_PER_CENTIMETER, UM_PER_INCH, UNIT_SYSTEMS } from '../units/unitSizes';

export type ValidationContext = {
  unitSystem: UnitSystem;
  locale: Locale;
  existingPanelCount: number;
};

export type FieldError<Input> = { field: keyof Input; message: string };

/** A null message is a check that passed. */
export type CheckResult<Input> = [field: keyof Input, message: string | null];

type MinimumSizes = { sideUm: number; doorWidthUm: number; doorHeightUm: number };

export const MINIMUM_SIZES: Record<UnitSystem, MinimumSizes> = {
  imperial: {
    sideUm: 4 * UM_PER_INCH,
    doorWidthUm: 24 * UM_PER_INCH,
    doorHeightUm: 78 * UM_PER_INCH,
  },
  metric: {
    sideUm: 10 * UM_PER_CENTIMETER,
    doorWidthUm: 60 * UM_PER_CENTIMETER,
    doorHeightUm: 200 * UM_PER_CENTIMETER,
  },
};

/** Keeps the first failed check of each field. */
export function listFieldErrors<Input>(results: CheckResult<Input>[]): FieldError<Input>[] {
  const errors: FieldError<Input>[] = [];
  for (const [field, message] of results) {
    if (message && errors.every((error) => error.field !== field)) errors.push({ field, message });
  }
  return errors;
}

/** Rounds down to a whole inch or centimeter, so that a displayed maximum is itself valid. */
export function formatLimit(limitUm: number, { unitSystem, locale }: ValidationContext): string {
  const { minorUnitUm } = UNIT_SYSTEMS[unitSystem];
  return formatLength(Math.floor(limitUm / minorUnitUm) * minorUnitUm, unitSystem, locale);
}

export function checkSize(
  sizeName: string,
  sizeUm: number,
  context: ValidationContext,
  maxSizeUm = MAX_PANEL_SIDE_UM,
): string | null {
  const { sideUm } = MINIMUM_SIZES[context.unitSystem];
  if (sizeUm > maxSizeUm) return `Enter a ${sizeName} up to ${formatLimit(maxSizeUm, context)}.`;
  if (sizeUm >= sideUm) return null;
  return `Enter a ${sizeName} of at least ${formatLimit(sideUm, context)}.`;
}

export function checkBayCount(bayCount: number): string | null {
  return Number.isInteger(bayCount) && bayCount >= 1
    ? null
    : 'Enter a whole number of bays, 1 or more.';
}

export function checkChairRail(
  chairRailUm: number | null,
  wallHeightUm: number,
  context: ValidationContext,
): string | null {
  if (chairRailUm === null) return null;
  const { sideUm } = MINIMUM_SIZES[context.unitSystem];
  if (wallHeightUm - chairRailUm < sideUm) {
    return `The chair rail must be at least ${formatLimit(sideUm, context)} below the top of the wall.`;
  }
  return checkSize('chair rail height', chairRailUm, context);
}

export function checkDoorHeight(wallHeightUm: number, context: ValidationContext): string | null {
  const { doorHeightUm } = MINIMUM_SIZES[context.unitSystem];
  if (wallHeightUm >= doorHeightUm) return null;
  return `A door needs a wall at least ${formatLimit(doorHeightUm, context)} high.`;
}

export function checkDoorWidth(bayWidthUm: number, context: ValidationContext): string | null {
  const { doorWidthUm } = MINIMUM_SIZES[context.unitSystem];
  if (bayWidthUm >= doorWidthUm) return null;
  return `A door needs a bay at least ${formatLimit(doorWidthUm, context)} wide.`;
}

export function checkPanelCount(addedCount: number, context: ValidationContext): string | null {
  return context.existingPanelCount + addedCount > MAX_PANEL_COUNT ? PANEL_LIMIT_MESSAGE : null;
}
