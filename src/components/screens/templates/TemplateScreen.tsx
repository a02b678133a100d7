import type { ReactElement } from 'react';
import { useJob } from '../../../state/hooks/useJob';
import { buildTemplate } from '../../../utils/templates/buildTemplate';
import {
  createTemplateDraft,
  createTemplateDraftSchema,
} from '../../../utils/templates/templateDraft';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { PlanForm } from './PlanForm';
import { TemplateFields } from './TemplateFields';

export function TemplateScreen({ route }: ScreenProps<'Template'>): ReactElement {
  return (
    <QueryView query={useJob(route.params.projectId)}>
      {(job) => (
        <PlanForm
          job={job}
          createSchema={(context) => createTemplateDraftSchema(context).transform(buildTemplate)}
          createDraft={(context) => createTemplateDraft(job.project.enclosureType, context)}
        >
          <TemplateFields unitSystem={job.project.units} />
        </PlanForm>
      )}
    </QueryView>
  );
}
