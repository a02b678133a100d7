import type { ReactElement } from 'react';
import { ENCLOSURE_TYPE_LABELS, UNIT_SYSTEM_LABELS } from '../../../utils/format/labels';
import type { ProjectDetails } from '../../../utils/model/project';
import { projectDraftSchema } from '../../../utils/projects/projectDraft';
import { ChoiceField } from '../../forms/ChoiceField';
import { ContactFields } from '../../forms/ContactFields';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextField';
import { useDraftForm } from '../../forms/useDraftForm';
import { Button } from '../../ui/Button';
import { listChoices } from '../../ui/choices';

type Props = { initialDetails: ProjectDetails; onSave: (details: ProjectDetails) => Promise<void> };

export function ProjectForm({ initialDetails, onSave }: Props): ReactElement {
  const form = useDraftForm(projectDraftSchema, initialDetails);
  return (
    <FormScreen
      form={form}
      footer={<Button label="Save" onPress={() => form.submitDraft(onSave)} />}
    >
      <TextField
        name="customerName"
        label="Customer name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={initialDetails.customerName === ''}
        nextFieldName="siteAddress"
      />
      <TextField
        name="siteAddress"
        label="Site address"
        autoCapitalize="words"
        nextFieldName="phone"
      />
      <ContactFields />
      <ChoiceField
        name="enclosureType"
        label="Enclosure"
        appearance="chips"
        choices={listChoices(ENCLOSURE_TYPE_LABELS)}
      />
      <ChoiceField name="units" label="Units" choices={listChoices(UNIT_SYSTEM_LABELS)} />
      <TextField
        name="notes"
        label="Notes"
        hint="For you only. Notes do not print on the quote."
        multiline
      />
    </FormScreen>
  );
}
