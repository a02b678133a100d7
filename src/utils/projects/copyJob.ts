import { createDefaultEstimate } from '../defaults/createDefaultEstimate';
import type { Job } from '../model/job';

/** A repeat visit: the same customer, measurements and rates, with no damage, charge or discount. */
export function copyJob(job: Job, now: Date, createId: () => string): Job {
  const projectId = createId();
  const createdAt = now.toISOString();
  const copiedIds = new Map<string, string>();

  function getCopiedId(id: string): string {
    const copiedId = copiedIds.get(id) ?? createId();
    copiedIds.set(id, copiedId);
    return copiedId;
  }

  return {
    ...job,
    project: { ...job.project, id: projectId, status: 'draft', createdAt, updatedAt: createdAt },
    sections: job.sections.map((section) => ({
      ...section,
      id: getCopiedId(section.id),
      projectId,
      parentSectionId: section.parentSectionId && getCopiedId(section.parentSectionId),
    })),
    panels: job.panels.map((panel) => ({
      ...panel,
      id: createId(),
      sectionId: getCopiedId(panel.sectionId),
      damage: 'none',
      action: 'keep',
      laborOverride: null,
    })),
    estimate: createDefaultEstimate(projectId, job.estimate),
    charges: [],
    options: [],
  };
}
