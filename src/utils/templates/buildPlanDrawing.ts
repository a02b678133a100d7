import type { Point } from '../geometry/buildPanelOutline';
import { type Bounds, getBounds } from '../layout/bounds';
import { layOutEnclosure } from '../layout/layOutEnclosure';
import type { Vector3 } from '../layout/vector3';
import type { Project } from '../model/project';
import { UM_PER_CENTIMETER } from '../units/unitSizes';
import { instantiateSectionPlans } from './instantiateSectionPlans';
import type { SectionPlan } from './SectionPlan';

export type PlanDrawing = { bounds: Bounds; polygons: { points: Point[]; isDoor: boolean }[] };

/** Depth recedes up and to the right, so the front wall keeps its true proportions. */
const DEPTH_OFFSET = { x: 0.45, y: 0.4 };

function projectVertex({ x, y, z }: Vector3): Point {
  return {
    x: Math.round((x - z * DEPTH_OFFSET.x) / UM_PER_CENTIMETER),
    y: Math.round((z * DEPTH_OFFSET.y - y) / UM_PER_CENTIMETER),
  };
}

/** An oblique projection of the panels that `plans` would create, in centimeters with y down. */
export function buildPlanDrawing(project: Project, plans: SectionPlan[]): PlanDrawing {
  let idCount = 0;
  const emptyJob = { project, materials: [], sections: [], panels: [] };
  const enclosure = instantiateSectionPlans(emptyJob, plans, () => String(idCount++));
  const polygons = layOutEnclosure(enclosure).map(({ panel, vertices }) => ({
    points: vertices.map(projectVertex),
    isDoor: panel.panelType === 'door',
  }));
  return { polygons, bounds: getBounds(polygons.flatMap(({ points }) => points)) };
}
