import { groupBy } from '../collections/groupBy';
import type { Job } from '../model/job';
import type { Panel } from '../model/panel';
import type { Section } from '../model/section';
import { RIGHT_ANGLE_DEGREES } from './angles';
import { getExtent } from './bounds';
import { layOutSection, type SectionLayout } from './layOutSection';
import { listWallHeadings } from './listWallHeadings';
import {
  createSectionPlane,
  type Edge,
  getHeadingDirection,
  getPlanePosition,
} from './sectionPlane';
import { addScaledVector, type Vector3 } from './vector3';

/** A convex polygon in µm, counterclockwise from outside. y is up and the ground is at 0. */
export type PanelPolygon = { panel: Panel; vertices: Vector3[] };

type SizedSection = Section & SectionLayout;
type Placement = { topEdge: Edge; polygons: PanelPolygon[] };
type PlacementsBySectionId = Map<string, Placement>;

const DETACHED_ROOF_HEIGHT_UM = 2_500_000;
const DETACHED_ROOF_GAP_UM = 500_000;

function placeSection(section: SizedSection, bottomEdge: Edge): Placement {
  const pitchDegrees = section.kind === 'wall' ? RIGHT_ANGLE_DEGREES : section.pitchDegrees;
  const plane = createSectionPlane(bottomEdge, pitchDegrees, section.widthUm);
  const center = getPlanePosition(plane, { x: section.widthUm / 2, y: section.heightUm });
  return {
    topEdge: { center, headingDegrees: bottomEdge.headingDegrees },
    polygons: section.cells.map(({ panel, points }) => ({
      panel,
      vertices: points.map((point) => getPlanePosition(plane, point)),
    })),
  };
}

function placeWalls(walls: SizedSection[]): PlacementsBySectionId {
  const placements: PlacementsBySectionId = new Map();
  const headings = listWallHeadings(walls);
  let start: Vector3 = { x: 0, y: 0, z: 0 };
  walls.forEach((wall, index) => {
    const headingDegrees = headings[index] ?? 0;
    const direction = getHeadingDirection(headingDegrees);
    const center = addScaledVector(start, direction, wall.widthUm / 2);
    placements.set(wall.id, placeSection(wall, { center, headingDegrees }));
    start = addScaledVector(start, direction, wall.widthUm);
  });
  return placements;
}

function getEdgeBehind(placements: PlacementsBySectionId): Edge {
  const polygons = [...placements.values()].flatMap((placement) => placement.polygons);
  const vertices = polygons.flatMap((polygon) => polygon.vertices);
  const { start, end } = getExtent(vertices.map((vertex) => vertex.x));
  const z = getExtent(vertices.map((vertex) => vertex.z)).start - DETACHED_ROOF_GAP_UM;
  return { center: { x: (start + end) / 2, y: DETACHED_ROOF_HEIGHT_UM, z }, headingDegrees: 0 };
}

/** Adds every roof to `placements`, which holds `walls`. */
function placeRoofs(
  roofs: SizedSection[],
  walls: SizedSection[],
  placements: PlacementsBySectionId,
): void {
  const roofsByParentId = groupBy(roofs, (roof) => roof.parentSectionId);

  function placeRoof(roof: SizedSection, bottomEdge: Edge): Edge {
    const placement = placeSection(roof, bottomEdge);
    placements.set(roof.id, placement);
    placeChildren(roof.id, placement.topEdge);
    return placement.topEdge;
  }

  function placeChildren(parentId: string, topEdge: Edge): void {
    // Children with the same pitch would coincide, so each continues from the previous one.
    const edgesByPitch = new Map<number, Edge>();
    for (const roof of roofsByParentId.get(parentId) ?? []) {
      if (placements.has(roof.id)) continue;
      const bottomEdge = edgesByPitch.get(roof.pitchDegrees) ?? topEdge;
      edgesByPitch.set(roof.pitchDegrees, placeRoof(roof, bottomEdge));
    }
  }

  for (const [wallId, { topEdge }] of [...placements]) placeChildren(wallId, topEdge);

  // What remains has a missing parent or is in a parent cycle. It takes the longest free wall.
  const freeEdges = walls
    .filter((wall) => !roofsByParentId.has(wall.id))
    .sort((first, second) => second.widthUm - first.widthUm)
    .map((wall) => placements.get(wall.id)?.topEdge);
  const roofIds = new Set<string | null>(roofs.map((roof) => roof.id));
  const rootRoofs = roofs.filter((roof) => !roofIds.has(roof.parentSectionId));
  for (const roof of [...rootRoofs, ...roofs]) {
    if (!placements.has(roof.id)) placeRoof(roof, freeEdges.shift() ?? getEdgeBehind(placements));
  }
}

/** Every panel once, in the order of `panels`. An empty wall takes no space and adds no corner. */
export function layOutEnclosure({
  sections,
  panels,
}: Pick<Job, 'sections' | 'panels'>): PanelPolygon[] {
  const panelsBySectionId = groupBy(panels, (panel) => panel.sectionId);
  const sizedSections = sections.map((section) => ({
    ...section,
    ...layOutSection(panelsBySectionId.get(section.id) ?? []),
  }));
  const walls = sizedSections.filter(({ kind, cells }) => kind === 'wall' && cells.length > 0);
  const roofs = sizedSections.filter(({ kind }) => kind === 'roof');
  const placements = placeWalls(walls);
  placeRoofs(roofs, walls, placements);
  return sections.flatMap((section) => placements.get(section.id)?.polygons ?? []);
}
