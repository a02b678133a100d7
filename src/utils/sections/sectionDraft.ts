import { z } from 'zod';
import { formatDecimalInput } from '../format/formatDecimal';
import { createDecimalInput } from '../input/decimalInput';
import { createFieldParser } from '../input/rejectInput';
import { createRequiredTextInput } from '../input/textInput';
import type { Locale } from '../model/locale';
import { PLAIN_WALL_PLACEMENT, type Section } from '../model/section';

export type SectionDetails = Omit<Section, 'id' | 'projectId' | 'sortOrder'>;

/** An angle is a sign and a magnitude, because a phone's decimal pad has no minus key. */
export type SectionDraft = Pick<Section, 'name' | 'kind' | 'parentSectionId'> & {
  /** Null is automatic, and 0 is straight. */
  turnSign: number | null;
  turnAngle: string;
  pitchSign: number;
  pitchAngle: string;
};

export const sectionNameInput = createRequiredTextInput('Enter a name.');

export function createSectionDraft(section: SectionDetails, locale: Locale): SectionDraft {
  const { name, kind, parentSectionId, turnDegrees, pitchDegrees } = section;
  return {
    name,
    kind,
    parentSectionId,
    turnSign: turnDegrees === null ? null : Math.sign(turnDegrees),
    turnAngle: formatDecimalInput(String(Math.abs(turnDegrees || 90)), locale),
    pitchSign: pitchDegrees < 0 ? -1 : 1,
    pitchAngle: formatDecimalInput(String(Math.round(Math.abs(pitchDegrees) * 10) / 10), locale),
  };
}

export function createSectionDraftSchema(
  section: SectionDetails,
  locale: Locale,
): z.ZodType<SectionDetails, SectionDraft> {
  function createAngleInput(maximum: number): z.ZodType<number, string> {
    return createDecimalInput({ maximum, fractionDigits: 2 }, locale).transform(Number);
  }

  return z.custom<SectionDraft>().transform((draft, context) => {
    const parseField = createFieldParser(draft, context);
    const name = parseField('name', sectionNameInput);
    if (draft.kind === 'wall') {
      const turnDegrees =
        draft.turnSign && draft.turnSign * parseField('turnAngle', createAngleInput(180));
      return { ...PLAIN_WALL_PLACEMENT, name, turnDegrees };
    }
    // A template's pitch has more decimals than the field shows.
    const isPitchEdited = draft.pitchAngle !== createSectionDraft(section, locale).pitchAngle;
    const pitchAngle = isPitchEdited
      ? parseField('pitchAngle', createAngleInput(90))
      : Math.abs(section.pitchDegrees);
    const { kind, parentSectionId } = draft;
    return {
      name,
      kind,
      parentSectionId,
      turnDegrees: null,
      pitchDegrees: draft.pitchSign * pitchAngle,
    };
  });
}
