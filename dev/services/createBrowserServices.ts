import type { Services } from '../../src/state/services/Services';
import type { BackButton } from '../../src/state/services/systemServices';
import { browserDocumentServices } from './browserDocumentServices';
import { browserFileStore } from './browserFileStore';
import { browserImageServices } from './browserImageServices';
import { getBrowserLocale } from './getBrowserLocale';
import { openBrowserSqlDriver } from './openBrowserSqlDriver';

/** The Escape key stands in for Android's back button. */
function createEscapeKeyBackButton(): BackButton {
  const listeners = new Set<() => void>();
  window.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') [...listeners].at(-1)?.();
  });
  return {
    interceptPresses: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createBrowserServices(): Services {
  return {
    ...browserDocumentServices,
    ...browserImageServices,
    openSqlDriver: openBrowserSqlDriver,
    createId: () => crypto.randomUUID(),
    locale: getBrowserLocale(),
    clock: { getCurrentTime: () => new Date() },
    preferences: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    fileStore: browserFileStore,
    linkOpener: {
      openUrl: async (url) => void window.open(url),
      openAppSettings: async () => alert('On a phone, this opens the system settings.'),
    },
    backButton: createEscapeKeyBackButton(),
    haptics: { playKeyPress: () => undefined },
  };
}
