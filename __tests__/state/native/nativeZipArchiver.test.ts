import { cacheDirectory, createFile } from './mockFileSystem';
import { appendFileSync, readFileSync } from 'node:fs';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { nativeZipArchiver } from '../../../src/state/native/nativeZipArchiver';

jest.mock('react-native-zip-archive', () => ({
  zip: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
}));

const directory = `${cacheDirectory}/contents`;
const zipPath = `${cacheDirectory}/export/backup.zip`;

beforeEach(() => {
  jest.mocked(zip).mockImplementation(async (_source, target) => {
    appendFileSync(target, 'PK');
    return target;
  });
});

test('createArchive creates the parent directory of zipPath', async () => {
  await nativeZipArchiver.createArchive(directory, zipPath);
  expect(readFileSync(zipPath, 'utf8')).toBe('PK');
});

test('createArchive rejects instead of appending to an existing archive', async () => {
  createFile(zipPath, 'old');
  await expect(nativeZipArchiver.createArchive(directory, zipPath)).rejects.toThrow(
    'already exists',
  );
  expect(readFileSync(zipPath, 'utf8')).toBe('old');
});

test('listEntries gives the uncompressed size of each entry', async () => {
  jest.mocked(listContents).mockResolvedValue([
    { path: 'photos/', size: 0, compressedSize: 2, isDirectory: true, isEncrypted: false },
    { path: 'data.json', size: 900, compressedSize: 80, isDirectory: false, isEncrypted: false },
  ]);
  expect(await nativeZipArchiver.listEntries(zipPath)).toEqual([
    { path: 'photos/', sizeBytes: 0, isDirectory: true },
    { path: 'data.json', sizeBytes: 900, isDirectory: false },
  ]);
});

test('listEntries rejects an invalid archive', async () => {
  const error = { code: 'ERR_CORRUPT_ARCHIVE' };
  jest.mocked(listContents).mockRejectedValue(error);
  await expect(nativeZipArchiver.listEntries(zipPath)).rejects.toBe(error);
});

test('extractArchive extracts zipPath into outputDirectory', async () => {
  jest.mocked(unzip).mockResolvedValue(directory);
  await nativeZipArchiver.extractArchive(zipPath, directory);
  expect(unzip).toHaveBeenLastCalledWith(zipPath, directory);
});

test('extractArchive rejects a path traversal', async () => {
  const error = { code: 'ERR_UNSAFE_PATH' };
  jest.mocked(unzip).mockRejectedValue(error);
  await expect(nativeZipArchiver.extractArchive(zipPath, directory)).rejects.toBe(error);
});
