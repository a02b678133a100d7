import type { Vector3 } from '../layout/vector3';

/** Three coordinates for each vertex, and three vertex indexes for each triangle. */
export type MeshGeometry = { positions: Float32Array; indexes: Uint32Array };

/** Merges convex polygons. One with n vertices gives n - 2 consecutive triangles. */
export function triangulatePolygons(polygons: readonly Vector3[][]): MeshGeometry {
  const positions: number[] = [];
  const indexes: number[] = [];
  for (const vertices of polygons) {
    const firstIndex = positions.length / 3;
    for (const { x, y, z } of vertices) positions.push(x, y, z);
    for (let offset = 2; offset < vertices.length; offset += 1) {
      indexes.push(firstIndex, firstIndex + offset - 1, firstIndex + offset);
    }
  }
  return { positions: new Float32Array(positions), indexes: new Uint32Array(indexes) };
}
