import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { saveSection } from '../../../state/actions/sections/saveSection';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import { PLAIN_WALL_PLACEMENT, type Section } from '../../../utils/model/section';
import { createSectionDraft, createSectionDraftSchema } from '../../../utils/sections/sectionDraft';
import { ChoiceField } from '../../forms/ChoiceField';
import { DecimalField } from '../../forms/DecimalField';
import { FormDialog } from '../../forms/FormDialog';
import { MoreSection } from '../../forms/MoreSection';
import { SelectField } from '../../forms/SelectField';
import { useDraftForm } from '../../forms/useDraftForm';
import { listChoices, listRowChoices } from '../../ui/choices';
import { SectionNameField } from './SectionNameField';

const TURN_CHOICES = [
  { value: null, label: 'Automatic' },
  { value: 1, label: 'Outside corner' },
  { value: -1, label: 'Inside corner' },
  { value: 0, label: 'Straight' },
];
const SLOPE_CHOICES = [
  { value: 1, label: 'Slopes up' },
  { value: -1, label: 'Slopes down' },
];

type Props = {
  projectId: string;
  projectSections: Section[];
  section?: Section;
  onClose: () => void;
};

export function SectionDialog({
  projectId,
  projectSections,
  section,
  onClose,
}: Props): ReactElement {
  const locale = useLocale();
  const runSaveSection = useAction(saveSection);
  const initialDetails = section ?? { ...PLAIN_WALL_PLACEMENT, name: '' };
  const form = useDraftForm(
    createSectionDraftSchema(initialDetails, locale),
    createSectionDraft(initialDetails, locale),
  );
  const [kind, turnSign] = useWatch({ control: form.methods.control, name: ['kind', 'turnSign'] });
  const parentChoices = listRowChoices(projectSections.filter(({ id }) => id !== section?.id));
  return (
    <FormDialog
      title={section ? 'Edit section' : 'New section'}
      form={form}
      onSave={(details) => runSaveSection(projectId, details, section?.id)}
      onClose={onClose}
    >
      <SectionNameField sections={projectSections} />
      <ChoiceField
        name="kind"
        label="This section is a"
        choices={listChoices({ wall: 'Wall', roof: 'Roof' })}
      />
      {kind === 'wall' ? (
        <MoreSection summary="corner angle" fieldNames={['turnAngle']}>
          <ChoiceField
            name="turnSign"
            label="Turn from the previous wall"
            appearance="chips"
            choices={TURN_CHOICES}
          />
          {Boolean(turnSign) && <DecimalField name="turnAngle" label="Turn by" suffix="degrees" />}
        </MoreSection>
      ) : (
        <>
          <SelectField
            name="parentSectionId"
            label="Attaches to the top of"
            choices={[{ value: null, label: 'Automatic' }, ...parentChoices]}
          />
          <DecimalField name="pitchAngle" label="Pitch" suffix="degrees" hint="0 is level." />
          <ChoiceField name="pitchSign" label="From that edge, the roof" choices={SLOPE_CHOICES} />
        </>
      )}
    </FormDialog>
  );
}
