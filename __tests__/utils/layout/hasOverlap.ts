import type { Point } from '../../../src/utils/geometry/buildPanelOutline';

function hasSeparatingEdge(polygon: Point[], other: Point[], tolerance: number) {
  return polygon.some((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const projectPoint = ({ x, y }: Point) =>
      (x * (end.y - start.y) - y * (end.x - start.x)) / length;
    const [first, second] = [polygon.map(projectPoint), other.map(projectPoint)];
    return (
      Math.max(...first) <= Math.min(...second) + tolerance ||
      Math.max(...second) <= Math.min(...first) + tolerance
    );
  });
}

/** True when two of the convex `polygons` overlap by more than `tolerance`. */
export function hasOverlap(polygons: Point[][], tolerance: number) {
  return polygons.some((first, index) =>
    polygons
      .slice(index + 1)
      .some(
        (second) =>
          !hasSeparatingEdge(first, second, tolerance) &&
          !hasSeparatingEdge(second, first, tolerance),
      ),
  );
}
