import type { ReactElement } from 'react';
import { useJob } from '../../../state/hooks/useJob';
import { createWallDraft, createWallDraftSchema } from '../../../utils/templates/wallDraft';
import { CountField } from '../../forms/CountField';
import { LengthField } from '../../forms/LengthField';
import { SwitchField } from '../../forms/SwitchField';
import type { ScreenProps } from '../../navigation/routes';
import { FillRow } from '../../ui/FillRow';
import { QueryView } from '../../ui/QueryView';
import { SectionNameField } from '../sections/SectionNameField';
import { ChairRailFields } from './ChairRailFields';
import { PlanForm } from './PlanForm';

export function AddWallScreen({ route }: ScreenProps<'AddWall'>): ReactElement {
  return (
    <QueryView query={useJob(route.params.projectId)}>
      {(job) => (
        <PlanForm
          job={job}
          createSchema={createWallDraftSchema}
          createDraft={(context) => createWallDraft(job.sections, context)}
        >
          <FillRow minimumItemWidth={170}>
            <LengthField
              name="bayWidthUm"
              label="Bay width"
              unitSystem={job.project.units}
              nextFieldName="heightUm"
              autoFocus
            />
            <LengthField name="heightUm" label="Wall height" unitSystem={job.project.units} />
          </FillRow>
          <CountField name="bayCount" label="Bays" />
          <ChairRailFields unitSystem={job.project.units} />
          <SwitchField name="hasDoor" label="Door" />
          <SectionNameField sections={job.sections} />
        </PlanForm>
      )}
    </QueryView>
  );
}
