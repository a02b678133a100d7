import { type ReactElement, useState } from 'react';
import { useJobWithPhotos } from '../../../state/hooks/useJobWithPhotos';
import type { Job } from '../../../utils/model/job';
import type { Panel } from '../../../utils/model/panel';
import type { Photo } from '../../../utils/model/photo';
import type { PanelEntry } from '../../../utils/panels/panelDraft';
import { createBlankEntry, createStoredEntry } from '../../../utils/panels/panelEntries';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { PanelForm } from './PanelForm';

type Props = ScreenProps<'PanelEditor'> & { job: Job; photos: Photo[] };

/** The editor moves from panel to panel without navigating. A new `formKey` resets the form. */
type EditorState = { formKey: number; entry: PanelEntry; savedPanels: Panel[] };

function PanelEditor({ job, photos, route, navigation }: Props): ReactElement {
  const [state, setState] = useState<EditorState>(() => {
    const panel = job.panels.find(({ id }) => id === route.params.panelId);
    const entry = panel
      ? createStoredEntry(panel, photos)
      : createBlankEntry(job, route.params.sectionId);
    return { formKey: 0, entry, savedPanels: [] };
  });
  return (
    <PanelForm
      key={state.formKey}
      job={job}
      projectPhotos={photos}
      entry={state.entry}
      savedPanels={state.savedPanels}
      onOpenEntry={(entry, savedPanels) =>
        setState({ formKey: state.formKey + 1, entry, savedPanels })
      }
      onClose={() => navigation.goBack()}
    />
  );
}

export function PanelEditorScreen(props: ScreenProps<'PanelEditor'>): ReactElement {
  return (
    <QueryView query={useJobWithPhotos(props.route.params.projectId)}>
      {(data) => <PanelEditor {...props} {...data} />}
    </QueryView>
  );
}
