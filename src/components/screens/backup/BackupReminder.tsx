import type { ReactElement } from 'react';
import { dismissBackupReminder } from '../../../state/backup/backupStatus';
import { useAction } from '../../../state/hooks/useAction';
import { useBackupStatus } from '../../../state/hooks/useBackupStatus';
import { REMINDER_INTERVAL_DAYS } from '../../../utils/backup/isBackupReminderDue';
import { useDialogs } from '../../dialogs/useDialogs';
import { SPACING } from '../../theme/metrics';
import { Column } from '../../ui/Column';
import { Notice } from '../../ui/Notice';
import { useBackupExport } from './useBackupExport';

/** A list header, which takes no space unless a backup is due. */
export function BackupReminder(): ReactElement | null {
  const { data: status, reloadData } = useBackupStatus();
  const { startSave } = useBackupExport(reloadData);
  const runDismissReminder = useAction(dismissBackupReminder);
  const { reportFailure } = useDialogs();
  if (!status?.isReminderDue) return null;
  return (
    <Column style={{ paddingBottom: SPACING.md }}>
      <Notice
        tone="warning"
        message={`No backup saved in the last ${REMINDER_INTERVAL_DAYS} days.`}
        action={{ label: 'Back up', onPress: startSave }}
        onDismiss={() => reportFailure(runDismissReminder().then(reloadData))}
      />
    </Column>
  );
}
