import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { setWasteOverride } from '../../../state/actions/estimates/setWasteOverride';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import { formatPercent } from '../../../utils/format/formatDecimal';
import type { EstimateLine } from '../../../utils/model/estimateLine';
import type { Job } from '../../../utils/model/job';
import type { Material } from '../../../utils/model/material';
import { useDialogs } from '../../dialogs/useDialogs';
import { Card } from '../../ui/Card';
import { DividedList } from '../../ui/DividedList';
import { useMaterialDialog } from '../materials/MaterialDialog';
import { LineRow } from './LineRow';

export function MaterialsCard({
  job,
  lines,
}: {
  job: Job;
  lines: EstimateLine[];
}): ReactElement | null {
  const locale = useLocale();
  const { showMenu, reportFailure } = useDialogs();
  const openMaterialDialog = useMaterialDialog(job.project.units, job.business.currency);
  const runSetWasteOverride = useAction(setWasteOverride);
  const materialLines = lines.filter(({ kind }) => kind === 'material');
  if (materialLines.length === 0) return null;

  function showMaterialMenu(material: Material): void {
    void showMenu(material.name, [
      material.id in job.estimate.wasteOverrides && {
        label: `Go back to ${formatPercent(material.wastePercent, locale)} waste`,
        icon: Undo2,
        onSelect: () => reportFailure(runSetWasteOverride(job.project.id, material.id, null)),
      },
      {
        label: `Edit ${material.kind}`,
        detail: 'Its price and waste apply to every estimate',
        icon: Pencil,
        onSelect: () => openMaterialDialog(material),
      },
    ]);
  }

  return (
    <Card title="Materials">
      <DividedList>
        {materialLines.map((line) => {
          const material = job.materials.find(({ id }) => id === line.id);
          return (
            <LineRow
              key={line.id}
              job={job}
              line={line}
              onPress={material && (() => showMaterialMenu(material))}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
