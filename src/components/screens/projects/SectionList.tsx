import { useMemo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { groupBy } from '../../../utils/collections/groupBy';
import type { Job } from '../../../utils/model/job';
import type { Panel } from '../../../utils/model/panel';
import type { Section } from '../../../utils/model/section';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import { SectionCard } from '../sections/SectionCard';
import { SectionHeader } from '../sections/SectionHeader';
import type { PanelSelection } from '../selection/usePanelSelection';
import { AddActions } from './AddActions';
import { PanelRow } from './PanelRow';

export type SectionView = 'map' | 'list';

type ListItem =
  | { type: 'section'; id: string; section: Section; panels: Panel[] }
  | { type: 'panel'; id: string; panel: Panel };

function listItems(job: Job, view: SectionView): ListItem[] {
  const panelsBySectionId = groupBy(job.panels, (panel) => panel.sectionId);
  return job.sections.flatMap((section): ListItem[] => {
    const panels: Panel[] = panelsBySectionId.get(section.id) ?? [];
    const listedPanels = view === 'list' ? panels : [];
    return [
      { type: 'section', id: section.id, section, panels },
      ...listedPanels.map((panel): ListItem => ({ type: 'panel', id: panel.id, panel })),
    ];
  });
}

type Props = { job: Job; view: SectionView; selection: PanelSelection; header: ReactElement };

export function SectionList({ job, view, selection, header }: Props): ReactElement {
  const { project } = job;
  const { selectedIds } = selection;
  const togglePanels = useLatestCallback(selection.togglePanels);
  const navigation = useStackNavigation();
  const items = useMemo(() => listItems(job, view), [job, view]);

  const pressPanel = useLatestCallback((panelId: string) => {
    if (selectedIds) {
      togglePanels([{ id: panelId }]);
    } else {
      navigation.navigate('PanelEditor', { projectId: project.id, panelId });
    }
  });

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'panel') {
      return (
        <PanelRow
          panel={item.panel}
          unitSystem={project.units}
          isSelected={selectedIds?.has(item.id)}
          onPress={() => pressPanel(item.id)}
        />
      );
    }
    const { section, panels } = item;
    const headerProps = {
      section,
      panels,
      projectSections: job.sections,
      selectedIds: selectedIds
        ? panels.map(({ id }) => id).filter((id) => selectedIds.has(id))
        : undefined,
      onTogglePanels: togglePanels,
    };
    if (view === 'map') return <SectionCard {...headerProps} onPanelPress={pressPanel} />;
    return (
      <Column style={{ padding: SPACING.md }}>
        <SectionHeader {...headerProps} />
      </Column>
    );
  }

  const footer = (
    <Column gap="md" style={{ paddingTop: SPACING.md }}>
      {!selectedIds && <AddActions job={job} />}
      {project.notes !== '' && (
        <Card title="Notes">
          <Text>{project.notes}</Text>
        </Card>
      )}
    </Column>
  );
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
