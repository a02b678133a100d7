import { z } from 'zod';
import { createAreaInput, formatAreaInput } from '../input/areaInput';
import { createLengthInput, createOptionalLengthInput } from '../input/lengthInput';
import { createFieldParser } from '../input/rejectInput';
import type { UnitSystem } from '../model/fields';
import { MAX_PERIMETER_UM } from '../model/limits';
import type { Locale } from '../model/locale';
import type { PanelGeometry } from '../model/panel';
import { formatLengthInput } from '../units/formatLength';
import type { LengthInput } from '../units/parseLength';
import { listPanelSides, type SideName } from './panelSides';

export type GeometryDraft = Pick<PanelGeometry, 'shape' | 'alignment' | 'isRotated'> &
  Record<SideName | 'perimeterUm', LengthInput> & { customAreaUm2: string };

/** `initialGeometry` supplies the exact value of each dimension that the user does not edit. */
export type GeometryContext = {
  initialGeometry: PanelGeometry;
  unitSystem: UnitSystem;
  locale: Locale;
};

export function createGeometryDraft({
  initialGeometry,
  unitSystem,
  locale,
}: GeometryContext): GeometryDraft {
  const { shape, alignment, isRotated } = initialGeometry;
  return {
    shape,
    alignment,
    isRotated,
    widthUm: formatLengthInput(initialGeometry.widthUm, unitSystem, locale),
    topWidthUm: formatLengthInput(initialGeometry.topWidthUm, unitSystem, locale),
    heightUm: formatLengthInput(initialGeometry.heightUm, unitSystem, locale),
    perimeterUm: formatLengthInput(initialGeometry.perimeterUm, unitSystem, locale),
    customAreaUm2: formatAreaInput(initialGeometry.customAreaUm2, unitSystem, locale),
  };
}

/** Fields that the draft's shape does not use are ignored and stored as null. */
export function parseGeometryDraft(
  draft: GeometryDraft,
  { initialGeometry, unitSystem, locale }: GeometryContext,
  context: z.RefinementCtx,
): PanelGeometry {
  const { shape } = draft;
  const parseField = createFieldParser(draft, context);
  const geometry: PanelGeometry = {
    shape,
    alignment: shape === 'tri' || shape === 'trap' ? draft.alignment : null,
    isRotated: shape === 'trap' && draft.isRotated,
    widthUm: null,
    topWidthUm: null,
    heightUm: null,
    perimeterUm: null,
    customAreaUm2: null,
  };
  for (const { name, label } of listPanelSides(draft)) {
    const noun = shape === 'trap' ? 'a length' : `a ${label.toLowerCase()}`;
    geometry[name] = parseField(
      name,
      createLengthInput({ noun, unitSystem, locale, storedUm: initialGeometry[name] }),
    );
  }
  if (shape === 'custom') {
    const areaInput = createAreaInput(initialGeometry.customAreaUm2, unitSystem, locale);
    geometry.customAreaUm2 = parseField('customAreaUm2', areaInput);
  }
  if (shape !== 'rect') {
    const perimeterInput = createOptionalLengthInput({
      noun: 'a perimeter',
      unitSystem,
      locale,
      maximumUm: MAX_PERIMETER_UM,
      storedUm: initialGeometry.perimeterUm,
    });
    geometry.perimeterUm = parseField('perimeterUm', perimeterInput);
  }
  return geometry;
}

/** Null while the draft is incomplete or invalid. */
export function getDraftGeometry(
  draft: GeometryDraft,
  geometryContext: GeometryContext,
): PanelGeometry | null {
  const schema = z
    .custom<GeometryDraft>()
    .transform((value, context) => parseGeometryDraft(value, geometryContext, context));
  return schema.safeParse(draft).data ?? null;
}

/** Equal for two panels of the same shape and dimensions. */
export function getSizeKey({
  shape,
  widthUm,
  topWidthUm,
  heightUm,
  customAreaUm2,
}: PanelGeometry): string {
  return [shape, widthUm, topWidthUm, heightUm, customAreaUm2].join();
}
