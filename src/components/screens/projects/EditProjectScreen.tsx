import type { ReactElement } from 'react';
import { updateProject } from '../../../state/actions/projects/updateProject';
import { useAction } from '../../../state/hooks/useAction';
import { useJob } from '../../../state/hooks/useJob';
import type { ProjectDetails } from '../../../utils/model/project';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { ProjectForm } from './ProjectForm';

export function EditProjectScreen({ navigation, route }: ScreenProps<'EditProject'>): ReactElement {
  const { projectId } = route.params;
  const runUpdateProject = useAction(updateProject);

  async function saveProject(details: ProjectDetails): Promise<void> {
    await runUpdateProject(projectId, details);
    navigation.goBack();
  }

  return (
    <QueryView query={useJob(projectId)}>
      {({ project }) => <ProjectForm initialDetails={project} onSave={saveProject} />}
    </QueryView>
  );
}
