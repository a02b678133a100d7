import { getDefaultMaterialIds } from '../materials/selectMaterials';
import type { Job } from '../model/job';
import { DEFAULT_PANEL_ATTRIBUTES, type Panel } from '../model/panel';
import type { Photo } from '../model/photo';
import { createPhotoDraft } from '../photos/photoDraft';
import type { PanelEntry } from './panelDraft';

const NEW_ENTRY = { panelId: null, label: '', count: 1, photos: [] };

export function createStoredEntry(panel: Panel, projectPhotos: Photo[]): PanelEntry {
  const { id, sectionId, label, sortOrder, ...attributes } = panel;
  const photos = projectPhotos.filter((photo) => photo.panelId === id).map(createPhotoDraft);
  return { panelId: id, sectionId, label, count: 1, attributes, photos };
}

/** A panel without a size in `sectionId`, or else in the last section. */
export function createBlankEntry(job: Job, sectionId: string | undefined): PanelEntry {
  const section = job.sections.find(({ id }) => id === sectionId) ?? job.sections.at(-1);
  const previousPanel =
    job.panels.findLast((panel) => panel.sectionId === section?.id) ?? job.panels.at(-1);
  return {
    ...NEW_ENTRY,
    sectionId: section?.id ?? null,
    attributes: {
      ...DEFAULT_PANEL_ATTRIBUTES,
      ...getDefaultMaterialIds(job, previousPanel),
      panelType: section?.kind ?? 'wall',
    },
  };
}

/** A new panel with the shape, size, damage and materials of `entry`. */
export function createFollowingEntry(
  job: Job,
  { sectionId, attributes }: PanelEntry,
  savedPanels: Panel[],
): PanelEntry {
  return {
    ...NEW_ENTRY,
    // Saving a project's first panel creates its section.
    sectionId: savedPanels[0]?.sectionId ?? sectionId,
    attributes: {
      ...attributes,
      ...getDefaultMaterialIds(job, attributes),
      isStacked: false,
      perimeterUm: null,
      laborOverride: null,
      notes: '',
    },
  };
}

/** A copy of `entry` in a bay of its own, without the photos. */
export function createDuplicateEntry({ sectionId, attributes }: PanelEntry): PanelEntry {
  return { ...NEW_ENTRY, sectionId, attributes: { ...attributes, isStacked: false } };
}
