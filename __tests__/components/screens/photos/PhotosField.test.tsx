import { screen } from '@testing-library/react-native';
import { readPhoneDataset } from '../../../support/backups';
import { readStoredState } from '../../../support/readStoredState';
import {
  enterText,
  goBack,
  pressButton,
  pressButtons,
  setSwitch,
} from '../../../support/userActions';
import { renderPanelEditor, setLibraryImages } from '../../../support/userFlows';

async function renderWithPickedImages(contents: (string | null)[]) {
  const phone = await renderPanelEditor();
  setLibraryImages(phone, contents);
  await pressButton('Choose photos');
  return phone;
}

test('the camera takes several photos in a row, with the selected flash', async () => {
  const phone = await renderPanelEditor();

  await pressButtons('Take photo', 'Take photo');
  await setSwitch('Flash', true);
  await pressButtons('Take photo', 'Done', 'Save');

  const { rows, files } = await readStoredState(phone);
  expect(rows.photos.map(({ filePath }) => files[filePath!]).sort()).toEqual([
    'photo',
    'photo with flash',
  ]);
});

test('a picked image is resized to 2048 px at JPEG quality 0.7', async () => {
  const phone = await renderWithPickedImages(['image']);

  expect(phone.imageProcessor.resizeImage.mock.calls[0][0]).toMatchObject({
    maxLongEdgePx: 2048,
    encoding: { format: 'jpeg', quality: 0.7 },
  });
});

test('an unreadable image gets a message, and the other picks are kept', async () => {
  await renderWithPickedImages(['first', null, 'third']);

  expect(screen.getByRole('alert')).toHaveTextContent(/^1 photo could not be added/);
  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(2);
});

test('a caption is saved with the panel', async () => {
  const phone = await renderWithPickedImages(['image']);

  await pressButton(/^Photo 1/);
  await enterText('Caption', 'Branch damage');
  await pressButtons('Done', 'Save');

  expect((await readPhoneDataset(phone)).photos).toMatchObject([
    { caption: 'Branch damage', isIncludedInQuote: true },
  ]);
});

test('deleting a saved photo deletes its files', async () => {
  const phone = await renderWithPickedImages(['image']);
  await pressButtons('Save', /^F1,/);

  await pressButtons(/^Photo 1/, 'Delete photo', 'Delete', 'Save');

  expect([...phone.fileStore.files.keys()]).toEqual([]);
});

test('discarding the draft leaves no file', async () => {
  const phone = await renderWithPickedImages(['image']);

  await goBack();
  await pressButton('Discard');

  expect([...phone.fileStore.files.keys()]).toEqual([]);
});

test('less than 50 MB of free storage warns before the camera opens', async () => {
  const phone = await renderPanelEditor();
  jest.spyOn(phone.fileStore, 'getFreeBytes').mockResolvedValue(49_000_000);

  await pressButton('Take photo');

  expect(screen.getByRole('heading', { name: 'Storage is almost full' })).toBeOnTheScreen();
});
