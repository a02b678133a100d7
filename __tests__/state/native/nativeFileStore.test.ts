import { cacheDirectory, createFile, privateDirectory } from './mockFileSystem';
import { existsSync, readFileSync } from 'node:fs';
import { getFreeDiskStorage } from 'react-native-device-info';
import { nativeFileStore } from '../../../src/state/native/nativeFileStore';

const sourcePath = `${cacheDirectory}/source.txt`;
const targetDirectory = `${privateDirectory}/photos`;
const targetPath = `${targetDirectory}/target.txt`;

test('writeText creates the parent directory and readText returns the same text', async () => {
  await nativeFileStore.writeText(targetPath, 'Muñoz 8′6″');
  expect(await nativeFileStore.readText(targetPath)).toBe('Muñoz 8′6″');
});

test.each([
  ['readBase64', 'YWJj'],
  ['getFileSize', 3],
  ['hasFile', true],
  ['hashFile', 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'],
] as const)('%s gives %s for a file that holds "abc"', async (methodName, expected) => {
  createFile(sourcePath, 'abc');
  expect(await nativeFileStore[methodName](sourcePath)).toBe(expected);
});

test.each([
  ['a missing path', targetPath],
  ['a directory', privateDirectory],
])('hasFile is false for %s', async (_description, path) => {
  expect(await nativeFileStore.hasFile(path)).toBe(false);
});

describe.each(['copyFile', 'moveFile'] as const)('%s', (methodName) => {
  test('creates the parent directory', async () => {
    createFile(sourcePath, 'new');
    await nativeFileStore[methodName](sourcePath, targetPath);
    expect(readFileSync(targetPath, 'utf8')).toBe('new');
  });

  test('rejects instead of overwriting the target', async () => {
    createFile(sourcePath, 'new');
    createFile(targetPath, 'old');
    await expect(nativeFileStore[methodName](sourcePath, targetPath)).rejects.toThrow(
      'targetPath already exists',
    );
    expect(readFileSync(targetPath, 'utf8')).toBe('old');
  });
});

test('deletePath deletes a directory tree', async () => {
  createFile(targetPath, 'abc');
  await nativeFileStore.deletePath(targetDirectory);
  expect(existsSync(targetDirectory)).toBe(false);
});

test('deletePath accepts a missing path', async () => {
  await expect(nativeFileStore.deletePath(targetPath)).resolves.toBeUndefined();
});

test('listFileNames gives only the direct entries', async () => {
  createFile(targetPath, 'abc');
  expect(await nativeFileStore.listFileNames(privateDirectory)).toEqual(['photos']);
});

test('listFileNames is empty for a missing directory', async () => {
  expect(await nativeFileStore.listFileNames(targetDirectory)).toEqual([]);
});

test.each([
  [5_000_000, 5_000_000],
  [-1, null],
  [0, null],
])('getFreeBytes maps a reported %d to %s', async (reportedBytes, expected) => {
  jest.mocked(getFreeDiskStorage).mockResolvedValue(reportedBytes);
  expect(await nativeFileStore.getFreeBytes()).toBe(expected);
});
