import { lazy } from 'react';
import type { NativeViews } from '../../src/components/nativeViews/NativeViews';
import { BrowserCamera } from './BrowserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';

export const browserViews: NativeViews = {
  PdfViewer: BrowserPdfViewer,
  DatePicker: BrowserDatePicker,
  Camera: BrowserCamera,
  Canvas: lazy(async () => ({ default: (await import('./BrowserCanvas')).BrowserCanvas })),
};
