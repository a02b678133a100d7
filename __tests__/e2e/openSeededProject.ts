import type { Page } from '@playwright/test';
import { PreviewUser } from '../../dev/browser/PreviewUser';
import { seedPreview } from '../../dev/browser/seedPreview';
import type { Job } from '../../src/utils/model/job';
import { buildDataset } from '../support/datasetBuilders';

/** Opens the preview with a database that holds only `job`, and opens that project. */
export async function openSeededProject(page: Page, job: Job) {
  const { business, project, estimate, materials, sections, panels } = job;
  await seedPreview(
    page,
    buildDataset({
      business: [business],
      projects: [project],
      estimates: [estimate],
      materials,
      sections,
      panels,
      jobCharges: job.charges,
      quoteOptions: job.options,
    }),
  );
  const user = new PreviewUser(page);
  await user.pressButtons(/Edited/);
  return user;
}
