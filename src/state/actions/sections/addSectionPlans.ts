import { assertPanelCapacity } from '../../../utils/panels/assertPanelCapacity';
import { instantiateSectionPlans } from '../../../utils/templates/instantiateSectionPlans';
import type { SectionPlan } from '../../../utils/templates/SectionPlan';
import { getJob } from '../../database/repositories/jobRepository';
import { upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

export function addSectionPlans(
  dependencies: Dependencies,
  projectId: string,
  plans: SectionPlan[],
): Promise<void> {
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    const job = await getJob(executor, projectId);
    const { sections, panels } = instantiateSectionPlans(job, plans, dependencies.createId);
    assertPanelCapacity(job.panels.length + panels.length);
    await upsertRows(executor, tables.sections, sections);
    await upsertRows(executor, tables.panels, panels);
  });
}
