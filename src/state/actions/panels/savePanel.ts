import { getNextSortOrder } from '../../../utils/collections/getNextSortOrder';
import type { Panel } from '../../../utils/model/panel';
import { PLAIN_WALL_PLACEMENT, type Section } from '../../../utils/model/section';
import { assertPanelCapacity } from '../../../utils/panels/assertPanelCapacity';
import { createLabelGenerator } from '../../../utils/panels/createLabelGenerator';
import { listUnstackedPanels } from '../../../utils/panels/listUnstackedPanels';
import type { PanelEntry } from '../../../utils/panels/panelDraft';
import type { PhotoDraft } from '../../../utils/photos/photoDraft';
import { FIRST_SECTION_NAME } from '../../../utils/sections/sectionNames';
import { listProjectPanels } from '../../database/repositories/jobRepository';
import { countPanelPhotos, replacePanelPhotos } from '../../database/repositories/photoRepository';
import { appendSection } from '../../database/repositories/sectionRepository';
import { getRow, upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import { changeStoredFiles, storeFile } from '../../files/storedFiles';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

type SavedPanels = [Panel, ...Panel[]];

function buildPanels(
  entry: PanelEntry,
  section: Section,
  projectPanels: Panel[],
  createId: () => string,
): SavedPanels {
  const sectionPanels = projectPanels.filter((panel) => panel.sectionId === section.id);
  const storedPanel = sectionPanels.find((panel) => panel.id === entry.panelId);
  const createLabel = createLabelGenerator(section, projectPanels);
  const firstPanel = {
    ...entry.attributes,
    id: entry.panelId ?? createId(),
    sectionId: section.id,
    label: entry.label || createLabel(),
    sortOrder: storedPanel?.sortOrder ?? getNextSortOrder(sectionPanels),
  };
  const copies = Array.from({ length: entry.count - 1 }, (_, index) => ({
    ...firstPanel,
    id: createId(),
    label: createLabel(),
    sortOrder: firstPanel.sortOrder + index + 1,
  }));
  return [firstPanel, ...copies];
}

function commitEntry(
  dependencies: Dependencies,
  projectId: string,
  entry: PanelEntry,
): Promise<SavedPanels> {
  const { createId } = dependencies;
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    const storedPanel =
      entry.panelId === null ? null : await getRow(executor, tables.panels, entry.panelId);
    // A panel that keeps its section and has a label is saved without reading the others.
    const isInPlace = storedPanel?.sectionId === entry.sectionId && entry.label !== '';
    const projectPanels = isInPlace ? [storedPanel] : await listProjectPanels(executor, projectId);
    if (entry.panelId === null) assertPanelCapacity(projectPanels.length + entry.count);

    const section = entry.sectionId
      ? await getRow(executor, tables.sections, entry.sectionId)
      : await appendSection(executor, {
          ...PLAIN_WALL_PLACEMENT,
          id: createId(),
          projectId,
          name: FIRST_SECTION_NAME,
        });
    const movedPanel = projectPanels.find(
      ({ id, sectionId }) => id === entry.panelId && sectionId !== section.id,
    );
    if (movedPanel)
      await upsertRows(
        executor,
        tables.panels,
        listUnstackedPanels(projectPanels, [movedPanel.id]),
      );

    const panels = buildPanels(entry, section, projectPanels, createId);
    await upsertRows(executor, tables.panels, panels);
    await replacePanelPhotos(executor, panels[0].id, entry.photos);
    return panels;
  });
}

async function storePhoto(dependencies: Dependencies, photo: PhotoDraft): Promise<PhotoDraft> {
  if (photo.isStored) return photo;
  return {
    ...photo,
    isStored: true,
    filePath: await storeFile(dependencies, photo.filePath, 'photos', 'jpg'),
    thumbnailPath: await storeFile(dependencies, photo.thumbnailPath, 'photos', 'jpg'),
  };
}

async function hasFileChanges(
  { database }: Dependencies,
  { panelId, photos }: PanelEntry,
): Promise<boolean> {
  if (photos.some((photo) => !photo.isStored)) return true;
  return (
    photos.length < (await database.runRead((executor) => countPanelPhotos(executor, panelId)))
  );
}

/** Writes the panel, its identical copies and its photos in one transaction. */
export async function savePanel(
  dependencies: Dependencies,
  projectId: string,
  entry: PanelEntry,
): Promise<SavedPanels> {
  // The file cleanup lists every stored file, which most saves do not need.
  if (!(await hasFileChanges(dependencies, entry)))
    return commitEntry(dependencies, projectId, entry);

  return changeStoredFiles(dependencies, async () => {
    const photos: PhotoDraft[] = [];
    for (const photo of entry.photos) photos.push(await storePhoto(dependencies, photo));
    return commitEntry(dependencies, projectId, { ...entry, photos });
  });
}
