export type Vector3 = { x: number; y: number; z: number };

export function addScaledVector(origin: Vector3, direction: Vector3, distance: number): Vector3 {
  return {
    x: origin.x + direction.x * distance,
    y: origin.y + direction.y * distance,
    z: origin.z + direction.z * distance,
  };
}
