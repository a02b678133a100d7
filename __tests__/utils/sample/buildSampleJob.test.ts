import { jobChargeSchema } from '../../../src/utils/model/charge';
import { estimateSchema } from '../../../src/utils/model/estimate';
import { materialSchema } from '../../../src/utils/model/material';
import { panelSchema } from '../../../src/utils/model/panel';
import { projectSchema } from '../../../src/utils/model/project';
import { sectionSchema } from '../../../src/utils/model/section';
import { listEstimateWarnings } from '../../../src/utils/notices/listEstimateWarnings';
import { isDamaged } from '../../../src/utils/panels/panelState';
import { buildSampleJob } from '../../../src/utils/sample/buildSampleJob';
import { buildBusiness } from '../../support/builders';
import { US_LOCALE } from '../../support/locales';
import { createIdGenerator } from '../templates/templateInputs';

describe.each([
  ['imperial', ['sqft', 'sqft', 'ft']],
  ['metric', ['m2', 'm2', 'm']],
] as const)('buildSampleJob in %s units', (defaultUnits, expectedMaterialUnits) => {
  const business = buildBusiness({ defaultUnits });
  const now = new Date('2027-01-07T15:00:00.000Z');
  const job = { ...buildSampleJob({ business, now, createId: createIdGenerator() }), business };

  test('makes only rows that the schemas accept', () => {
    const results = [
      projectSchema.safeParse(job.project),
      estimateSchema.safeParse(job.estimate),
      sectionSchema.array().safeParse(job.sections),
      panelSchema.array().safeParse(job.panels),
      materialSchema.array().safeParse(job.materials),
      jobChargeSchema.array().safeParse(job.charges),
    ];

    expect(results.filter((result) => !result.success)).toEqual([]);
  });

  test('flags the project and every material as a sample', () => {
    expect([job.project, ...job.materials].filter((row) => !row.isSample)).toEqual([]);
  });

  test('prices the materials in those units', () => {
    expect(job.materials.map((material) => material.unit)).toEqual(expectedMaterialUnits);
  });

  test('has two doors', () => {
    expect(job.panels.filter((panel) => panel.panelType === 'door')).toHaveLength(2);
  });

  test('has no estimated size', () => {
    expect(job.panels.filter((panel) => panel.dimensionSource === 'estimated')).toEqual([]);
  });

  test('has damage on the walls and the roof', () => {
    const damagedPanels = job.panels.filter(isDamaged);

    expect(damagedPanels.map((panel) => [panel.panelType, panel.damage, panel.action])).toEqual([
      ['wall', 'torn', 'rescreen'],
      ['wall', 'torn', 'rescreen'],
      ['bottom', 'loose', 'respline'],
      ['riser', 'torn', 'rescreen'],
      ['roof', 'missing', 'rescreen'],
      ['roof', 'torn', 'rescreen'],
    ]);
  });

  test('has no estimate warning', () => {
    expect(listEstimateWarnings(job, US_LOCALE)).toMatchObject({
      missingMaterials: [],
      inputWarnings: [],
      advisories: [],
    });
  });

  test('has no piece that is wider than the roll', () => {
    const usableWidthUm = job.materials[0].rollWidthsUm[0] - 2 * business.cutAllowanceUm;

    expect(job.panels.filter((panel) => Number(panel.widthUm) > usableWidthUm)).toEqual([]);
  });
});
