import { toFilePath, toFileUri } from '../../../src/state/native/filePaths';

const pathsAndUris = [
  ['/cache/quote.pdf', 'file:///cache/quote.pdf'],
  ['/Application Support/50% #1?.pdf', 'file:///Application%20Support/50%25%20%231%3F.pdf'],
  ['/cache/Muñoz.pdf', 'file:///cache/Mu%C3%B1oz.pdf'],
];

test.each(pathsAndUris)('toFileUri encodes %s as %s', (path, fileUri) => {
  expect(toFileUri(path)).toBe(fileUri);
});

test.each(pathsAndUris)('toFilePath decodes %s from %s', (path, fileUri) => {
  expect(toFilePath(fileUri)).toBe(path);
});

test('toFilePath rejects a content URI', () => {
  expect(() => toFilePath('content://media/1')).toThrow('received content://media/1');
});
