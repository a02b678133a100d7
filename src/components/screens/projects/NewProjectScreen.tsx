import type { ReactElement } from 'react';
import { createProject } from '../../../state/actions/projects/createProject';
import { useAction } from '../../../state/hooks/useAction';
import { useBusiness } from '../../../state/hooks/useBusiness';
import type { ProjectDetails } from '../../../utils/model/project';
import { createEmptyProjectDraft } from '../../../utils/projects/projectDraft';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { ProjectForm } from './ProjectForm';

export function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>): ReactElement {
  const runCreateProject = useAction(createProject);

  async function saveProject(details: ProjectDetails): Promise<void> {
    navigation.replace('ProjectDetail', { projectId: await runCreateProject(details) });
  }

  return (
    <QueryView query={useBusiness()}>
      {({ defaultUnits }) => (
        <ProjectForm initialDetails={createEmptyProjectDraft(defaultUnits)} onSave={saveProject} />
      )}
    </QueryView>
  );
}
