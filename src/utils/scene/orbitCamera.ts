import type { Point } from '../geometry/buildPanelOutline';
import type { Size } from './viewports';

export type OrbitCamera = {
  /** Positive moves the viewer toward the right wall. */
  yawDegrees: number;
  /** The viewer's elevation above the ground. */
  pitchDegrees: number;
  /** At 1 the model fits its viewport. */
  zoom: number;
  /** Of the model from the center of its viewport, in dp with y down. */
  offset: Point;
};

export const DEFAULT_CAMERA: OrbitCamera = {
  yawDegrees: 32,
  pitchDegrees: 27,
  zoom: 1,
  offset: { x: 0, y: 0 },
};

/** One step of a pinch. The focal points are relative to the center of the viewport. */
export type PinchStep = { scaleChange: number; previousFocalPoint: Point; focalPoint: Point };

const ORBIT_DEGREES_PER_DP = 0.5;
const MIN_PITCH_DEGREES = 2;
const MAX_PITCH_DEGREES = 90;
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 12;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** The near side of the model follows `drag`, which is in dp with y down. */
export function orbitCamera(camera: OrbitCamera, drag: Point): OrbitCamera {
  const pitchDegrees = camera.pitchDegrees + drag.y * ORBIT_DEGREES_PER_DP;
  return {
    ...camera,
    yawDegrees: camera.yawDegrees - drag.x * ORBIT_DEGREES_PER_DP,
    pitchDegrees: clampValue(pitchDegrees, MIN_PITCH_DEGREES, MAX_PITCH_DEGREES),
  };
}

/** The point under the fingers stays under them, as long as the model stays in its viewport. */
export function zoomCamera(camera: OrbitCamera, step: PinchStep, viewportSize: Size): OrbitCamera {
  const zoom = clampValue(camera.zoom * step.scaleChange, MIN_ZOOM, MAX_ZOOM);
  const getOffset = (axis: keyof Point, viewportLength: number): number => {
    const focalDistance = camera.offset[axis] - step.previousFocalPoint[axis];
    const offset = step.focalPoint[axis] + (focalDistance * zoom) / camera.zoom;
    const maxOffset = (Math.max(zoom - 1, 0) * viewportLength) / 2;
    return clampValue(offset, -maxOffset, maxOffset);
  };
  const offset = { x: getOffset('x', viewportSize.width), y: getOffset('y', viewportSize.height) };
  return { ...camera, zoom, offset };
}
