import { screen } from '@testing-library/react-native';
import type { Dataset } from '../../../../src/utils/backup/Dataset';
import {
  captureSavedFile,
  createPhone,
  createZip,
  listTemporaryPaths,
  readPhoneDataset,
  readZipDocument,
} from '../../../support/backups';
import { buildBusiness, buildPanel, buildProject } from '../../../support/builders';
import {
  buildDataset,
  buildFullDataset,
  buildQuoteVersion,
} from '../../../support/datasetBuilders';
import { openBackupFile } from '../../../support/openBackupFile';
import { renderApp } from '../../../support/renderApp';
import { goBack, pressButton, selectChoice } from '../../../support/userActions';

const OKAFOR_DATASET = buildDataset({
  projects: [buildProject({ id: 'project-2', customerName: 'Okafor' })],
  quoteVersions: [buildQuoteVersion({ id: 'quote-2', projectId: 'project-2' })],
});
const NEWER_ALVAREZ_DATASET = buildFullDataset({
  projects: [buildProject({ updatedAt: '2027-01-06T15:00:00.000Z' })],
  panels: [buildPanel()],
});

/** Opens a backup of `buildFullDataset()` on a phone that holds `localDataset`. */
async function renderSummary(localDataset?: Dataset) {
  const phone = await createPhone(localDataset);
  const zipBytes = await createZip(buildFullDataset());
  await renderApp({ services: phone });
  await openBackupFile(phone, zipBytes);
  return phone;
}

test('a fresh install offers a restore on the Projects tab', async () => {
  await renderApp();

  await pressButton('Restore from a backup');

  expect(screen.getByRole('button', { name: 'Choose backup file' })).toBeOnTheScreen();
});

test('the summary shows the counts of the backup', async () => {
  await renderSummary();

  expect(
    screen.getByText(
      '1 project, 2 panels, 3 photos, 1 quote version, 1 signature, 2 materials, 1 saved charge',
    ),
  ).toBeOnTheScreen();
});

test('a conflict preselects its newer side', async () => {
  await renderSummary(NEWER_ALVAREZ_DATASET);

  expect(screen.getByRole('radio', { name: /^This phone · Newer/ })).toBeChecked();
});

test('merging takes the side that the user chooses', async () => {
  const phone = await renderSummary(NEWER_ALVAREZ_DATASET);

  await selectChoice(/^Backup/);
  await pressButton('Merge backup');

  expect((await readPhoneDataset(phone)).panels).toHaveLength(2);
});

test('merging reports a duplicate quote number', async () => {
  await renderSummary(OKAFOR_DATASET);

  await pressButton('Merge backup');

  expect(screen.getByText(/share the same number: Q-0001\./)).toBeOnTheScreen();
});

test('a backup in another currency cannot be merged', async () => {
  await renderSummary({ ...OKAFOR_DATASET, business: [buildBusiness({ currency: 'EUR' })] });

  expect(screen.getByRole('alert')).toHaveTextContent(/in USD and this phone’s are in EUR/);
  expect(screen.getByRole('button', { name: 'Merge backup' })).toBeDisabled();
});

test.each([
  ['You will lose projects that are not in the backup: Okafor.', OKAFOR_DATASET],
  ['You will lose newer changes to Alvarez.', NEWER_ALVAREZ_DATASET],
])('Replace warns: %s', async (warning, localDataset) => {
  await renderSummary(localDataset);

  await selectChoice('Replace');

  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('replacing after backing up first leaves the old data in that backup', async () => {
  const phone = await renderSummary(OKAFOR_DATASET);
  const savedBytes = captureSavedFile(phone);
  await selectChoice('Replace');

  await pressButton('Back up this phone first');
  await pressButton('OK');
  await pressButton('Replace everything');
  await pressButton('Replace');

  expect(readZipDocument(await savedBytes).tables.projects).toMatchObject([
    { customerName: 'Okafor' },
  ]);
  expect((await readPhoneDataset(phone)).projects).toMatchObject([{ customerName: 'Alvarez' }]);
});

test('cancelling the Replace confirmation changes nothing', async () => {
  const phone = await renderSummary(OKAFOR_DATASET);
  await selectChoice('Replace');

  await pressButton('Replace everything');
  await pressButton('Cancel');

  expect(await readPhoneDataset(phone)).toEqual(OKAFOR_DATASET);
});

test('a failed restore says that nothing was changed', async () => {
  const phone = await renderSummary();
  jest.spyOn(phone.fileStore, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Merge backup');

  expect(screen.getByText('Not restored. Nothing was changed.')).toBeOnTheScreen();
});

test('leaving the summary deletes the extracted files', async () => {
  const phone = await renderSummary();

  await goBack();

  expect(listTemporaryPaths(phone)).toEqual([]);
});
