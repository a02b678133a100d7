import { z } from 'zod';
import { createCountInput } from '../input/decimalInput';
import {
  createLengthInput,
  createOptionalLengthInput,
  EMPTY_LENGTH_INPUT,
} from '../input/lengthInput';
import { createFieldParser, rejectInput } from '../input/rejectInput';
import { MAX_PANEL_COUNT } from '../model/limits';
import { PLAIN_WALL_PLACEMENT, type Section } from '../model/section';
import { sectionNameInput } from '../sections/sectionDraft';
import { formatLengthInput } from '../units/formatLength';
import type { LengthInput } from '../units/parseLength';
import { buildWallPanels } from './buildWallPanels';
import type { SectionPlan } from './SectionPlan';
import type { ValidationContext } from './sizeChecks';
import { DEFAULT_TEMPLATE_SIZES } from './templateDefaults';
import { validateWall } from './validateWall';

export type WallDraft = Record<'name' | 'bayCount', string> &
  Record<'bayWidthUm' | 'heightUm' | 'chairRailUm', LengthInput> &
  Record<'hasChairRail' | 'hasDoor', boolean>;

export function createWallDraft(
  sections: Section[],
  { unitSystem, locale }: ValidationContext,
): WallDraft {
  return {
    name: `Wall ${sections.filter(({ kind }) => kind === 'wall').length + 1}`,
    bayCount: '4',
    bayWidthUm: EMPTY_LENGTH_INPUT,
    heightUm: EMPTY_LENGTH_INPUT,
    hasChairRail: false,
    chairRailUm: formatLengthInput(
      DEFAULT_TEMPLATE_SIZES[unitSystem].chairRailUm,
      unitSystem,
      locale,
    ),
    hasDoor: false,
  };
}

export function createWallDraftSchema(
  validationContext: ValidationContext,
): z.ZodType<SectionPlan[], WallDraft> {
  const { unitSystem, locale } = validationContext;
  const heightRule = { noun: 'a height', unitSystem, locale };
  return z
    .custom<WallDraft>()
    .transform((draft, context) => {
      const parseField = createFieldParser(draft, context);
      return {
        name: parseField('name', sectionNameInput),
        bayCount: parseField('bayCount', createCountInput(1, MAX_PANEL_COUNT, locale)),
        bayWidthUm: parseField(
          'bayWidthUm',
          createLengthInput({ noun: 'a width', unitSystem, locale }),
        ),
        heightUm: parseField('heightUm', createLengthInput(heightRule)),
        chairRailUm: draft.hasChairRail
          ? parseField('chairRailUm', createOptionalLengthInput(heightRule))
          : null,
        hasDoor: draft.hasDoor,
      };
    })
    .transform((wall, context) => {
      for (const { field, message } of validateWall(wall, validationContext))
        rejectInput(context, message, field);
      return wall;
    })
    .transform((wall) => [
      {
        ...PLAIN_WALL_PLACEMENT,
        name: wall.name,
        parentIndex: null,
        panels: buildWallPanels(wall),
      },
    ]);
}
