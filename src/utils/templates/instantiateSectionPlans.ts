import { getNextSortOrder } from '../collections/getNextSortOrder';
import { getDefaultMaterialIds } from '../materials/selectMaterials';
import type { Job } from '../model/job';
import type { Panel } from '../model/panel';
import type { Section } from '../model/section';
import { createLabelGenerator } from '../panels/createLabelGenerator';
import type { SectionPlan } from './SectionPlan';

/** Returns only the new rows, ordered after the sections of `job`. */
export function instantiateSectionPlans(
  job: Pick<Job, 'project' | 'materials' | 'sections' | 'panels'>,
  plans: readonly SectionPlan[],
  createId: () => string,
): { sections: Section[]; panels: Panel[] } {
  const firstSortOrder = getNextSortOrder(job.sections);
  const materialIds = getDefaultMaterialIds(job, job.panels.at(-1));
  const identifiedPlans = plans.map((plan) => ({ ...plan, id: createId() }));

  const sections = identifiedPlans.map(({ parentIndex, panels, ...plan }, index) => ({
    ...plan,
    projectId: job.project.id,
    sortOrder: firstSortOrder + index,
    parentSectionId: parentIndex === null ? null : (identifiedPlans[parentIndex]?.id ?? null),
  }));

  const panels: Panel[] = [];
  for (const plan of identifiedPlans) {
    const createLabel = createLabelGenerator(plan, [...job.panels, ...panels]);
    plan.panels.forEach((attributes, sortOrder) => {
      const identity = { id: createId(), sectionId: plan.id, label: createLabel(), sortOrder };
      panels.push({ ...attributes, ...materialIds, ...identity });
    });
  }
  return { sections, panels };
}
