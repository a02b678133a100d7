import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Camera, type CameraViewProps, usePhotoOutput } from 'react-native-vision-camera';
import { NativeCamera } from '../../../src/components/native/NativeCamera';
import type { CameraHandle } from '../../../src/components/nativeViews/NativeViews';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(), usePhotoOutput: jest.fn() }));

function renderCamera({ hasFlash = true, isActive = true } = {}) {
  const capturePhotoToFile = jest.fn().mockResolvedValue({ filePath: '/tmp/photo.jpg' });
  jest.mocked(usePhotoOutput).mockReturnValue({ capturePhotoToFile } as never);
  jest.mocked(Camera).mockImplementation(function MockCamera({ ref }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ controller: { device: { hasFlash } } }) as never);
    return null;
  });
  const ref = createRef<CameraHandle>();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(<NativeCamera ref={ref} isActive={isActive} {...callbacks} />);
  const [libraryProps] = jest.mocked(Camera).mock.lastCall!;
  return { ...callbacks, handle: ref.current!, libraryProps, capturePhotoToFile };
}

test('NativeCamera is not ready before the session starts', () => {
  expect(renderCamera().onReady).not.toHaveBeenCalled();
});

test.each([true, false])('NativeCamera reports hasFlash %s when the session starts', (hasFlash) => {
  const { libraryProps, onReady } = renderCamera({ hasFlash });
  libraryProps.onStarted!();
  expect(onReady).toHaveBeenCalledWith({ hasFlash });
});

test('NativeCamera stops the session while it is inactive', () => {
  expect(renderCamera({ isActive: false }).libraryProps.isActive).toBe(false);
});

test('NativeCamera reports a session error', () => {
  const { libraryProps, onError } = renderCamera();
  libraryProps.onError!(new Error('No back camera'));
  expect(onError).toHaveBeenCalledWith(new Error('No back camera'));
});

test('capturePhoto resolves with the path of a JPEG', async () => {
  const { handle } = renderCamera();
  expect(await handle.capturePhoto({ isFlashOn: false })).toBe('/tmp/photo.jpg');
  expect(usePhotoOutput).toHaveBeenLastCalledWith({ containerFormat: 'jpeg' });
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('capturePhoto maps isFlashOn %s to flashMode %s', async (isFlashOn, flashMode) => {
  const { handle, capturePhotoToFile } = renderCamera();
  await handle.capturePhoto({ isFlashOn });
  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
});

test('capturePhoto rejects when the capture fails', async () => {
  const { handle, capturePhotoToFile } = renderCamera();
  capturePhotoToFile.mockRejectedValue(new Error('Camera is closed'));
  await expect(handle.capturePhoto({ isFlashOn: false })).rejects.toThrow('Camera is closed');
});
