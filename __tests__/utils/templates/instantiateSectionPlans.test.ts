import { buildTemplate } from '../../../src/utils/templates/buildTemplate';
import { instantiateSectionPlans } from '../../../src/utils/templates/instantiateSectionPlans';
import { buildJob, buildSection } from '../../support/builders';
import { buildEnclosure, buildTemplateInput, createIdGenerator } from './templateInputs';

const PLANS = buildTemplate(buildTemplateInput({ kind: 'flat' }));

test('instantiateSectionPlans orders new sections after the existing ones', () => {
  const job = buildJob({ sections: [buildSection({ sortOrder: 4 })] });

  const { sections } = instantiateSectionPlans(job, PLANS, createIdGenerator());

  expect(sections.map((section) => section.sortOrder)).toEqual([5, 6, 7, 8]);
});

test('instantiateSectionPlans resolves parentIndex to the id of the new section', () => {
  const { sections } = instantiateSectionPlans(buildJob(), PLANS, createIdGenerator());

  expect(sections.map((section) => section.parentSectionId)).toEqual([null, null, null, 'new-2']);
});

test('instantiateSectionPlans repeats no label when a template is added twice', () => {
  const job = buildJob(buildEnclosure({ kind: 'flat' }));

  const { panels } = instantiateSectionPlans(job, PLANS, createIdGenerator());

  expect(new Set([...job.panels, ...panels].map((panel) => panel.label)).size).toBe(146);
});

test('instantiateSectionPlans assigns the default materials', () => {
  const { panels } = instantiateSectionPlans(buildJob(), PLANS, createIdGenerator());

  expect(panels.at(-1)).toMatchObject({ meshMaterialId: 'mesh-1', splineMaterialId: 'spline-1' });
});
