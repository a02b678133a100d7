import { lazy } from 'react';
import { Platform } from 'react-native';
import type { NativeViews } from '../nativeViews/NativeViews';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { NativePdfViewer } from './NativePdfViewer';

export const nativeViews: NativeViews = {
  PdfViewer: NativePdfViewer,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  // Metro evaluates every static import at launch.
  Camera: lazy(async () => ({ default: (await import('./NativeCamera')).NativeCamera })),
  Canvas: lazy(async () => ({ default: (await import('./NativeCanvas')).NativeCanvas })),
};
