import { MAX_PANEL_SIDE_UM } from '../model/limits';
import { countTemplatePanels } from './countTemplatePanels';
import { listTemplateWalls } from './listTemplateWalls';
import {
  checkBayCount,
  checkChairRail,
  checkDoorHeight,
  checkDoorWidth,
  checkPanelCount,
  checkSize,
  formatLimit,
  listFieldErrors,
  MINIMUM_SIZES,
  type CheckResult,
  type FieldError,
  type ValidationContext,
} from './sizeChecks';
import {
  hasDepth,
  hasRise,
  MAX_DOOR_COUNT,
  MAX_WALL_COUNT,
  MIN_MANSARD_BAY_COUNTS,
  type TemplateInput,
} from './TemplateInput';

type Results = CheckResult<TemplateInput>[];

const AXES = [
  { name: 'length', sizeField: 'lengthUm', countField: 'lengthBayCount' },
  { name: 'depth', sizeField: 'depthUm', countField: 'depthBayCount' },
] as const;

type Axis = (typeof AXES)[number];

function listAxes(input: TemplateInput): readonly Axis[] {
  return hasDepth(input) ? AXES : AXES.slice(0, 1);
}

function checkCount(noun: string, count: number, minimum: number, maximum: number): string | null {
  const isValid = Number.isInteger(count) && count >= minimum && count <= maximum;
  return isValid ? null : `Choose ${minimum} to ${maximum} ${noun}.`;
}

function checkMansardBays(input: TemplateInput, axis: Axis): string | null {
  const minimumCount = MIN_MANSARD_BAY_COUNTS[axis.countField];
  if (input.kind !== 'mansard' || input[axis.countField] >= minimumCount) return null;
  return `A mansard needs at least ${minimumCount} bays along its ${axis.name}.`;
}

function checkBayWidth(bayWidthUm: number, context: ValidationContext): string | null {
  const { sideUm } = MINIMUM_SIZES[context.unitSystem];
  if (bayWidthUm < sideUm) {
    return `Each bay must be at least ${formatLimit(sideUm, context)} wide. Use fewer bays.`;
  }
  if (bayWidthUm <= MAX_PANEL_SIDE_UM) return null;
  return `Each bay can be up to ${formatLimit(MAX_PANEL_SIDE_UM, context)} wide. Use more bays.`;
}

function checkDoorBays(input: TemplateInput, context: ValidationContext): string | null {
  const doorWalls = listTemplateWalls(input).filter((wall) => wall.doorCount > 0);
  if (doorWalls.reduce((sum, wall) => sum + wall.doorCount, 0) < input.doorCount) {
    return 'Each door needs its own bay. Use more bays or fewer doors.';
  }
  return checkDoorWidth(Math.min(...doorWalls.map((wall) => wall.bayWidthUm)), context);
}

/** A shed or gable roof slopes up to 1:1, and a mansard's risers up to 2:1. */
function measureSlope(input: TemplateInput): { maxRiseUm: number; longestSideUm: number } {
  const { kind, lengthUm, depthUm, riseUm } = input;
  const lengthBayUm = lengthUm / input.lengthBayCount;
  const depthBayUm = depthUm / input.depthBayCount;
  if (kind === 'mansard') {
    return {
      maxRiseUm: 2 * Math.min(lengthBayUm, depthBayUm),
      longestSideUm: Math.hypot(Math.max(lengthBayUm, depthBayUm), riseUm),
    };
  }
  const runUm = kind === 'gable' ? lengthUm / 2 : depthUm;
  const rowRunUm = kind === 'gable' ? Math.min(lengthBayUm, runUm) : depthBayUm;
  return { maxRiseUm: runUm, longestSideUm: (Math.hypot(runUm, riseUm) * rowRunUm) / runUm };
}

function checkSlope(input: TemplateInput, context: ValidationContext): string | null {
  const { maxRiseUm, longestSideUm } = measureSlope(input);
  if (input.riseUm > maxRiseUm) {
    return `That roof is too steep. Enter a rise up to ${formatLimit(maxRiseUm, context)}.`;
  }
  if (longestSideUm <= MAX_PANEL_SIDE_UM) return null;
  return `A roof panel can be up to ${formatLimit(MAX_PANEL_SIDE_UM, context)} long. Use more bays or a lower rise.`;
}

function checkFields(input: TemplateInput, context: ValidationContext): Results {
  const { kind, wallCount, wallHeightUm, doorCount } = input;
  return [
    ['wallCount', kind === 'lanai' ? checkCount('walls', wallCount, 1, MAX_WALL_COUNT) : null],
    ...listAxes(input).flatMap((axis): Results => [
      [axis.sizeField, checkSize(axis.name, input[axis.sizeField], context, Infinity)],
      [axis.countField, checkBayCount(input[axis.countField]) ?? checkMansardBays(input, axis)],
    ]),
    ['wallHeightUm', checkSize('wall height', wallHeightUm, context)],
    ['riseUm', hasRise(input) ? checkSize('rise', input.riseUm, context) : null],
    ['doorCount', checkCount('doors', doorCount, 0, MAX_DOOR_COUNT)],
  ];
}

function checkBays(input: TemplateInput, context: ValidationContext): Results {
  return [
    ['lengthBayCount', checkPanelCount(countTemplatePanels(input), context)],
    ...listAxes(input).map(({ sizeField, countField }): CheckResult<TemplateInput> => [
      countField,
      checkBayWidth(input[sizeField] / input[countField], context),
    ]),
  ];
}

function checkProportions(input: TemplateInput, context: ValidationContext): Results {
  return [
    ['wallHeightUm', input.doorCount > 0 ? checkDoorHeight(input.wallHeightUm, context) : null],
    ['riseUm', hasRise(input) ? checkSlope(input, context) : null],
    ['chairRailUm', checkChairRail(input.chairRailUm, input.wallHeightUm, context)],
    ['doorCount', checkDoorBays(input, context)],
  ];
}

/** At most one error for each field. Each stage relies on the values that the previous accepted. */
export function validateTemplate(
  input: TemplateInput,
  context: ValidationContext,
): FieldError<TemplateInput>[] {
  for (const checkStage of [checkFields, checkBays, checkProportions]) {
    const errors = listFieldErrors<TemplateInput>(checkStage(input, context));
    if (errors.length > 0) return errors;
  }
  return [];
}
