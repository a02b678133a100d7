import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLocale } from '../../../state/hooks/useServices';
import { findOversizePiece } from '../../../utils/cutPlan/oversizePieces';
import type { Job } from '../../../utils/model/job';
import type { PanelGeometry } from '../../../utils/model/panel';
import { createOversizeNotice } from '../../../utils/notices/panelNotices';
import { getSizeKey } from '../../../utils/panels/geometryDraft';
import type { PanelDraft, PanelEntry } from '../../../utils/panels/panelDraft';
import { Notice } from '../../ui/Notice';
import { JobNoticeList } from '../notices/JobNoticeList';

type Props = { job: Job; entry: PanelEntry; geometry: PanelGeometry };

export function SizeNotices({ job, entry, geometry }: Props): ReactElement {
  const locale = useLocale();
  const { control, setValue } = useFormContext<PanelDraft>();
  const [dimensionSource, action, meshMaterialId] = useWatch({
    control,
    name: ['dimensionSource', 'action', 'meshMaterialId'],
  });
  const isEstimated =
    dimensionSource === 'estimated' && getSizeKey(geometry) === getSizeKey(entry.attributes);
  const oversizePiece = findOversizePiece(
    { ...geometry, label: entry.label, action, meshMaterialId },
    job,
  );

  return (
    <>
      {isEstimated && (
        <Notice
          tone="primary"
          message="This size is estimated."
          action={{
            label: 'Confirm size',
            onPress: () => setValue('dimensionSource', 'measured', { shouldDirty: true }),
          }}
        />
      )}
      {oversizePiece && (
        <JobNoticeList
          job={job}
          notices={[createOversizeNotice(oversizePiece, job.project.units, locale)]}
        />
      )}
    </>
  );
}
