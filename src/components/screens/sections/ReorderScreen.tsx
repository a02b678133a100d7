import { type ReactElement, useState } from 'react';
import { reorderRows } from '../../../state/actions/projects/reorderRows';
import { useAction } from '../../../state/hooks/useAction';
import { useJob } from '../../../state/hooks/useJob';
import { useLocale } from '../../../state/hooks/useServices';
import { joinDetails } from '../../../utils/format/formatList';
import type { Job } from '../../../utils/model/job';
import type { Locale } from '../../../utils/model/locale';
import { formatPanelSize } from '../../../utils/panels/formatPanelSize';
import { useDialogs } from '../../dialogs/useDialogs';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ReorderList } from './ReorderList';
import type { ReorderItem } from './ReorderRow';

function listPanelItems(job: Job, sectionId: string, locale: Locale): ReorderItem[] {
  return job.panels
    .filter((panel) => panel.sectionId === sectionId)
    .map((panel) => ({
      id: panel.id,
      name: panel.label,
      detail: joinDetails([
        formatPanelSize(panel, job.project.units, locale),
        panel.isStacked && 'above previous',
      ]),
    }));
}

function ReorderView({
  job,
  route,
  navigation,
}: ScreenProps<'Reorder'> & { job: Job }): ReactElement {
  const { projectId, sectionId } = route.params;
  const tableName = sectionId ? 'panels' : 'sections';
  const locale = useLocale();
  const runReorderRows = useAction(reorderRows);
  const { reportFailure } = useDialogs();
  const [items, setItems] = useState<ReorderItem[]>(() =>
    sectionId ? listPanelItems(job, sectionId, locale) : job.sections,
  );

  async function saveOrder(reorderedItems: ReorderItem[]): Promise<void> {
    setItems(reorderedItems);
    const orderedIds = reorderedItems.map(({ id }) => id);
    const isSaved = await reportFailure(runReorderRows(projectId, tableName, orderedIds));
    if (!isSaved) setItems(items);
  }

  return (
    <Screen isScrollable={false} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <ScreenHeader title={`Reorder ${tableName}`} subtitle="Left to right, from outside" />
      <ReorderList items={items} onReorder={saveOrder} />
    </Screen>
  );
}

export function ReorderScreen(props: ScreenProps<'Reorder'>): ReactElement {
  return (
    <QueryView query={useJob(props.route.params.projectId)}>
      {(job) => <ReorderView {...props} job={job} />}
    </QueryView>
  );
}
