import { strToU8, unzipSync, zipSync } from 'fflate';
import { discardBackup, inspectBackup } from '../../../src/state/backup/inspectBackup';
import {
  createPhone,
  createZip,
  editZipDocument,
  editZipEntries,
  ignoreProgress,
  inspectZip,
  listTemporaryPaths,
} from '../../support/backups';
import { buildProject } from '../../support/builders';
import { buildDataset, buildFullDataset } from '../../support/datasetBuilders';
import { readStoredState } from '../../support/readStoredState';

let validZip: Uint8Array;

beforeAll(async () => {
  validZip = await createZip(buildFullDataset());
});

function setEntry(path: string, text: string) {
  return editZipEntries(validZip, (entries) => (entries[path] = strToU8(text)));
}

test.each<[string, () => Uint8Array, string]>([
  ['a file of 0 bytes', () => new Uint8Array(), 'This file is empty.'],
  ['a zip without entries', () => zipSync({}), 'This file is empty.'],
  ['a file that is not a zip', () => strToU8('%PDF-1.7 and more'), 'This is not a zip file.'],
  ['a truncated zip', () => validZip.slice(0, -200), 'This file is incomplete or damaged.'],
  [
    'a zip without database.json',
    () => zipSync({ 'notes.txt': strToU8('text') }),
    'not a CageTally backup',
  ],
  [
    'another app’s database.json',
    () => setEntry('database.json', '{"schemaVersion":1}'),
    'not a CageTally backup',
  ],
  [
    'a zip of two backups',
    () => zipSync({ first: unzipSync(validZip), second: unzipSync(validZip) }),
    'more than one backup',
  ],
  [
    'malformed JSON',
    () => setEntry('database.json', '{"format":'),
    'job data in this backup is damaged',
  ],
  [
    'a newer schema',
    () => setEntry('database.json', '{"format":"cagetally-backup","schemaVersion":2}'),
    'newer version of CageTally',
  ],
  [
    'an invalid row',
    () => editZipDocument(validZip, ({ tables }) => (tables.panels[1]!.widthUm = 0)),
    'not valid (tables.panels.1.widthUm',
  ],
  [
    'a broken reference',
    () => editZipDocument(validZip, ({ tables }) => (tables.materials = [])),
    'refers to an item that it does not hold',
  ],
  [
    'a missing file',
    () => editZipEntries(validZip, (entries) => delete entries['quotes/quote-1.pdf']),
    'missing from this backup (quotes/quote-1.pdf)',
  ],
  [
    'an altered file of the same size',
    () => setEntry('logo/logo-1.png', 'BYTES of logo/logo-1.png'),
    'changed or damaged (logo/logo-1.png)',
  ],
  ['a path outside the archive', () => setEntry('../outside.txt', 'text'), 'not safe to open'],
])('inspectBackup refuses %s and changes nothing', async (_input, createBytes, message) => {
  const phone = await createPhone(buildFullDataset());
  const initialState = await readStoredState(phone);

  await expect(inspectZip(phone, createBytes())).rejects.toMatchObject({
    name: 'UserFacingError',
    message: expect.stringContaining(message),
  });

  expect(await readStoredState(phone)).toEqual(initialState);
  expect(listTemporaryPaths(phone)).toEqual([]);
});

test('a 300 MB backup with 100 MB free gets a storage message before extraction', async () => {
  const phone = await createPhone();
  const extractArchive = jest.spyOn(phone.zipArchiver, 'extractArchive');
  jest.spyOn(phone.fileStore, 'getFreeBytes').mockResolvedValue(100_000_000);
  jest.spyOn(phone.zipArchiver, 'listEntries').mockResolvedValue([
    { path: 'database.json', sizeBytes: 1_000_000, isDirectory: false },
    { path: 'quotes/quote-1.pdf', sizeBytes: 299_000_000, isDirectory: false },
  ]);

  await expect(inspectZip(phone, validZip)).rejects.toThrow(
    'There is not enough storage space: this needs 302 MB. Free up 202 MB and try again.',
  );
  expect(extractArchive).not.toHaveBeenCalled();
});

test('inspectBackup proceeds when the free space is unknown', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.fileStore, 'getFreeBytes').mockResolvedValue(null);

  const { summary } = await inspectZip(phone, validZip);

  expect(summary.backupCounts.projectCount).toBe(1);
});

test('inspectBackup refuses an extraction that resolves without output', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.zipArchiver, 'extractArchive').mockResolvedValue();

  await expect(inspectZip(phone, validZip)).rejects.toThrow('incomplete or damaged');
});

test('inspectBackup explains a failed copy of the picked file', async () => {
  const phone = await createPhone();
  phone.documentPicker.importZipFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(inspectBackup(phone, ignoreProgress)).rejects.toThrow('Free up storage space');
});

test('inspectBackup resolves with null when the picker is cancelled', async () => {
  expect(await inspectBackup(await createPhone(), ignoreProgress)).toBeNull();
});

test('the summary counts the contents of the backup', async () => {
  const { summary } = await inspectZip(await createPhone(), validZip);

  expect(summary.backupCounts).toEqual({
    projectCount: 1,
    panelCount: 2,
    photoCount: 3,
    quoteVersionCount: 1,
    signatureCount: 1,
    materialCount: 2,
    savedChargeCount: 1,
  });
});

test('the summary names the projects that the backup lacks', async () => {
  const projects = [buildProject(), buildProject({ id: 'project-2', customerName: 'Okafor' })];

  const { summary } = await inspectZip(await createPhone(buildDataset({ projects })), validZip);

  expect(summary.localOnlyCustomerNames).toEqual(['Okafor']);
});

test('discardBackup deletes the extracted files', async () => {
  const phone = await createPhone();

  await discardBackup(phone, await inspectZip(phone, validZip));

  expect(listTemporaryPaths(phone)).toEqual([]);
});
