import { getExtent } from '../layout/bounds';
import type { Vector3 } from '../layout/vector3';

/** Fractions of the enclosure's width. */
const MARGIN_RATIO = 0.035;
const MIN_DEPTH_RATIO = 0.35;

function isLeftTurn(first: Vector3, second: Vector3, third: Vector3): boolean {
  return (second.z - first.z) * (third.x - first.x) > (second.x - first.x) * (third.z - first.z);
}

function buildHullChain(sortedPoints: readonly Vector3[]): Vector3[] {
  const chain: Vector3[] = [];
  for (const point of sortedPoints) {
    while (chain.length > 1 && !isLeftTurn(chain.at(-2) ?? point, chain.at(-1) ?? point, point)) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain in the xz plane. The result is counterclockwise from above. */
function buildConvexHull(points: readonly Vector3[]): Vector3[] {
  const sortedPoints = [...points].sort(
    (first, second) => first.x - second.x || first.z - second.z,
  );
  return [...buildHullChain(sortedPoints), ...buildHullChain(sortedPoints.toReversed())];
}

/** A convex polygon at height `y` around the footprint. A single wall gets a floor behind it. */
export function buildDeckOutline(vertices: readonly Vector3[], y: number): Vector3[] {
  const footprint = buildConvexHull(vertices);
  const xExtent = getExtent(footprint.map((point) => point.x));
  const zExtent = getExtent(footprint.map((point) => point.z));
  const width = xExtent.end - xExtent.start;
  const margin = width * MARGIN_RATIO;
  const backMargin = Math.max(margin, width * MIN_DEPTH_RATIO - (zExtent.end - zExtent.start));
  return buildConvexHull(
    footprint.flatMap(({ x, z }) => [
      { x: x - margin, y, z: z + margin },
      { x: x + margin, y, z: z + margin },
      { x: x + margin, y, z: z - backMargin },
      { x: x - margin, y, z: z - backMargin },
    ]),
  );
}
