import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { loadSampleProject } from '../../../state/actions/projects/loadSampleProject';
import { useAction } from '../../../state/hooks/useAction';
import { usePreference } from '../../../state/hooks/usePreference';
import { useProjectList } from '../../../state/hooks/useProjectList';
import { useClock } from '../../../state/hooks/useServices';
import { PROJECT_STATUS_LABELS } from '../../../utils/format/labels';
import { projectStatusSchema } from '../../../utils/model/project';
import { filterProjects, type ProjectSummary } from '../../../utils/projects/projectSummary';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { listChoices } from '../../ui/choices';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';
import { InputBox } from '../../ui/InputBox';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { VirtualList } from '../../ui/VirtualList';
import { BackupReminder } from '../backup/BackupReminder';
import { ProjectCard } from './ProjectCard';

const STATUS_FILTERS = ['all', ...projectStatusSchema.options] as const;
const STATUS_FILTER_CHOICES = listChoices({ all: 'All', ...PROJECT_STATUS_LABELS });

function NewProjectButton(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Button label="New project" icon={Plus} onPress={() => navigation.navigate('NewProject')} />
  );
}

function SampleProjectButton({ variant }: { variant: 'tonal' | 'text' }): ReactElement {
  const navigation = useStackNavigation();
  const runLoadSampleProject = useAction(loadSampleProject);
  const { reportFailure } = useDialogs();

  async function openSample(): Promise<void> {
    navigation.navigate('ProjectDetail', { projectId: await runLoadSampleProject() });
  }

  return (
    <Button
      label="Load sample project"
      variant={variant}
      onPress={() => reportFailure(openSample())}
    />
  );
}

function NoProjects(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Screen>
      <EmptyState
        icon={ClipboardList}
        title="No projects yet"
        message="Measure a cage, price it and hand over the quote on site. No signal needed."
      >
        <NewProjectButton />
        <SampleProjectButton variant="tonal" />
        <Button
          label="Restore from a backup"
          variant="text"
          onPress={() => navigation.navigate('Restore')}
        />
      </EmptyState>
    </Screen>
  );
}

function ProjectList({ projects }: { projects: ProjectSummary[] }): ReactElement {
  const navigation = useStackNavigation();
  const now = useClock().getCurrentTime();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = usePreference('projectStatusFilter', STATUS_FILTERS);

  function clearFilters(): void {
    setSearchText('');
    setStatusFilter('all');
  }

  return (
    <Screen isScrollable={false} footer={<NewProjectButton />}>
      <Column gap="sm" style={styles.filters}>
        <InputBox
          label="Search projects"
          placeholder="Name, address or quote no."
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
        <ChoiceChips
          label="Status"
          choices={STATUS_FILTER_CHOICES}
          value={statusFilter}
          onChange={setStatusFilter}
          isScrollable
        />
      </Column>
      <VirtualList
        data={filterProjects(projects, searchText, statusFilter)}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <ProjectCard
            project={item}
            now={now}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: item.id })}
          />
        )}
        ListHeaderComponent={<BackupReminder />}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title="No matching projects"
            message="Try another search or status."
          >
            <Button label="Show all projects" variant="tonal" onPress={clearFilters} />
          </EmptyState>
        }
        ListFooterComponent={<SampleProjectButton variant="text" />}
        ListFooterComponentStyle={styles.listFooter}
      />
    </Screen>
  );
}

export function ProjectListScreen(): ReactElement {
  return (
    <QueryView query={useProjectList()}>
      {(projects) => (projects.length === 0 ? <NoProjects /> : <ProjectList projects={projects} />)}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  listFooter: { paddingTop: SPACING.sm },
});
