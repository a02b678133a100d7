import { getExtent } from '../layout/bounds';
import { layOutEnclosure, type PanelPolygon } from '../layout/layOutEnclosure';
import type { Vector3 } from '../layout/vector3';
import type { Job } from '../model/job';
import type { PanelView } from '../panelMap/panelColors';
import { buildDeckOutline } from './buildDeckOutline';
import { buildFrameGeometry } from './buildFrameGeometry';
import { buildPanelColors } from './buildPanelColors';
import { type MeshGeometry, triangulatePolygons } from './meshGeometry';
import { measureProjectedSize, type ProjectedSize } from './modelTransform';

/** The bounding box of the panels is centered on the origin and has a diagonal of 1. */
export type SceneModel = {
  panels: MeshGeometry;
  panelColors: Record<PanelView, Float32Array>;
  /** Indexed by the `faceIndex` of a triangle in `panels`. */
  facePanelIds: string[];
  frame: MeshGeometry;
  deck: MeshGeometry;
  projectedSize: ProjectedSize;
};

/** Every vertex of a model, including those of its deck and frame, is within this radius. */
export const MODEL_RADIUS = 1;

const FRAME_THICKNESS_UM = 70_000;
/** In model units. It keeps the frame of a small model from covering its panels. */
const MAX_FRAME_THICKNESS = 0.008;

function normalizePolygons(polygons: PanelPolygon[]): { polygons: PanelPolygon[]; scale: number } {
  const vertices = polygons.flatMap((polygon) => polygon.vertices);
  const measureAxis = (axis: keyof Vector3): { center: number; size: number } => {
    const { start, end } = getExtent(vertices.map((vertex) => vertex[axis]));
    return { center: (start + end) / 2, size: end - start };
  };
  const [x, y, z] = [measureAxis('x'), measureAxis('y'), measureAxis('z')];
  const scale = 1 / Math.hypot(x.size, y.size, z.size);
  const normalizeVertex = (vertex: Vector3): Vector3 => ({
    x: (vertex.x - x.center) * scale,
    y: (vertex.y - y.center) * scale,
    z: (vertex.z - z.center) * scale,
  });
  return {
    scale,
    polygons: polygons.map((polygon) => ({
      panel: polygon.panel,
      vertices: polygon.vertices.map(normalizeVertex),
    })),
  };
}

export function buildSceneModel(job: Pick<Job, 'sections' | 'panels'>): SceneModel {
  const { polygons, scale } = normalizePolygons(layOutEnclosure(job));
  const outlines = polygons.map((polygon) => polygon.vertices);
  const panelVertices = outlines.flat();
  const frameThickness = Math.min(FRAME_THICKNESS_UM * scale, MAX_FRAME_THICKNESS);
  // The deck is below the frame, because coplanar faces flicker in a 16-bit depth buffer.
  const deckY = getExtent(panelVertices.map((vertex) => vertex.y)).start - frameThickness;
  const deckOutline = buildDeckOutline(panelVertices, deckY);
  return {
    panels: triangulatePolygons(outlines),
    panelColors: {
      current: buildPanelColors(polygons, 'current'),
      proposed: buildPanelColors(polygons, 'proposed'),
    },
    facePanelIds: polygons.flatMap(({ panel, vertices }) =>
      Array<string>(vertices.length - 2).fill(panel.id),
    ),
    frame: buildFrameGeometry(polygons, frameThickness),
    deck: triangulatePolygons([deckOutline]),
    projectedSize: measureProjectedSize([...panelVertices, ...deckOutline]),
  };
}
