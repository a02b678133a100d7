import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../support/builders';
import { createTestDependencies, readJob } from '../../../support/createTestDependencies';
import { renderApp } from '../../../support/renderApp';
import { enterText, openTab, pressButton, pressButtons } from '../../../support/userActions';
import { setLibraryImages } from '../../../support/userFlows';

async function renderSettings() {
  const phone = await createTestDependencies(buildJob());
  await renderApp({ services: phone });
  await openTab('Settings');
  return phone;
}

test('default pricing does not change an existing project', async () => {
  const phone = await renderSettings();

  await pressButtons(/^Default pricing/, /^More: rates/);
  await enterText('Roof panel', '110');
  await pressButton('Save');

  const { business, estimate } = await readJob(phone);
  expect([business.panelTypeRates, estimate.panelTypeRates]).toEqual([{ roof: '110' }, {}]);
});

test('the overlap is entered in inches', async () => {
  const phone = await renderSettings();

  await pressButton(/^Units and currency/);
  await enterText('Overlap on each side, inches', '1 1/2');
  await pressButton('Save');

  expect((await readJob(phone)).business.cutAllowanceUm).toBe(38_100);
});

test('an unknown currency is refused', async () => {
  await renderSettings();

  await pressButton(/^Units and currency/);
  await enterText('Currency', 'dollars');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/code/);
});

test('a chosen logo is stored as a PNG', async () => {
  const phone = await renderSettings();
  setLibraryImages(phone, ['logo']);

  await pressButton('Choose logo');

  expect([...phone.fileStore.files.keys()]).toEqual([
    expect.stringMatching(/^\/private\/logo\/.+\.png$/),
  ]);
});

test('About shows the version', async () => {
  await renderSettings();

  expect(screen.getByText(/^CageTally \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
