import { buildCharge, buildJob, buildPanels } from '../../support/builders';
import { createTestDependencies, readJob } from '../../support/createTestDependencies';

test('getJob returns every field that insertJob wrote', async () => {
  const job = buildJob({
    panels: buildPanels([{}, { shape: 'custom', customAreaUm2: 900_000_000_000_000 }]),
    charges: [buildCharge()],
    estimate: { panelTypeRates: { roof: '95' }, wasteOverrides: { 'mesh-1': '32.5' } },
  });

  const dependencies = await createTestDependencies(job);

  expect(await readJob(dependencies)).toEqual(job);
});
