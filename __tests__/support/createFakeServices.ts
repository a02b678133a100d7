import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/services/createSqlJsDriver';
import type { Services } from '../../src/state/services/Services';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeZipArchiver } from './createFakeZipArchiver';
import { US_LOCALE } from './locales';

/** Starts at local noon on 2027-01-07 and advances one second per reading. */
function createFakeClock() {
  let timeMs = new Date(2027, 0, 7, 12).getTime();
  return {
    getCurrentTime: () => new Date((timeMs += 1000)),
    setCurrentTime: (date: Date) => void (timeMs = date.getTime()),
  };
}

function createFakePreferences() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
}

function createFakeBackButton() {
  const listeners = new Set<() => void>();
  return {
    interceptPresses: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressButton: () => [...listeners].at(-1)?.(),
  };
}

/**
 * One simulated phone with real SQLite. Launching twice with the same services is a relaunch.
 * A rendered "PDF" holds its HTML, and a resized image holds the bytes of its source.
 */
export async function createFakeServices({ locale = US_LOCALE } = {}) {
  const sqlJs = await initSqlJs();
  const sqlDriver = createSqlJsDriver(new sqlJs.Database());
  const fileStore = createFakeFileStore();
  const services = {
    openSqlDriver: async () => sqlDriver,
    createId: () => randomUUID(),
    locale,
    clock: createFakeClock(),
    preferences: createFakePreferences(),
    fileStore,
    pdfRenderer: {
      renderPdf: jest.fn(({ html, outputPath }) => fileStore.writeText(outputPath, html)),
    },
    printer: { printPdf: jest.fn().mockResolvedValue('completed') },
    fileSharer: { shareFile: jest.fn().mockResolvedValue('completed') },
    documentPicker: {
      importZipFile: jest.fn().mockResolvedValue('cancelled'),
      exportFile: jest.fn().mockResolvedValue('completed'),
    },
    zipArchiver: createFakeZipArchiver(fileStore),
    imageProcessor: {
      resizeImage: jest.fn(({ sourcePath, outputPath }) =>
        fileStore.copyFile(sourcePath, outputPath),
      ),
    },
    photoLibrary: { pickImages: jest.fn().mockResolvedValue([]) },
    cameraPermission: { requestAccess: jest.fn().mockResolvedValue(true) },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    backButton: createFakeBackButton(),
    haptics: { playKeyPress: jest.fn() },
  } satisfies Services;
  return { ...services, sqlDriver };
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
