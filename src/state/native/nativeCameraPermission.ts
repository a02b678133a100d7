import type * as CameraLibrary from 'react-native-vision-camera';
import type { CameraPermission } from '../services/imageServices';

export const nativeCameraPermission: CameraPermission = {
  requestAccess: async () => {
    // Evaluating the library enumerates the cameras, which a static import would do at launch.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { VisionCamera }: typeof CameraLibrary = require('react-native-vision-camera');
    if (VisionCamera.cameraPermissionStatus === 'authorized') return true;
    return VisionCamera.requestCameraPermission();
  },
};
