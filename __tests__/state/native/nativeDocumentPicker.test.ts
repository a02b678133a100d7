import { cacheDirectory, createFile, listCachedNames, privateDirectory } from './mockFileSystem';
import { readFileSync, rmSync } from 'node:fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { getFreeDiskStorage } from 'react-native-device-info';
import { nativeDocumentPicker } from '../../../src/state/native/nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { allFiles: '*/*', zip: 'public.zip-archive' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const path = `${privateDirectory}/backup.zip`;
const uri = 'content://downloads/1';
// iOS rejects with a plain object.
const cancellation = { code: 'OPERATION_CANCELED' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('importZipFile', () => {
  beforeEach(() => {
    jest.mocked(getFreeDiskStorage).mockResolvedValue(1_000_000_000);
    jest.mocked(pick).mockResolvedValue([{ uri, size: 300_000_000 }] as never);
    jest.mocked(keepLocalCopy).mockImplementation(async ({ files: [{ fileName }] }) => {
      const cachedPath = createFile(`${cacheDirectory}/uuid/${fileName}`, 'PK');
      return [{ status: 'success', sourceUri: uri, localUri: `file://${cachedPath}` }];
    });
  });

  test('copies the picked file to outputPath', async () => {
    expect(await nativeDocumentPicker.importZipFile(path)).toBe('completed');
    expect(readFileSync(path, 'utf8')).toBe('PK');
  });

  test.each([
    ['android', '*/*'],
    ['ios', 'public.zip-archive'],
  ] as const)('on %s offers files of type %s', async (platform, type) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await nativeDocumentPicker.importZipFile(path);
    expect(pick).toHaveBeenCalledWith({ type });
  });

  test("deletes the library's cache directory", async () => {
    await nativeDocumentPicker.importZipFile(path);
    expect(listCachedNames()).toEqual([]);
  });

  test('deletes the cached copy when it cannot be moved', async () => {
    createFile(path, 'old');
    await expect(nativeDocumentPicker.importZipFile(path)).rejects.toThrow('already exists');
    expect(listCachedNames()).toEqual([]);
  });

  test('reports a dismissed picker as cancelled', async () => {
    jest.mocked(pick).mockRejectedValue(cancellation);
    expect(await nativeDocumentPicker.importZipFile(path)).toBe('cancelled');
  });

  test('rejects on any other error code', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(nativeDocumentPicker.importZipFile(path)).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  test('rejects when keepLocalCopy resolves with an error status', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri: uri, copyError: 'offline' }]);
    await expect(nativeDocumentPicker.importZipFile(path)).rejects.toThrow('offline');
  });

  test('gives a storage message instead of copying 300 MB into 100 MB', async () => {
    jest.mocked(getFreeDiskStorage).mockResolvedValue(100_000_000);
    await expect(nativeDocumentPicker.importZipFile(path)).rejects.toMatchObject({
      name: 'UserFacingError',
      message: expect.stringContaining('storage'),
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('copies the file when the free space is unknown', async () => {
    jest.mocked(getFreeDiskStorage).mockResolvedValue(-1);
    expect(await nativeDocumentPicker.importZipFile(path)).toBe('completed');
  });
});

describe('exportFile', () => {
  const request = { path, mimeType: 'application/zip' };

  beforeEach(() => {
    createFile(path, 'PK');
    jest.mocked(saveDocuments).mockResolvedValue([{ uri, name: 'backup.zip', error: null }]);
  });

  test('saves a copy under the current file name', async () => {
    expect(await nativeDocumentPicker.exportFile(request)).toBe('completed');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [`file://${path}`],
      mimeType: 'application/zip',
      fileName: 'backup.zip',
      copy: true,
    });
  });

  test('reports a dismissed picker as cancelled', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(cancellation);
    expect(await nativeDocumentPicker.exportFile(request)).toBe('cancelled');
  });

  test('rejects when saveDocuments resolves with an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri, name: null, error: 'No output stream' }]);
    await expect(nativeDocumentPicker.exportFile(request)).rejects.toThrow('No output stream');
  });

  test('rejects a missing file without opening the picker', async () => {
    rmSync(path);
    await expect(nativeDocumentPicker.exportFile(request)).rejects.toThrow('not a file');
    expect(saveDocuments).not.toHaveBeenCalled();
  });
});
