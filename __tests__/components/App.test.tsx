import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/backups';
import { buildCharge, buildJob } from '../support/builders';
import { buildFullDataset } from '../support/datasetBuilders';
import { readStoredState } from '../support/readStoredState';
import { renderApp, renderProject } from '../support/renderApp';
import { pressButton, pressButtons } from '../support/userActions';

test('a database from a newer version gets an error screen and is left untouched', async () => {
  const phone = await createPhone(buildFullDataset());
  await phone.sqlDriver.executeStatement('PRAGMA user_version = 99');
  const expectedState = await readStoredState(phone);

  await renderApp({ services: phone });

  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  expect(await readStoredState(phone)).toEqual(expectedState);
});

test('a render error shows a recovery screen that leads back to the projects', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function BrokenDatePicker(): never {
    throw new Error('render failed');
  }
  await renderProject(buildJob({ charges: [buildCharge()] }), { DatePicker: BrokenDatePicker });
  await pressButtons('Estimate', 'Create quote');

  await pressButton('Back to projects');

  expect(screen.getByRole('button', { name: /Alvarez/ })).toBeOnTheScreen();
});
