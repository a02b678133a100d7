import { screen } from '@testing-library/react-native';
import { captureSavedFile, createPhone } from '../support/backups';
import type { TestDependencies } from '../support/createTestDependencies';
import { buildFullDataset } from '../support/datasetBuilders';
import { openBackupFile } from '../support/openBackupFile';
import { readStoredState } from '../support/readStoredState';
import { renderApp } from '../support/renderApp';
import { enterText, openTab, pressButton, pressButtons } from '../support/userActions';

describe('check 12: a backup that was saved before every project was deleted', () => {
  let phone: TestDependencies;
  let zipBytes: Uint8Array;
  let initialState: unknown;

  beforeEach(async () => {
    phone = await createPhone(buildFullDataset());
    initialState = await readStoredState(phone);
    await renderApp({ services: phone });

    const savedFile = captureSavedFile(phone);
    await openTab('Settings');
    await pressButtons('Save backup', 'OK');
    zipBytes = await savedFile;

    await openTab('Projects');
    await pressButtons(/Edited/, 'Project menu', 'Delete project');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete project');
    await screen.findByText('No projects yet');
  });

  test('restores every row and file', async () => {
    await openBackupFile(phone, zipBytes);
    await pressButtons('Merge backup', 'View projects');

    expect(screen.getByRole('button', { name: /Alvarez/ })).toHaveTextContent(/\$500\.00/);
    expect(await readStoredState(phone)).toEqual(initialState);
  });

  test('is refused with no changes when it is corrupt', async () => {
    const expectedState = await readStoredState(phone);

    await openBackupFile(phone, zipBytes.subarray(0, zipBytes.length / 2));

    expect(screen.getByText('Not restored. Nothing was changed.')).toBeOnTheScreen();
    expect(await readStoredState(phone)).toEqual(expectedState);
  });
});
