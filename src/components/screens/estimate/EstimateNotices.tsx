import { useMemo, type ReactElement } from 'react';
import { setWasteOverride } from '../../../state/actions/estimates/setWasteOverride';
import { useAction } from '../../../state/hooks/useAction';
import { useLocale } from '../../../state/hooks/useServices';
import { formatPercent } from '../../../utils/format/formatDecimal';
import type { Job } from '../../../utils/model/job';
import { listEstimateWarnings } from '../../../utils/notices/listEstimateWarnings';
import { isMarkedForWork } from '../../../utils/panels/panelState';
import { applyFirstOption } from '../../../utils/pricing/quoteOptions';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStackNavigation } from '../../navigation/routes';
import { Notice } from '../../ui/Notice';
import { JobNoticeList } from '../notices/JobNoticeList';
import type { EstimateEditor } from './useEstimateEditor';

type Props = { job: Job; editor: EstimateEditor };

export function EstimateNotices({ job, editor }: Props): ReactElement {
  const locale = useLocale();
  const navigation = useStackNavigation();
  const { reportFailure } = useDialogs();
  const runSetWasteOverride = useAction(setWasteOverride);
  const warnings = useMemo(() => listEstimateWarnings(job, locale), [job, locale]);

  return (
    <>
      {!applyFirstOption(job).panels.some(isMarkedForWork) && job.charges.length === 0 && (
        <Notice
          tone="primary"
          message="No panel is set to Rescreen or Respline. Mark some, or add a job charge."
          action={{
            label: 'Panels',
            onPress: () => navigation.popTo('ProjectDetail', { projectId: job.project.id }),
          }}
        />
      )}
      {warnings.inputWarnings.map(({ message, fieldName }) => (
        <Notice
          key={message}
          tone="warning"
          message={message}
          action={{ label: 'Fix', onPress: () => editor.focusInput(fieldName) }}
        />
      ))}
      <JobNoticeList job={job} notices={[...warnings.missingMaterials, ...warnings.advisories]} />
      {warnings.wasteShortfalls.map(({ mesh, billedWastePercent, realWastePercent }) => (
        <Notice
          key={mesh.id}
          tone="primary"
          message={`Cutting ${mesh.name} wastes ${formatPercent(realWastePercent, locale)}. This estimate bills ${formatPercent(billedWastePercent, locale)}.`}
          action={{
            label: `Use ${formatPercent(realWastePercent, locale)}`,
            onPress: () =>
              reportFailure(runSetWasteOverride(job.project.id, mesh.id, realWastePercent)),
          }}
        />
      ))}
    </>
  );
}
