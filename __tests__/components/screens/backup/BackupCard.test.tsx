import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone } from '../../../support/backups';
import { buildFullDataset } from '../../../support/datasetBuilders';
import { renderApp } from '../../../support/renderApp';
import { openTab, pressButton, settleUpdates } from '../../../support/userActions';

async function renderSettings() {
  const phone = await createPhone(buildFullDataset());
  await renderApp({ services: phone });
  await openTab('Settings');
  return phone;
}

test('a completed save shows the last backup date', async () => {
  await renderSettings();

  await pressButton('Save backup');
  await pressButton('OK');

  expect(screen.getByText('Last backup: Jan 7, 2027')).toBeOnTheScreen();
});

test('a cancelled save does not report success', async () => {
  const phone = await renderSettings();
  phone.documentPicker.exportFile.mockResolvedValue('cancelled');

  await pressButton('Save backup');

  expect(screen.queryByText('Backup saved')).toBeNull();
  expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
});

test('a failed save says that no backup was made', async () => {
  const phone = await renderSettings();
  phone.documentPicker.exportFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save backup');

  expect(screen.getByText('No backup was made')).toBeOnTheScreen();
});

test('a running export shows its progress', async () => {
  const phone = await renderSettings();
  jest.spyOn(phone.fileStore, 'copyFile').mockReturnValue(new Promise(() => undefined));

  await pressButton('Save backup');

  expect(screen.getByText('Copying photos and PDFs… 0%')).toBeOnTheScreen();
});

test('a double tap saves one backup', async () => {
  const phone = await renderSettings();
  const button = screen.getByRole('button', { name: 'Save backup' });

  fireEvent.press(button);
  fireEvent.press(button);
  await settleUpdates();

  expect(phone.documentPicker.exportFile).toHaveBeenCalledTimes(1);
});

test('a save reports the files that the phone has lost', async () => {
  const phone = await renderSettings();
  await phone.fileStore.deletePath('/private/quotes/quote-1.pdf');

  await pressButton('Save backup');

  expect(screen.getByText(/everything except 1 image or PDF/)).toBeOnTheScreen();
});

test('Share backup passes a zip to the share sheet', async () => {
  const phone = await renderSettings();

  await pressButton('Share backup');

  expect(phone.fileSharer.shareFile).toHaveBeenCalledWith({
    path: expect.stringMatching(/\/CageTally-backup-2027-01-07-\d{4}\.zip$/),
    mimeType: 'application/zip',
  });
});

test.each(['Save backup', 'Share backup'])('%s warns first with 49 MB free', async (label) => {
  const phone = await renderSettings();
  jest.spyOn(phone.fileStore, 'getFreeBytes').mockResolvedValue(49_000_000);

  await pressButton(label);

  expect(screen.getByText('Storage is almost full')).toBeOnTheScreen();
});
