import { cacheDirectory, createFile, listCachedNames, privateDirectory } from './mockFileSystem';
import { readFileSync } from 'node:fs';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { nativePdfRenderer } from '../../../src/state/native/nativePdfRenderer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const request = {
  html: '<html><head></head><body>Quote</body></html>',
  pageSetup: { widthPt: 595, heightPt: 842, marginPt: 42 },
  outputPath: `${privateDirectory}/quotes/1.pdf`,
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    createFile(`${cacheDirectory}/print 1.pdf`, '%PDF');
    return { uri: `file://${cacheDirectory}/print%201.pdf`, numberOfPages: 1 };
  });
});

afterEach(() => jest.useRealTimers());

function hangNextRender() {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => undefined));
}

test('renderPdf moves the rendered file to outputPath', async () => {
  await nativePdfRenderer.renderPdf(request);
  expect(readFileSync(request.outputPath, 'utf8')).toBe('%PDF');
  expect(listCachedNames()).toEqual([]);
});

test('renderPdf sets the margins with an option on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await nativePdfRenderer.renderPdf(request);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<html><head></head><body>Quote</body></html>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
  });
});

test('renderPdf sets the margins with CSS on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await nativePdfRenderer.renderPdf(request);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<html><head><style>@page { margin: 42pt; }</style></head><body>Quote</body></html>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test("renderPdf rejects with the library's error", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('write failed'));
  await expect(nativePdfRenderer.renderPdf(request)).rejects.toThrow('write failed');
});

test('renderPdf deletes the rendered file when it cannot be moved', async () => {
  createFile(request.outputPath, 'old');
  await expect(nativePdfRenderer.renderPdf(request)).rejects.toThrow('already exists');
  expect(listCachedNames()).toEqual([]);
});

test('renderPdf times out after two minutes', async () => {
  hangNextRender();
  const result = nativePdfRenderer.renderPdf(request).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await result).toBe('printToFileAsync timed out after 120000 ms');
});

test('renderPdf starts a second render only after the first has settled', async () => {
  hangNextRender();
  const results = Promise.allSettled([
    nativePdfRenderer.renderPdf(request),
    nativePdfRenderer.renderPdf(request),
  ]);
  await jest.advanceTimersByTimeAsync(119_999);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
