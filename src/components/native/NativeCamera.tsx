import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraProps } from '../nativeViews/NativeViews';

export function NativeCamera({ ref, isActive, onReady, onError }: CameraProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  // iOS defaults to HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: async ({ isFlashOn }) => {
        const flashMode = isFlashOn ? 'on' : 'off';
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return filePath;
      },
    }),
    [photoOutput],
  );

  function reportCapabilities(): void {
    onReady({ hasFlash: cameraRef.current?.controller?.device.hasFlash ?? false });
  }

  // Given a position instead of a device, the library reports a missing camera to onError.
  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={reportCapabilities}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
