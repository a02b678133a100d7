import { getDocumentEntry } from '../../../src/utils/backup/archiveLayout';

function buildEntry(path: string, sizeBytes = 1) {
  return { path, sizeBytes, isDirectory: false };
}

function buildPhotoEntries(count: number) {
  return Array.from({ length: count }, (_, index) => buildEntry(`photos/${index}.jpg`));
}

test.each([
  '../a.jpg',
  'photos/../../a.jpg',
  '/a.jpg',
  '..\\a.jpg',
  'C:\\a.jpg',
  '__MACOSX/../../a',
])('getDocumentEntry refuses the path %s', (path) => {
  const entries = [buildEntry('database.json'), buildEntry(path)];

  expect(() => getDocumentEntry(entries)).toThrow('not safe to open');
});

test.each(['database.json', 'backup/database.json', 'Jobs etc.../2027/database.json'])(
  'getDocumentEntry finds %s',
  (path) => {
    expect(getDocumentEntry([buildEntry(`__MACOSX/${path}`), buildEntry(path)]).path).toBe(path);
  },
);

test('getDocumentEntry accepts 100,000 entries with a 200 MB database.json', () => {
  const entries = [buildEntry('database.json', 200_000_000), ...buildPhotoEntries(99_999)];

  expect(getDocumentEntry(entries).sizeBytes).toBe(200_000_000);
});

test('getDocumentEntry refuses 100,001 entries', () => {
  const entries = [buildEntry('database.json'), ...buildPhotoEntries(100_000)];

  expect(() => getDocumentEntry(entries)).toThrow('up to 100,000 files');
});

test('getDocumentEntry refuses a database.json above 200 MB', () => {
  expect(() => getDocumentEntry([buildEntry('database.json', 200_000_001)])).toThrow(
    'up to 200 MB',
  );
});
