import {
  dismissBackupReminder,
  getBackupStatus,
  recordBackupTime,
} from '../../../src/state/backup/backupStatus';
import { createPhone } from '../../support/backups';
import { buildProject } from '../../support/builders';
import { buildDataset } from '../../support/datasetBuilders';

type Timeline = {
  today: number;
  editDay?: number;
  backupDay?: number;
  dismissalDay?: number;
  isSample?: boolean;
};

function getMarchDate(day: number) {
  return new Date(2027, 2, day, 12);
}

test.each<[boolean, string, Timeline]>([
  [false, '13 days after the first project', { today: 14 }],
  [true, '14 days after the first project', { today: 15 }],
  [true, 'for an old project that was edited today', { today: 15, editDay: 15 }],
  [false, 'for the sample project', { today: 30, isSample: true }],
  [false, 'when nothing changed after the last backup', { today: 30, backupDay: 2 }],
  [false, '13 days after an outdated backup', { today: 15, backupDay: 2, editDay: 3 }],
  [true, '14 days after an outdated backup', { today: 16, backupDay: 2, editDay: 3 }],
  [false, '13 days after a dismissal', { today: 28, dismissalDay: 15 }],
  [true, '14 days after a dismissal', { today: 29, dismissalDay: 15 }],
])('isReminderDue is %s %s', async (expected, _condition, timeline) => {
  const { today, editDay = 1, backupDay, dismissalDay, isSample = false } = timeline;
  const project = buildProject({
    isSample,
    createdAt: getMarchDate(1).toISOString(),
    updatedAt: getMarchDate(editDay).toISOString(),
  });
  const phone = await createPhone(buildDataset({ projects: [project] }));
  if (backupDay) await recordBackupTime(phone, getMarchDate(backupDay).toISOString());
  if (dismissalDay) {
    phone.clock.setCurrentTime(getMarchDate(dismissalDay));
    await dismissBackupReminder(phone);
  }
  phone.clock.setCurrentTime(getMarchDate(today));

  const { isReminderDue } = await getBackupStatus(phone, phone.sqlDriver);

  expect(isReminderDue).toBe(expected);
});
