import { z } from 'zod';
import { createCountInput } from '../input/decimalInput';
import {
  createLengthInput,
  createOptionalLengthInput,
  EMPTY_LENGTH_INPUT,
} from '../input/lengthInput';
import { createFieldParser, rejectInput } from '../input/rejectInput';
import { MAX_PANEL_COUNT, MAX_PERIMETER_UM } from '../model/limits';
import type { EnclosureType } from '../model/project';
import { formatLengthInput } from '../units/formatLength';
import type { LengthInput } from '../units/parseLength';
import type { ValidationContext } from './sizeChecks';
import { getTemplateDefaults } from './templateDefaults';
import { hasDepth, hasRise, type TemplateInput } from './TemplateInput';
import { validateTemplate } from './validateTemplate';

export type TemplateDraft = Pick<TemplateInput, 'kind' | 'doorCount' | 'wallCount'> &
  Record<'lengthUm' | 'depthUm' | 'wallHeightUm' | 'riseUm' | 'chairRailUm', LengthInput> &
  Record<'lengthBayCount' | 'depthBayCount', string> & { hasChairRail: boolean };

export function createTemplateDraft(
  enclosureType: EnclosureType,
  { unitSystem, locale }: ValidationContext,
): TemplateDraft {
  const kind = enclosureType === 'poolCage' ? 'mansard' : 'lanai';
  const defaults = getTemplateDefaults(kind, unitSystem);
  return {
    ...defaults,
    kind,
    lengthUm: EMPTY_LENGTH_INPUT,
    depthUm: EMPTY_LENGTH_INPUT,
    wallHeightUm: formatLengthInput(defaults.wallHeightUm, unitSystem, locale),
    riseUm: formatLengthInput(defaults.riseUm, unitSystem, locale),
    hasChairRail: true,
    chairRailUm: formatLengthInput(defaults.chairRailUm, unitSystem, locale),
    lengthBayCount: '1',
    depthBayCount: '1',
  };
}

export function createTemplateDraftSchema(
  validationContext: ValidationContext,
): z.ZodType<TemplateInput, TemplateDraft> {
  const { unitSystem, locale } = validationContext;
  const spanInput = createLengthInput({
    noun: 'a length',
    unitSystem,
    locale,
    maximumUm: MAX_PERIMETER_UM,
  });
  const heightRule = { noun: 'a height', unitSystem, locale };
  const bayCountInput = createCountInput(1, MAX_PANEL_COUNT, locale);

  return z
    .custom<TemplateDraft>()
    .transform((draft, context): TemplateInput => {
      const parseField = createFieldParser(draft, context);
      return {
        kind: draft.kind,
        doorCount: draft.doorCount,
        wallCount: draft.wallCount,
        lengthUm: parseField('lengthUm', spanInput),
        depthUm: hasDepth(draft) ? parseField('depthUm', spanInput) : 0,
        wallHeightUm: parseField('wallHeightUm', createLengthInput(heightRule)),
        riseUm: hasRise(draft) ? parseField('riseUm', createLengthInput(heightRule)) : 0,
        lengthBayCount: parseField('lengthBayCount', bayCountInput),
        depthBayCount: hasDepth(draft) ? parseField('depthBayCount', bayCountInput) : 1,
        chairRailUm: draft.hasChairRail
          ? parseField('chairRailUm', createOptionalLengthInput(heightRule))
          : null,
      };
    })
    .transform((input, context) => {
      for (const { field, message } of validateTemplate(input, validationContext))
        rejectInput(context, message, field);
      return input;
    });
}
