import { cacheDirectory, createFile, privateDirectory } from './mockFileSystem';
import Share from 'react-native-share';
import { nativeFileSharer } from '../../../src/state/native/nativeFileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const request = { path: `${cacheDirectory}/temporary/Quote-1.pdf`, mimeType: 'application/pdf' };

beforeEach(() => {
  jest.mocked(Share.open).mockReset().mockResolvedValue({ success: true, message: 'mail' });
  createFile(request.path, '%PDF');
});

test('shareFile completes when the user picks an app', async () => {
  expect(await nativeFileSharer.shareFile(request)).toBe('completed');
});

test('shareFile passes the file URI and the MIME type', async () => {
  await nativeFileSharer.shareFile(request);
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${request.path}`, type: 'application/pdf' }),
  );
});

test('shareFile reports a dismissed sheet as cancelled', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  });
  expect(await nativeFileSharer.shareFile(request)).toBe('cancelled');
});

test('shareFile rejects when the system cannot share', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));
  await expect(nativeFileSharer.shareFile(request)).rejects.toThrow('not_available');
});

test('shareFile rejects a path outside temporaryDirectory', async () => {
  const path = createFile(`${privateDirectory}/Quote-1.pdf`, '%PDF');
  await expect(nativeFileSharer.shareFile({ ...request, path })).rejects.toThrow(
    'path must be inside temporaryDirectory',
  );
});

test('shareFile rejects a missing file', async () => {
  const path = `${cacheDirectory}/temporary/missing.pdf`;
  await expect(nativeFileSharer.shareFile({ ...request, path })).rejects.toThrow('not a file');
});
