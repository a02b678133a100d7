import type { PanelPolygon } from '../layout/layOutEnclosure';
import {
  addScaledVector,
  getPerpendicular,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../layout/vector3';
import type { MeshGeometry } from './meshGeometry';

type FrameMember = { start: Vector3; end: Vector3; thickness: number };

const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };

const BOX_VERTEX_COUNT = 8;
/** Vertices 0 to 3 circle the start of a member, and 4 to 7 its end. */
const BOX_INDEXES = [
  0, 2, 1, 0, 3, 2, 4, 5, 6, 4, 6, 7, 0, 1, 5, 0, 5, 4, 1, 2, 6, 1, 6, 5, 2, 3, 7, 2, 7, 6, 3, 0, 4,
  3, 4, 7,
];
const CROSS_SECTION_CORNERS = [
  { x: -0.5, y: -0.5 },
  { x: 0.5, y: -0.5 },
  { x: 0.5, y: 0.5 },
  { x: -0.5, y: 0.5 },
];

const DOOR_THICKNESS_RATIO = 1.6;
/** Fractions of a door's width and height. */
const DOOR_HANDLE = { x: 0.78, bottomY: 0.48, topY: 0.56 };

function listDoorHandles(vertices: Vector3[], thickness: number): FrameMember[] {
  const [bottomLeft, bottomRight, , topLeft] = vertices;
  if (!bottomLeft || !bottomRight || !topLeft) return [];
  const base = addScaledVector(bottomLeft, subtractVectors(bottomRight, bottomLeft), DOOR_HANDLE.x);
  const side = subtractVectors(topLeft, bottomLeft);
  const start = addScaledVector(base, side, DOOR_HANDLE.bottomY);
  return [{ start, end: addScaledVector(base, side, DOOR_HANDLE.topY), thickness }];
}

function listFrameMembers({ panel, vertices }: PanelPolygon, thickness: number): FrameMember[] {
  const isDoor = panel.panelType === 'door' && panel.shape === 'rect';
  const members = vertices.map((start, index) => ({
    start,
    end: vertices[(index + 1) % vertices.length] ?? start,
    thickness: isDoor ? thickness * DOOR_THICKNESS_RATIO : thickness,
  }));
  return isDoor ? [...members, ...listDoorHandles(vertices, thickness)] : members;
}

/** The box extends half its thickness past each end, which closes the corners. */
function appendBoxPositions(positions: number[], { start, end, thickness }: FrameMember): void {
  const direction = normalizeVector(subtractVectors(end, start));
  const xAxis = getPerpendicular(Math.abs(direction.y) > 0.99 ? X_AXIS : Y_AXIS, direction);
  const yAxis = getPerpendicular(direction, xAxis);
  const faceCenters = [
    addScaledVector(start, direction, -thickness / 2),
    addScaledVector(end, direction, thickness / 2),
  ];
  for (const center of faceCenters) {
    for (const { x, y } of CROSS_SECTION_CORNERS) {
      positions.push(
        center.x + (xAxis.x * x + yAxis.x * y) * thickness,
        center.y + (xAxis.y * x + yAxis.y * y) * thickness,
        center.z + (xAxis.z * x + yAxis.z * y) * thickness,
      );
    }
  }
}

/** One box on each panel edge. Boxes on a shared edge coincide, which one flat color hides. */
export function buildFrameGeometry(
  polygons: readonly PanelPolygon[],
  thickness: number,
): MeshGeometry {
  const members = polygons.flatMap((polygon) => listFrameMembers(polygon, thickness));
  const positions: number[] = [];
  const indexes = new Uint32Array(members.length * BOX_INDEXES.length);
  let indexCount = 0;
  members.forEach((member, memberIndex) => {
    appendBoxPositions(positions, member);
    for (const index of BOX_INDEXES) indexes[indexCount++] = memberIndex * BOX_VERTEX_COUNT + index;
  });
  return { positions: new Float32Array(positions), indexes };
}
