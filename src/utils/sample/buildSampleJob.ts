import { createDefaultEstimate } from '../defaults/createDefaultEstimate';
import type { Business } from '../model/business';
import type { Job } from '../model/job';
import type { Panel } from '../model/panel';
import type { Project } from '../model/project';
import { getActionForDamage } from '../panels/panelState';
import { buildTemplate } from '../templates/buildTemplate';
import { instantiateSectionPlans } from '../templates/instantiateSectionPlans';
import { getTemplateDefaults } from '../templates/templateDefaults';
import { roundLength } from '../units/roundLength';
import { UM_PER_CENTIMETER, UM_PER_FOOT } from '../units/unitSizes';
import { buildSampleMaterials, SAMPLE_MESH_ID, SAMPLE_SPLINE_ID } from './buildSampleMaterials';

type SampleInput = { business: Business; now: Date; createId: () => string };

const SAMPLE_SIZES = {
  imperial: { lengthUm: 39 * UM_PER_FOOT, depthUm: 24 * UM_PER_FOOT },
  metric: { lengthUm: 1_200 * UM_PER_CENTIMETER, depthUm: 720 * UM_PER_CENTIMETER },
};

const DAMAGE_BY_LABEL: Record<string, Pick<Panel, 'damage' | 'notes'>> = {
  F4: { damage: 'torn', notes: 'Torn in the last storm.' },
  F6: { damage: 'torn', notes: '' },
  R3: { damage: 'loose', notes: 'Spline pulled out along the deck. The mesh is fine.' },
  FR5: { damage: 'torn', notes: '' },
  RF5: { damage: 'missing', notes: 'A branch came through here.' },
  RF9: { damage: 'torn', notes: '' },
};

function buildSampleProject({ business, now, createId }: SampleInput): Project {
  return {
    id: createId(),
    customerName: 'Jordan Rivera',
    siteAddress: '120 Sandpiper Cove',
    phone: '(941) 555-0142',
    email: 'jordan.rivera@example.com',
    enclosureType: 'poolCage',
    units: business.defaultUnits,
    status: 'draft',
    isSample: true,
    notes: 'The customer and prices are made up. Change anything, or delete this project.',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Sizes are rounded to what a tape reads, because they are marked as measured. */
function buildSamplePanel(templatePanel: Panel, { units }: Project): Panel {
  const roundSide = (sideUm: number | null): number | null =>
    sideUm === null ? null : roundLength(sideUm, units);
  const { damage, notes } = DAMAGE_BY_LABEL[templatePanel.label] ?? templatePanel;
  return {
    ...templatePanel,
    widthUm: roundSide(templatePanel.widthUm),
    heightUm: roundSide(templatePanel.heightUm),
    dimensionSource: 'measured',
    damage,
    action: getActionForDamage(damage, 'keep'),
    meshMaterialId: SAMPLE_MESH_ID,
    splineMaterialId: SAMPLE_SPLINE_ID,
    notes,
  };
}

/** `materials` holds only the sample materials. */
export function buildSampleJob(input: SampleInput): Omit<Job, 'business'> {
  const project = buildSampleProject(input);
  const materials = buildSampleMaterials(project.units);
  const plans = buildTemplate({
    ...getTemplateDefaults('mansard', project.units),
    ...SAMPLE_SIZES[project.units],
    kind: 'mansard',
    lengthBayCount: 6,
    depthBayCount: 4,
  });
  const emptyJob = { project, materials, sections: [], panels: [] };
  const { sections, panels } = instantiateSectionPlans(emptyJob, plans, input.createId);
  return {
    project,
    materials,
    sections,
    panels: panels.map((panel) => buildSamplePanel(panel, project)),
    estimate: {
      ...createDefaultEstimate(project.id, input.business),
      laborMode: 'perPanel',
      panelRate: '45',
      panelTypeRates: { riser: '60', roof: '75' },
      areMaterialsIncluded: false,
    },
    charges: [
      {
        id: input.createId(),
        projectId: project.id,
        sortOrder: 0,
        label: 'Door handle and closer',
        quantity: '1',
        unitPrice: '42',
        isTaxable: true,
      },
    ],
    options: [],
  };
}
