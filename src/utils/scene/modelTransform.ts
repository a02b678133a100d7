import { RADIANS_PER_DEGREE } from '../layout/angles';
import { type Bounds, getExtent } from '../layout/bounds';
import type { Vector3 } from '../layout/vector3';
import { DEFAULT_CAMERA, type OrbitCamera } from './orbitCamera';
import { convertToScenePoint, type Size } from './viewports';

type Triple = [x: number, y: number, z: number];

/** `rotation` is in radians in XYZ order, and applies before `scale` and `position`. */
export type ModelTransform = { rotation: Triple; scale: Triple; position: Triple };

/** A model's size on screen, in model units. `centerY` is measured up from its origin. */
export type ProjectedSize = Size & { centerY: number };

const VIEWPORT_FILL_RATIO = { width: 0.96, height: 0.84 };
/** Depth does not scale with zoom, so the model stays between the near and far planes. */
const DEPTH_SCALE = 1_500;

/** The width holds at every yaw, and the height holds for `DEFAULT_CAMERA`. */
export function measureProjectedSize(vertices: readonly Vector3[]): ProjectedSize {
  const yaw = DEFAULT_CAMERA.yawDegrees * RADIANS_PER_DEGREE;
  const pitch = DEFAULT_CAMERA.pitchDegrees * RADIANS_PER_DEGREE;
  const up = {
    x: -Math.sin(yaw) * Math.sin(pitch),
    y: Math.cos(pitch),
    z: -Math.cos(yaw) * Math.sin(pitch),
  };
  const { start, end } = getExtent(vertices.map(({ x, y, z }) => x * up.x + y * up.y + z * up.z));
  const radius = getExtent(vertices.map(({ x, z }) => Math.hypot(x, z))).end;
  return { width: 2 * radius, height: end - start, centerY: (start + end) / 2 };
}

/** The scene's own camera is fixed, so that all viewports draw in one pass. The model moves. */
export function getModelTransform(
  projectedSize: ProjectedSize,
  camera: OrbitCamera,
  viewport: Bounds,
  canvasSize: Size,
): ModelTransform {
  const fittedScale = Math.min(
    (viewport.width * VIEWPORT_FILL_RATIO.width) / projectedSize.width,
    (viewport.height * VIEWPORT_FILL_RATIO.height) / projectedSize.height,
  );
  const scale = fittedScale * camera.zoom;
  const center = {
    x: viewport.x + viewport.width / 2 + camera.offset.x,
    y: viewport.y + viewport.height / 2 + camera.offset.y,
  };
  const { x, y } = convertToScenePoint(center, canvasSize);
  return {
    rotation: [
      camera.pitchDegrees * RADIANS_PER_DEGREE,
      -camera.yawDegrees * RADIANS_PER_DEGREE,
      0,
    ],
    scale: [scale, scale, DEPTH_SCALE],
    position: [x, y - projectedSize.centerY * scale, 0],
  };
}
