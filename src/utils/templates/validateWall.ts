import { countWallPanels, createWallSpecification } from './buildWallPanels';
import {
  checkBayCount,
  checkChairRail,
  checkDoorHeight,
  checkDoorWidth,
  checkPanelCount,
  checkSize,
  type FieldError,
  listFieldErrors,
  type ValidationContext,
} from './sizeChecks';
import type { WallInput } from './TemplateInput';

/** At most one error for each field. */
export function validateWall(
  input: WallInput,
  context: ValidationContext,
): FieldError<WallInput>[] {
  const { bayCount, bayWidthUm, heightUm, chairRailUm, hasDoor } = input;
  return listFieldErrors<WallInput>([
    ['bayCount', checkBayCount(bayCount)],
    ['bayCount', checkPanelCount(countWallPanels(createWallSpecification(input)), context)],
    ['bayWidthUm', checkSize('bay width', bayWidthUm, context)],
    ['bayWidthUm', hasDoor ? checkDoorWidth(bayWidthUm, context) : null],
    ['heightUm', checkSize('height', heightUm, context)],
    ['heightUm', hasDoor ? checkDoorHeight(heightUm, context) : null],
    ['chairRailUm', checkChairRail(chairRailUm, heightUm, context)],
  ]);
}
