import type { ReactElement } from 'react';
import { createMaterial } from '../../../state/actions/materials/createMaterial';
import { updateMaterial } from '../../../state/actions/materials/updateMaterial';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import {
  createMaterialDraft,
  createMaterialDraftSchema,
  type MaterialDetails,
} from '../../../utils/materials/materialDraft';
import type { MaterialPreset } from '../../../utils/materials/materialPresets';
import type { UnitSystem } from '../../../utils/model/fields';
import type { Material } from '../../../utils/model/material';
import { useDialogs } from '../../dialogs/useDialogs';
import { FormDialog } from '../../forms/FormDialog';
import { useDraftForm } from '../../forms/useDraftForm';
import { MaterialFields } from './MaterialFields';

/** A stored material to edit, or the preset of a new one. */
type MaterialSource = MaterialPreset & Partial<Material>;

type Props = {
  source: MaterialSource;
  unitSystem: UnitSystem;
  currency: string;
  onClose: (createdMaterialId?: string) => void;
};

function MaterialDialog({ source, unitSystem, currency, onClose }: Props): ReactElement {
  const locale = useLocale();
  const runCreateMaterial = useAction(createMaterial);
  const runUpdateMaterial = useAction(updateMaterial);
  const form = useDraftForm(
    createMaterialDraftSchema(unitSystem, locale, source.rollLengthUm),
    createMaterialDraft(source, unitSystem, locale),
  );

  async function saveMaterial(details: MaterialDetails): Promise<void> {
    if (source.id) {
      await runUpdateMaterial(source.id, details);
    } else {
      onClose(await runCreateMaterial(details));
    }
  }

  return (
    <FormDialog
      title={`${source.id ? 'Edit' : 'New'} ${source.kind}`}
      form={form}
      onSave={saveMaterial}
      onClose={onClose}
    >
      <MaterialFields unitSystem={unitSystem} currency={currency} />
    </FormDialog>
  );
}

/** The returned function opens the form, and resolves with the id of a material that it created. */
export function useMaterialDialog(
  unitSystem: UnitSystem,
  currency: string,
): (source: MaterialSource) => Promise<string | undefined> {
  const { showDialog } = useDialogs();
  return (source) =>
    showDialog<string>((closeDialog) => (
      <MaterialDialog
        source={source}
        unitSystem={unitSystem}
        currency={currency}
        onClose={closeDialog}
      />
    ));
}
