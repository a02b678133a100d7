import { VisionCamera } from 'react-native-vision-camera';
import { nativeCameraPermission } from '../../../src/state/native/nativeCameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
}));

beforeEach(() => {
  jest.mocked(VisionCamera.requestCameraPermission).mockReset();
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', 'not-determined');
});

test.each([true, false])("requestAccess resolves with the prompt's %s", async (isGranted) => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(isGranted);
  expect(await nativeCameraPermission.requestAccess()).toBe(isGranted);
});

test('requestAccess does not prompt when access is already granted', async () => {
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', 'authorized');
  expect(await nativeCameraPermission.requestAccess()).toBe(true);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
