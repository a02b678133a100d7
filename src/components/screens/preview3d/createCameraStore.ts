import { DEFAULT_CAMERA, type OrbitCamera } from '../../../utils/scene/orbitCamera';

export type CameraStore = {
  getCamera: () => OrbitCamera;
  setCamera: (camera: OrbitCamera) => void;
  resetCamera: () => void;
  /** Returns the function that unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void;
};

/** Holds the camera outside React state, so that a gesture causes no render. */
export function createCameraStore(): CameraStore {
  let currentCamera = DEFAULT_CAMERA;
  const listeners = new Set<() => void>();

  function setCamera(camera: OrbitCamera): void {
    currentCamera = camera;
    listeners.forEach((listener) => listener());
  }

  return {
    getCamera: () => currentCamera,
    setCamera,
    resetCamera: () => setCamera(DEFAULT_CAMERA),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
