import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/Services';
import { createSqlDriverOpener } from './createSqlDriverOpener';
import { nativeCameraPermission } from './nativeCameraPermission';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeFileStore } from './nativeFileStore';
import { nativeImageProcessor } from './nativeImageProcessor';
import { nativePdfRenderer } from './nativePdfRenderer';
import { nativePhotoLibrary } from './nativePhotoLibrary';
import { nativePrinter } from './nativePrinter';
import {
  nativeBackButton,
  nativeHaptics,
  nativeLinkOpener,
  nativePreferences,
} from './nativeSystemServices';
import { nativeZipArchiver } from './nativeZipArchiver';
import { readNativeLocale } from './readNativeLocale';

export function createNativeServices(): Services {
  return {
    openSqlDriver: createSqlDriverOpener(),
    createId: randomUUID,
    locale: readNativeLocale(),
    clock: { getCurrentTime: () => new Date() },
    preferences: nativePreferences,
    fileStore: nativeFileStore,
    pdfRenderer: nativePdfRenderer,
    printer: nativePrinter,
    fileSharer: nativeFileSharer,
    documentPicker: nativeDocumentPicker,
    zipArchiver: nativeZipArchiver,
    imageProcessor: nativeImageProcessor,
    photoLibrary: nativePhotoLibrary,
    cameraPermission: nativeCameraPermission,
    linkOpener: nativeLinkOpener,
    backButton: nativeBackButton,
    haptics: nativeHaptics,
  };
}
