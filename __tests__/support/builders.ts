import { createDefaultBusiness } from '../../src/utils/defaults/createDefaultBusiness';
import { createDefaultEstimate } from '../../src/utils/defaults/createDefaultEstimate';
import type { Business } from '../../src/utils/model/business';
import type { JobCharge } from '../../src/utils/model/charge';
import type { Estimate } from '../../src/utils/model/estimate';
import type { Job } from '../../src/utils/model/job';
import type { Material } from '../../src/utils/model/material';
import { DEFAULT_PANEL_ATTRIBUTES, type Panel } from '../../src/utils/model/panel';
import type { Project } from '../../src/utils/model/project';
import { PLAIN_WALL_PLACEMENT, type Section } from '../../src/utils/model/section';
import { US_LOCALE } from './locales';

export function feetToUm(feet: number, inches = 0) {
  return Math.round((feet * 12 + inches) * 25_400);
}

export function inchesToUm(inches: number) {
  return feetToUm(0, inches);
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return { ...createDefaultBusiness(US_LOCALE), name: 'Gulf Coast Screens', ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project-1',
    customerName: 'Alvarez',
    siteAddress: '418 Heron Way',
    phone: '',
    email: '',
    enclosureType: 'poolCage',
    units: 'imperial',
    status: 'draft',
    isSample: false,
    notes: '',
    createdAt: '2027-01-04T15:00:00.000Z',
    updatedAt: '2027-01-04T15:00:00.000Z',
    ...overrides,
  };
}

export function buildSection(overrides: Partial<Section> = {}): Section {
  return {
    id: 'section-1',
    projectId: 'project-1',
    name: 'Front wall',
    sortOrder: 0,
    ...PLAIN_WALL_PLACEMENT,
    ...overrides,
  };
}

/** A torn 8′ × 6′3″ (50 sq ft) rectangle to rescreen with the default mesh and spline. */
export function buildPanel(overrides: Partial<Panel> = {}): Panel {
  return {
    ...DEFAULT_PANEL_ATTRIBUTES,
    id: 'panel-1',
    sectionId: 'section-1',
    label: 'F1',
    sortOrder: 0,
    widthUm: feetToUm(8),
    heightUm: feetToUm(6, 3),
    damage: 'torn',
    action: 'rescreen',
    meshMaterialId: 'mesh-1',
    splineMaterialId: 'spline-1',
    ...overrides,
  };
}

/** One panel per entry of `overridesList`, numbered panel-1 (F1), panel-2 (F2) and so on. */
export function buildPanels(overridesList: Partial<Panel>[]): Panel[] {
  return overridesList.map((overrides, index) =>
    buildPanel({
      id: `panel-${index + 1}`,
      label: `F${index + 1}`,
      sortOrder: index,
      ...overrides,
    }),
  );
}

export function buildMesh(overrides: Partial<Material> = {}): Material {
  return {
    id: 'mesh-1',
    kind: 'mesh',
    name: '18×14 charcoal',
    unit: 'sqft',
    unitCost: '0.45',
    rollWidthsUm: [inchesToUm(96)],
    rollLengthUm: feetToUm(100),
    wastePercent: '10',
    upchargePercent: '0',
    isArchived: false,
    isSample: false,
    ...overrides,
  };
}

export function buildSpline(overrides: Partial<Material> = {}): Material {
  return buildMesh({
    id: 'spline-1',
    kind: 'spline',
    name: 'Flat spline',
    unit: 'ft',
    unitCost: '0.06',
    rollWidthsUm: [],
    rollLengthUm: feetToUm(1000),
    ...overrides,
  });
}

export function buildCharge(overrides: Partial<JobCharge> = {}): JobCharge {
  return {
    id: 'charge-1',
    projectId: 'project-1',
    sortOrder: 0,
    label: 'Door handle',
    quantity: '1',
    unitPrice: '42',
    isTaxable: true,
    ...overrides,
  };
}

type JobOverrides = Partial<Omit<Job, 'business' | 'project' | 'estimate'>> & {
  business?: Partial<Business>;
  project?: Partial<Project>;
  estimate?: Partial<Estimate>;
};

/** The Alvarez project with one empty section, one mesh, one spline and no labor rate. */
export function buildJob(overrides: JobOverrides = {}): Job {
  const business = buildBusiness(overrides.business);
  const project = buildProject(overrides.project);
  return {
    materials: [buildMesh(), buildSpline()],
    sections: [buildSection({ projectId: project.id })],
    panels: [],
    charges: [],
    options: [],
    ...overrides,
    business,
    project,
    estimate: { ...createDefaultEstimate(project.id, business), ...overrides.estimate },
  };
}
