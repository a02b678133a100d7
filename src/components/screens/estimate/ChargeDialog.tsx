import type { ReactElement } from 'react';
import { deleteCharge, saveCharge } from '../../../state/actions/estimates/charges';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import type { JobCharge, SavedCharge } from '../../../utils/model/charge';
import type { Job } from '../../../utils/model/job';
import { createChargeDraft, createChargeDraftSchema } from '../../../utils/pricing/chargeDraft';
import { DecimalField } from '../../forms/DecimalField';
import { FormDialog } from '../../forms/FormDialog';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { useDraftForm } from '../../forms/useDraftForm';
import { FillRow } from '../../ui/FillRow';
import { RemoveButton } from './RemoveButton';
import { SavedChargeList } from './SavedChargeList';

type Props = {
  job: Job;
  /** Undefined for a new charge. */
  charge: JobCharge | undefined;
  savedCharges: SavedCharge[];
  onClose: () => void;
};

export function ChargeDialog({ job, charge, savedCharges, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { currency } = job.business;
  const runSaveCharge = useAction(saveCharge);
  const runDeleteCharge = useAction(deleteCharge);
  const form = useDraftForm(createChargeDraftSchema(locale), createChargeDraft(charge, locale));

  function fillForm(savedCharge: SavedCharge): void {
    const { getValues, reset } = form.methods;
    const draft = createChargeDraft({ ...savedCharge, quantity: '1' }, locale);
    reset({ ...draft, quantity: getValues('quantity') }, { keepDefaultValues: true });
  }

  return (
    <FormDialog
      title={charge ? 'Edit charge' : 'New charge'}
      form={form}
      onSave={(draft) => runSaveCharge(job.project.id, draft, charge?.id)}
      onClose={onClose}
    >
      {!charge && (
        <SavedChargeList initialCharges={savedCharges} currency={currency} onSelect={fillForm} />
      )}
      <TextField
        name="label"
        label="What it is for"
        autoFocus={!charge && savedCharges.length === 0}
        nextFieldName="unitPrice"
      />
      <FillRow minimumItemWidth={120}>
        <DecimalField name="unitPrice" label="Price each" suffix={currency} />
        <DecimalField name="quantity" label="Quantity" />
      </FillRow>
      <SwitchField name="isTaxable" label="Taxable" />
      <SwitchField name="isSavedForReuse" label="Save for other jobs" />
      {charge && (
        <RemoveButton
          label="Remove charge"
          name={charge.label}
          onRemove={() => runDeleteCharge(charge).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
