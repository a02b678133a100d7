import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { savePanel } from '../../../state/actions/panels/savePanel';
import { useAction } from '../../../state/hooks/useAction';
import { usePhotoImport } from '../../../state/hooks/usePhotoImport';
import { useClock, useLocale } from '../../../state/hooks/useServices';
import { formatList, joinDetails } from '../../../utils/format/formatList';
import type { Job } from '../../../utils/model/job';
import type { Panel } from '../../../utils/model/panel';
import type { Photo } from '../../../utils/model/photo';
import { createLabelGenerator } from '../../../utils/panels/createLabelGenerator';
import {
  createPanelDraft,
  createPanelDraftSchema,
  type PanelEntry,
} from '../../../utils/panels/panelDraft';
import {
  createDuplicateEntry,
  createFollowingEntry,
  createStoredEntry,
} from '../../../utils/panels/panelEntries';
import { FIRST_SECTION_NAME } from '../../../utils/sections/sectionNames';
import { FormScreen } from '../../forms/FormScreen';
import { useDraftForm } from '../../forms/useDraftForm';
import { Button } from '../../ui/Button';
import { FillRow } from '../../ui/FillRow';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { PanelFields } from './PanelFields';
import { PanelStepper } from './PanelStepper';
import { useDeletePanels } from './useDeletePanels';

const DOUBLE_TAP_INTERVAL_MS = 400;

type Props = {
  job: Job;
  projectPhotos: Photo[];
  entry: PanelEntry;
  /** The panels that were saved just before this form opened. */
  savedPanels: Panel[];
  onOpenEntry: (entry: PanelEntry, savedPanels: Panel[]) => void;
  onClose: () => void;
};

export function PanelForm({
  job,
  projectPhotos,
  entry,
  savedPanels,
  onOpenEntry,
  onClose,
}: Props): ReactElement {
  const projectId = job.project.id;
  const { panelId } = entry;
  const locale = useLocale();
  const clock = useClock();
  const [openedAt] = useState(() => clock.getCurrentTime());
  const runSavePanel = useAction(savePanel);
  const confirmAndDelete = useDeletePanels(projectId);
  const form = useDraftForm(
    createPanelDraftSchema(entry, job, locale),
    createPanelDraft(entry, job, locale),
  );
  const { getValues, setValue, formState } = form.methods;
  const { isDirty } = formState;
  const photoImport = usePhotoImport((photo) =>
    setValue('photos', [...getValues('photos'), photo], { shouldDirty: true }),
  );

  const section = job.sections.find(({ id }) => id === entry.sectionId);
  const generatedLabel = createLabelGenerator(
    section ?? { id: '', name: FIRST_SECTION_NAME },
    job.panels,
  )();
  const savedMessage =
    savedPanels.length > 0
      ? `Saved ${formatList(savedPanels.map(({ label }) => label))}`
      : undefined;
  useAnnouncement(savedMessage);

  async function submitPanel(
    onSaved: (editedEntry: PanelEntry, panels: Panel[]) => Promise<void> | void,
  ): Promise<void> {
    await photoImport.waitForImports();
    await form.submitDraft(async (editedEntry) => {
      const hasChanges = panelId === null || isDirty || photoImport.pendingCount > 0;
      await onSaved(editedEntry, hasChanges ? await runSavePanel(projectId, editedEntry) : []);
    });
  }

  /** The second tap of a double tap reaches the form that the first one opened. */
  function isRepeatedTap(): boolean {
    const elapsedMs = clock.getCurrentTime().getTime() - openedAt.getTime();
    return savedPanels.length > 0 && !isDirty && elapsedMs < DOUBLE_TAP_INTERVAL_MS;
  }

  function openFollowingEntry(editedEntry: PanelEntry, panels: Panel[]): void {
    onOpenEntry(createFollowingEntry(job, editedEntry, panels), panels);
  }

  async function openDuplicate(editedEntry: PanelEntry): Promise<void> {
    const copies = await runSavePanel(projectId, createDuplicateEntry(editedEntry));
    onOpenEntry(createStoredEntry(copies[0], []), copies);
  }

  async function deletePanel(id: string): Promise<void> {
    if (await confirmAndDelete([{ id, label: entry.label }])) form.discardDraft(onClose);
  }

  const footer = (
    <FillRow>
      <Button
        label="Save and add next"
        variant="tonal"
        onPress={() => !isRepeatedTap() && submitPanel(openFollowingEntry)}
      />
      <Button label="Save" onPress={() => submitPanel(onClose)} />
    </FillRow>
  );
  return (
    <FormScreen form={form} footer={footer}>
      <ScreenHeader
        title={panelId ? `Panel ${entry.label}` : `New panel ${generatedLabel}`}
        subtitle={joinDetails([savedMessage, section?.name])}
        action={
          panelId
            ? { icon: Trash2, label: 'Delete panel', onPress: () => deletePanel(panelId) }
            : undefined
        }
      />
      {panelId && (
        <PanelStepper
          panels={job.panels}
          panelId={panelId}
          onOpen={(panel) =>
            submitPanel((_, panels) => onOpenEntry(createStoredEntry(panel, projectPhotos), panels))
          }
          onDuplicate={() => !isRepeatedTap() && submitPanel(openDuplicate)}
        />
      )}
      <PanelFields
        job={job}
        entry={entry}
        generatedLabel={generatedLabel}
        photoImport={photoImport}
      />
    </FormScreen>
  );
}
