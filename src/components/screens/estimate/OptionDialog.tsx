import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { addOption, deleteOption, updateOption } from '../../../state/actions/estimates/options';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import { uniqueBy } from '../../../utils/collections/uniqueBy';
import { formatMoney } from '../../../utils/format/formatMoney';
import { listSelectableMaterials } from '../../../utils/materials/selectMaterials';
import type { Job } from '../../../utils/model/job';
import type { QuoteOption } from '../../../utils/model/quoteOption';
import { createOptionDraftSchema } from '../../../utils/pricing/optionDraft';
import { calculateRunningTotal } from '../../../utils/pricing/priceJob';
import { applyOption, BASE_OPTION, getOptionName } from '../../../utils/pricing/quoteOptions';
import { ChoiceField } from '../../forms/ChoiceField';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';
import { useDraftForm } from '../../forms/useDraftForm';
import { listChoices, listRowChoices } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { RemoveButton } from './RemoveButton';

const SCOPE_CHOICES = listChoices({ markedPanels: 'Marked panels', allPanels: 'Every panel' });

/** Without `option`, the dialog adds one. */
type Props = { job: Job; option?: QuoteOption; onClose: () => void };

export function OptionDialog({ job, option, onClose }: Props): ReactElement {
  const locale = useLocale();
  const runAddOption = useAction(addOption);
  const runUpdateOption = useAction(updateOption);
  const runDeleteOption = useAction(deleteOption);
  const form = useDraftForm(createOptionDraftSchema(job, option), option ?? BASE_OPTION);
  const [meshMaterialId, scope] = useWatch({
    control: form.methods.control,
    name: ['meshMaterialId', 'scope'],
  });
  const unnamedOption = { name: '', meshMaterialId, scope };
  const currentMeshes = job.materials.filter(({ id }) => id === option?.meshMaterialId);
  const meshes = uniqueBy(
    [...listSelectableMaterials(job, 'mesh'), ...currentMeshes],
    ({ id }) => id,
  );

  return (
    <FormDialog
      title={option ? 'Edit option' : 'New option'}
      form={form}
      onSave={(details) =>
        option ? runUpdateOption(option, details) : runAddOption(job.project.id, details)
      }
      onClose={onClose}
    >
      <ChoiceField
        name="meshMaterialId"
        label="Mesh"
        appearance="chips"
        choices={[{ value: null, label: 'Each panel’s own' }, ...listRowChoices(meshes)]}
        hint={meshes.length < 2 ? 'Add other meshes in the Materials tab.' : undefined}
      />
      <ChoiceField
        name="scope"
        label="Panels"
        choices={SCOPE_CHOICES}
        onChange={() => form.methods.clearErrors('meshMaterialId')}
      />
      <TextField
        name="name"
        label="Name on the quote"
        placeholder={getOptionName(job, unnamedOption)}
      />
      <ListRow
        title="Option total"
        value={formatMoney(
          calculateRunningTotal(applyOption(job, unnamedOption)),
          job.business.currency,
          locale,
        )}
      />
      {option && (
        <RemoveButton
          label="Remove option"
          name={getOptionName(job, option)}
          onRemove={() => runDeleteOption(option).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
