import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { Point } from '../../../utils/geometry/buildPanelOutline';
import { orbitCamera, zoomCamera } from '../../../utils/scene/orbitCamera';
import {
  findNearestViewport,
  getOffsetFromCenter,
  type Viewport,
} from '../../../utils/scene/viewports';
import type { CameraStore } from './createCameraStore';

/** A touch that moves further is an orbit and can no longer become a tap. */
const MAX_TAP_DISTANCE = 8;

/** The callbacks run on the JavaScript thread, which owns the scene. */
export function createSceneGesture(
  cameraStore: CameraStore,
  viewports: readonly Viewport[],
  onTap: (point: Point) => void,
): ComposedGesture {
  const orbit = Gesture.Pan()
    .withTestId('scene-orbit')
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      cameraStore.setCamera(orbitCamera(cameraStore.getCamera(), { x: changeX, y: changeY }));
    });

  // The worklets plugin gives each callback its own copy of a variable, so they share an object.
  const focalPoints = { start: { x: 0, y: 0 }, previous: { x: 0, y: 0 } };
  const pinch = Gesture.Pinch()
    .withTestId('scene-pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      focalPoints.start = { x: focalX, y: focalY };
      focalPoints.previous = focalPoints.start;
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const point = { x: focalX, y: focalY };
      const viewport = findNearestViewport(viewports, focalPoints.start);
      const step = {
        scaleChange,
        previousFocalPoint: getOffsetFromCenter(viewport, focalPoints.previous),
        focalPoint: getOffsetFromCenter(viewport, point),
      };
      focalPoints.previous = point;
      cameraStore.setCamera(zoomCamera(cameraStore.getCamera(), step, viewport));
    });

  const tap = Gesture.Tap()
    .withTestId('scene-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) onTap({ x, y });
    });

  return Gesture.Race(Gesture.Simultaneous(orbit, pinch), tap);
}
