import type { ReactElement } from 'react';
import type { Job } from '../../../utils/model/job';
import type { JobNotice, NoticeTarget } from '../../../utils/notices/JobNotice';
import { useStackNavigation } from '../../navigation/routes';
import { Notice } from '../../ui/Notice';
import { useMaterialDialog } from '../materials/MaterialDialog';

/** Warnings whose action opens the panels or the material to fix. */
export function JobNoticeList({ job, notices }: { job: Job; notices: JobNotice[] }): ReactElement {
  const projectId = job.project.id;
  const navigation = useStackNavigation();
  const openMaterialDialog = useMaterialDialog(job.project.units, job.business.currency);

  function openTarget(target: NoticeTarget): void {
    if ('material' in target) {
      void openMaterialDialog(target.material);
    } else if (target.panels.length === 1) {
      navigation.navigate('PanelEditor', { projectId, panelId: target.panels[0]?.id });
    } else {
      navigation.popTo('ProjectDetail', {
        projectId,
        selectedPanelIds: target.panels.map(({ id }) => id),
      });
    }
  }

  return (
    <>
      {notices.map(({ message, actionLabel, target }, index) => (
        <Notice
          key={index}
          tone="warning"
          message={message}
          action={{ label: actionLabel, onPress: () => openTarget(target) }}
        />
      ))}
    </>
  );
}
