import { type ReactElement, useMemo } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLocale } from '../../../state/hooks/useServices';
import type { Job } from '../../../utils/model/job';
import type { Panel } from '../../../utils/model/panel';
import { formatPanelSize } from '../../../utils/panels/formatPanelSize';
import { createGeometryDraft } from '../../../utils/panels/geometryDraft';
import { listRecentSizes } from '../../../utils/panels/listRecentSizes';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

export function RecentSizes({
  job,
  sectionId,
}: {
  job: Job;
  sectionId: string | null;
}): ReactElement | null {
  const locale = useLocale();
  const { setValue, clearErrors } = useFormContext();
  const unitSystem = job.project.units;
  const panels = useMemo(() => listRecentSizes(job.panels, sectionId), [job.panels, sectionId]);
  if (panels.length === 0) return null;

  function copySize(panel: Panel): void {
    const draft = createGeometryDraft({ initialGeometry: panel, unitSystem, locale });
    for (const [name, value] of Object.entries(draft)) setValue(name, value, { shouldDirty: true });
    clearErrors(Object.keys(draft));
  }

  return (
    <ChipRow label="Recent sizes" isScrollable>
      {panels.map((panel) => (
        <Chip
          key={panel.id}
          label={formatPanelSize(panel, unitSystem, locale)}
          onPress={() => copySize(panel)}
        />
      ))}
    </ChipRow>
  );
}
