import type { Locale } from '../../utils/model/locale';
import type { DocumentPicker, FileSharer, PdfRenderer, Printer } from './documentServices';
import type { FileStore } from './FileStore';
import type { CameraPermission, ImageProcessor, PhotoLibrary } from './imageServices';
import type { SqlDriver } from './SqlDriver';
import type { BackButton, Clock, Haptics, LinkOpener, Preferences } from './systemServices';
import type { ZipArchiver } from './ZipArchiver';

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export type Services = {
  /** Called again when the user retries a failed launch. */
  openSqlDriver: () => Promise<SqlDriver>;
  createId: () => string;
  locale: Locale;
  clock: Clock;
  preferences: Preferences;
  fileStore: FileStore;
  pdfRenderer: PdfRenderer;
  printer: Printer;
  fileSharer: FileSharer;
  documentPicker: DocumentPicker;
  zipArchiver: ZipArchiver;
  imageProcessor: ImageProcessor;
  photoLibrary: PhotoLibrary;
  cameraPermission: CameraPermission;
  linkOpener: LinkOpener;
  backButton: BackButton;
  haptics: Haptics;
};
