import { screen } from '@testing-library/react-native';
import { createPhone } from '../../../support/backups';
import { buildFullDataset } from '../../../support/datasetBuilders';
import { relaunchApp, renderApp } from '../../../support/renderApp';
import { pressButton } from '../../../support/userActions';

const REMINDER_TEXT = 'No backup saved in the last 14 days.';

async function renderOverdueProjects() {
  const phone = await createPhone(buildFullDataset());
  phone.clock.setCurrentTime(new Date(2027, 1, 1));
  return renderApp({ services: phone });
}

test('Projects shows a reminder when work is overdue for a backup', async () => {
  await renderOverdueProjects();

  expect(screen.getByText(REMINDER_TEXT)).toBeOnTheScreen();
});

test('saving a backup from the reminder removes it', async () => {
  await renderOverdueProjects();

  await pressButton('Back up');
  await pressButton('OK');

  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});

test('a dismissed reminder stays hidden after a relaunch', async () => {
  const services = await renderOverdueProjects();

  await pressButton('Dismiss');
  await relaunchApp(services);

  expect(screen.getByText('Alvarez')).toBeOnTheScreen();
  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});
