import { createFile, privateDirectory } from './mockFileSystem';
import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { printAsync } from 'expo-print';
import { nativePrinter } from '../../../src/state/native/nativePrinter';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const path = `${privateDirectory}/quote.pdf`;

beforeEach(() => {
  jest.mocked(printAsync).mockReset();
  createFile(path, '%PDF');
});

function rejectWithCode(code: string) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('printPdf completes when the library resolves', async () => {
  expect(await nativePrinter.printPdf(path)).toBe('completed');
});

test('printPdf passes a file URI that stays readable after path is deleted', async () => {
  await nativePrinter.printPdf(path);
  rmSync(path);
  const [{ uri }] = jest.mocked(printAsync).mock.lastCall!;
  expect(readFileSync(fileURLToPath(uri!), 'utf8')).toBe('%PDF');
});

test('printPdf reports ERR_PRINT_INCOMPLETE as cancelled', async () => {
  rejectWithCode('ERR_PRINT_INCOMPLETE');
  expect(await nativePrinter.printPdf(path)).toBe('cancelled');
});

test.each(['ERR_PRINTING_JOB_FAILED', 'ERR_INVALID_URL'])(
  'printPdf rejects on %s',
  async (code) => {
    rejectWithCode(code);
    await expect(nativePrinter.printPdf(path)).rejects.toMatchObject({ code });
  },
);

test('printPdf rejects a missing file without opening the dialog', async () => {
  rmSync(path);
  await expect(nativePrinter.printPdf(path)).rejects.toMatchObject({ code: 'ENOENT' });
  expect(printAsync).not.toHaveBeenCalled();
});
