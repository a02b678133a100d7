import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { MATERIAL_KIND_LABELS } from '../../../utils/format/labels';
import { listSelectableMaterials } from '../../../utils/materials/selectMaterials';
import type { Job } from '../../../utils/model/job';
import type { MaterialKind } from '../../../utils/model/material';
import type { PanelDraft } from '../../../utils/panels/panelDraft';
import { SelectField } from '../../forms/SelectField';
import { listRowChoices } from '../../ui/choices';
import { useMaterialDialog } from '../materials/MaterialDialog';

export function MaterialField({ job, kind }: { job: Job; kind: MaterialKind }): ReactElement {
  const name = `${kind}MaterialId` as const;
  const { control, setValue } = useFormContext<PanelDraft>();
  const materialId = useWatch({ control, name });
  const openMaterialDialog = useMaterialDialog(job.project.units, job.business.currency);

  async function addMaterial(): Promise<void> {
    const createdId = await openMaterialDialog({ kind, name: '' });
    if (createdId) setValue(name, createdId, { shouldDirty: true });
  }

  return (
    <SelectField
      name={name}
      label={MATERIAL_KIND_LABELS[kind]}
      choices={[
        ...listRowChoices(listSelectableMaterials(job, kind)),
        { value: null, label: 'None' },
      ]}
      fallbackText={job.materials.find(({ id }) => id === materialId)?.name}
      lastItem={{ label: `Add a new ${kind}`, icon: Plus, onSelect: addMaterial }}
    />
  );
}
