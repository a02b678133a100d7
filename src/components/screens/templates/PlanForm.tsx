import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { addSectionPlans } from '../../../state/actions/sections/addSectionPlans';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import type { Job } from '../../../utils/model/job';
import type { SectionPlan } from '../../../utils/templates/SectionPlan';
import type { ValidationContext } from '../../../utils/templates/sizeChecks';
import { EditScreen } from '../../forms/EditScreen';
import { PlanPreview } from './PlanPreview';

type Props<Draft> = {
  job: Job;
  createSchema: (context: ValidationContext) => z.ZodType<SectionPlan[], Draft>;
  createDraft: (context: ValidationContext) => Draft;
  children: ReactNode;
};

/** A form that generates sections, under a live drawing of them. */
export function PlanForm<Draft extends FieldValues>({
  job,
  createSchema,
  createDraft,
  children,
}: Props<Draft>): ReactElement {
  const { project, panels } = job;
  const runAddSectionPlans = useAction(addSectionPlans);
  const context = {
    unitSystem: project.units,
    locale: useLocale(),
    existingPanelCount: panels.length,
  };
  const schema = createSchema(context);
  return (
    <EditScreen
      schema={schema}
      initialDraft={createDraft(context)}
      banner={<PlanPreview project={project} schema={schema} />}
      saveLabel="Add panels"
      onSave={(plans) => runAddSectionPlans(project.id, plans)}
    >
      {children}
    </EditScreen>
  );
}
