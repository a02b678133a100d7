export type Vector3 = { x: number; y: number; z: number };

export function addScaledVector(origin: Vector3, direction: Vector3, distance: number): Vector3 {
  return {
    x: origin.x + direction.x * distance,
    y: origin.y + direction.y * distance,
    z: origin.z + direction.z * distance,
  };
}

/** The unit vector along `vector`, or the zero vector when it has no length. */
export function normalizeVector({ x, y, z }: Vector3): Vector3 {
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}

export function subtractVectors(end: Vector3, start: Vector3): Vector3 {
  return addScaledVector(end, start, -1);
}

/** The normalized cross product. */
export function getPerpendicular(first: Vector3, second: Vector3): Vector3 {
  return normalizeVector({
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  });
}
