import type { Point } from '../geometry/buildPanelOutline';
import { RADIANS_PER_DEGREE } from './angles';
import { addScaledVector, type Vector3 } from './vector3';

/** A level edge. At heading 0 it runs along +x, and the inside of the enclosure is toward -z. */
export type Edge = { center: Vector3; headingDegrees: number };

/** `origin` is the bottom left corner. `xAxis` and `yAxis` are unit vectors. */
export type SectionPlane = { origin: Vector3; xAxis: Vector3; yAxis: Vector3 };

export function getHeadingDirection(headingDegrees: number): Vector3 {
  const heading = headingDegrees * RADIANS_PER_DEGREE;
  return { x: Math.cos(heading), y: 0, z: -Math.sin(heading) };
}

/** The plane of a section that is centered on `bottomEdge`. A wall has a pitch of 90°. */
export function createSectionPlane(
  bottomEdge: Edge,
  pitchDegrees: number,
  widthUm: number,
): SectionPlane {
  const pitch = pitchDegrees * RADIANS_PER_DEGREE;
  const xAxis = getHeadingDirection(bottomEdge.headingDegrees);
  return {
    origin: addScaledVector(bottomEdge.center, xAxis, -widthUm / 2),
    xAxis,
    yAxis: { x: xAxis.z * Math.cos(pitch), y: Math.sin(pitch), z: -xAxis.x * Math.cos(pitch) },
  };
}

export function getPlanePosition({ origin, xAxis, yAxis }: SectionPlane, point: Point): Vector3 {
  return addScaledVector(addScaledVector(origin, xAxis, point.x), yAxis, point.y);
}
