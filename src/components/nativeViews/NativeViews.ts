import type { RootState } from '@react-three/fiber';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { CalendarDate } from '../../utils/dates/calendarDate';

/** Fills its parent and scrolls through every page. */
export type PdfViewerProps = { uri: string; onError: (error: unknown) => void };

/** A compact control that shows `value` and opens the system calendar. */
export type DatePickerProps = {
  label: string;
  value: CalendarDate;
  minimumDate: CalendarDate;
  /** Not called when the user cancels. */
  onChange: (value: CalendarDate) => void;
  onError: (error: unknown) => void;
};

export type CameraHandle = {
  /** Resolves with the path of a temporary JPEG, which the caller deletes. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
};

/** A viewfinder that fills its parent. `capturePhoto` may be called after `onReady`. */
export type CameraProps = {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: unknown) => void;
};

/**
 * A fiber canvas that fills its parent. It has an orthographic camera and no tone mapping,
 * draws on demand, and ignores touches so that its parent can handle gestures.
 */
export type CanvasProps = { children: ReactNode; onCreated: (state: RootState) => void };

/** `Camera` and `Canvas` are lazy components, so they render inside `Suspense`. */
export type NativeViews = {
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Camera: ComponentType<CameraProps>;
  Canvas: ComponentType<CanvasProps>;
};
