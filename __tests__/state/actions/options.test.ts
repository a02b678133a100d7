import fc from 'fast-check';
import { addOption, deleteOption } from '../../../src/state/actions/estimates/options';
import { editPanels } from '../../../src/state/actions/panels/editPanels';
import type { Job } from '../../../src/utils/model/job';
import { calculateRunningTotal } from '../../../src/utils/pricing/priceJob';
import { BASE_OPTION, type OptionDetails } from '../../../src/utils/pricing/quoteOptions';
import { assertProperty } from '../../support/assertProperty';
import { buildJob, buildPanels } from '../../support/builders';
import {
  createTestDependencies,
  readJob,
  type TestDependencies,
} from '../../support/createTestDependencies';
import { pricedJobArbitrary } from '../../support/jobArbitraries';
import { buildThreeOptionJob, issueQuote } from '../../support/quotes';

const optionArbitrary = fc.record({
  name: fc.constant(''),
  meshMaterialId: fc.constantFrom(null, 'mesh-1', 'mesh-2'),
  scope: fc.constantFrom('markedPanels', 'allPanels'),
});

async function editToMatchOption(
  phone: TestDependencies,
  { panels }: Job,
  { scope, meshMaterialId }: OptionDetails,
) {
  const panelIds = panels
    .filter(({ action }) => scope === 'allPanels' || action === 'rescreen')
    .map(({ id }) => id);
  await editPanels(phone, 'project-1', panelIds, { action: 'rescreen' });
  if (meshMaterialId) await editPanels(phone, 'project-1', panelIds, { meshMaterialId });
}

test('the total of an option equals the total of the project edited to match it', async () => {
  await assertProperty(
    fc.asyncProperty(pricedJobArbitrary, optionArbitrary, async (job, option) => {
      const phone = await createTestDependencies(job);
      await addOption(phone, 'project-1', option);
      const { snapshot } = await issueQuote(phone);

      await editToMatchOption(phone, job, option);

      expect(snapshot.options.at(-1)?.totals.total).toBe(
        calculateRunningTotal(await readJob(phone)),
      );
    }),
  );
});

test('addOption refuses a fourth option', async () => {
  const phone = await createTestDependencies(buildThreeOptionJob());

  await expect(addOption(phone, 'project-1', BASE_OPTION)).rejects.toThrow('up to 3 options');
});

test('deleting every added option leaves a job without options', async () => {
  const job = buildThreeOptionJob();
  const phone = await createTestDependencies(job);

  await deleteOption(phone, job.options[2]);
  await deleteOption(phone, job.options[1]);

  expect((await readJob(phone)).options).toEqual([]);
});

test('a job without work gets no empty first option', async () => {
  const phone = await createTestDependencies(
    buildJob({ panels: buildPanels([{ action: 'keep' }]) }),
  );

  await addOption(phone, 'project-1', { ...BASE_OPTION, scope: 'allPanels' });

  expect((await readJob(phone)).options).toMatchObject([{ scope: 'allPanels' }]);
});
