import { z } from 'zod';
import { formatDecimalInput } from '../format/formatDecimal';
import { createCountInput, createOptionalDecimalInput, RATE_RANGE } from '../input/decimalInput';
import { createFieldParser, rejectInput } from '../input/rejectInput';
import { longTextInput, shortTextInput } from '../input/textInput';
import type { Job } from '../model/job';
import { MAX_PANEL_COUNT } from '../model/limits';
import type { Locale } from '../model/locale';
import type { PanelAttributes, PanelGeometry } from '../model/panel';
import type { PhotoDraft } from '../photos/photoDraft';
import {
  createGeometryDraft,
  type GeometryDraft,
  getSizeKey,
  parseGeometryDraft,
} from './geometryDraft';

/** What the panel editor starts from, and what it saves. */
export type PanelEntry = {
  /** Null for a new panel. */
  panelId: string | null;
  /** Null when the project has no section yet. */
  sectionId: string | null;
  /** The empty string asks for a generated label. */
  label: string;
  /** The number of identical new panels. The photos belong to the first. */
  count: number;
  attributes: PanelAttributes;
  photos: PhotoDraft[];
};

export type PanelDraft = GeometryDraft &
  Omit<PanelAttributes, keyof PanelGeometry | 'laborOverride'> &
  Pick<PanelEntry, 'sectionId' | 'label' | 'photos'> & { laborOverride: string; count: string };

export function createPanelDraft(entry: PanelEntry, { project }: Job, locale: Locale): PanelDraft {
  const { attributes, sectionId, label, photos } = entry;
  return {
    ...attributes,
    ...createGeometryDraft({ initialGeometry: attributes, unitSystem: project.units, locale }),
    sectionId,
    label,
    photos,
    laborOverride: formatDecimalInput(attributes.laborOverride, locale),
    count: String(entry.count),
  };
}

function createLabelInput({ panels }: Job, entry: PanelEntry): z.ZodString {
  return shortTextInput.refine(
    (label) =>
      label === entry.label ||
      !panels.some(
        (panel) => panel.id !== entry.panelId && panel.label.toUpperCase() === label.toUpperCase(),
      ),
    'Another panel in this project has that label.',
  );
}

export function createPanelDraftSchema(
  entry: PanelEntry,
  job: Job,
  locale: Locale,
): z.ZodType<PanelEntry, PanelDraft> {
  const geometryContext = {
    initialGeometry: entry.attributes,
    unitSystem: job.project.units,
    locale,
  };
  return z.custom<PanelDraft>().transform((draft, context) => {
    const parseField = createFieldParser(draft, context);
    const geometry = parseGeometryDraft(draft, geometryContext, context);
    const label = parseField('label', createLabelInput(job, entry));
    const count = parseField('count', createCountInput(1, MAX_PANEL_COUNT, locale));
    if (count > 1 && label !== '') {
      rejectInput(context, 'Clear the label to add several panels. Each gets its own.', 'label');
    }
    const isResized = getSizeKey(geometry) !== getSizeKey(entry.attributes);
    const attributes: PanelAttributes = {
      ...geometry,
      dimensionSource: isResized ? 'measured' : draft.dimensionSource,
      panelType: draft.panelType,
      isStacked: draft.isStacked,
      damage: draft.damage,
      action: draft.action,
      meshMaterialId: draft.meshMaterialId,
      splineMaterialId: draft.splineMaterialId,
      laborOverride: parseField('laborOverride', createOptionalDecimalInput(RATE_RANGE, locale)),
      notes: parseField('notes', longTextInput),
    };
    return {
      panelId: entry.panelId,
      sectionId: draft.sectionId,
      label,
      count,
      attributes,
      photos: draft.photos,
    };
  });
}
