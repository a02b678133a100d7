import { isBackupReminderDue } from '../../utils/backup/isBackupReminderDue';
import type { Executor } from '../database/createDatabase';
import { findOldestChangedProjectTime } from '../database/repositories/backupRepository';
import type { Services } from '../services/Services';

const LAST_BACKUP_KEY = 'lastBackupAt';
const REMINDER_DISMISSAL_KEY = 'backupReminderDismissedAt';

export type BackupStatus = { lastBackupAt: string | null; isReminderDue: boolean };

export function recordBackupTime({ preferences }: Services, createdAt: string): Promise<void> {
  return preferences.setItem(LAST_BACKUP_KEY, createdAt);
}

export function dismissBackupReminder({ preferences, clock }: Services): Promise<void> {
  return preferences.setItem(REMINDER_DISMISSAL_KEY, clock.getCurrentTime().toISOString());
}

export async function getBackupStatus(
  { preferences, clock }: Services,
  executor: Executor,
): Promise<BackupStatus> {
  const lastBackupAt = await preferences.getItem(LAST_BACKUP_KEY);
  const timestamps = {
    lastBackupAt,
    dismissedAt: await preferences.getItem(REMINDER_DISMISSAL_KEY),
    oldestChangedProjectAt: await findOldestChangedProjectTime(executor, lastBackupAt),
  };
  return { lastBackupAt, isReminderDue: isBackupReminderDue(timestamps, clock.getCurrentTime()) };
}
