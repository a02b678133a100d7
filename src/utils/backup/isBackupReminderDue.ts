import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export const REMINDER_INTERVAL_DAYS = 14;

type ReminderTimestamps = {
  /** The creation time of the oldest real project that was edited after the last backup. */
  oldestChangedProjectAt: string | null;
  lastBackupAt: string | null;
  dismissedAt: string | null;
};

/** A backup or a dismissal postpones the reminder by one interval. */
export function isBackupReminderDue(timestamps: ReminderTimestamps, now: Date): boolean {
  if (timestamps.oldestChangedProjectAt === null) return false;
  return Object.values(timestamps).every(
    (timestamp) =>
      timestamp === null || differenceInCalendarDays(now, timestamp) >= REMINDER_INTERVAL_DAYS,
  );
}
