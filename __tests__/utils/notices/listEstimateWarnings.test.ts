import type { Estimate } from '../../../src/utils/model/estimate';
import type { Panel } from '../../../src/utils/model/panel';
import { listEstimateWarnings } from '../../../src/utils/notices/listEstimateWarnings';
import { buildJob, buildPanels } from '../../support/builders';
import { buildSize } from '../../support/buildSizedPanels';
import { buildQuoteOption } from '../../support/datasetBuilders';
import { US_LOCALE } from '../../support/locales';

function listMessages(panels: Partial<Panel>[], overrides: Parameters<typeof buildJob>[0] = {}) {
  const job = buildJob({
    panels: buildPanels(panels),
    estimate: { panelRate: '65' },
    ...overrides,
  });
  const { missingLabor, missingMaterials, advisories } = listEstimateWarnings(job, US_LOCALE);
  return [...missingLabor, ...missingMaterials, ...advisories].map(({ message }) => message);
}

test.each<[string, Partial<Panel>[]]>([
  ['F1 has no mesh.', [{ meshMaterialId: null }, { action: 'respline', meshMaterialId: null }]],
  ['F1 and F2 have no spline.', [{ splineMaterialId: null }, { splineMaterialId: null }]],
  ['F1 is torn but set to Keep.', [{ action: 'keep' }]],
  ['F1 needs 106″ (102″ + 2 × 2″). Your widest roll is 96″.', [buildSize(102, 120)]],
])('listEstimateWarnings reports %p', (expectedMessage, panels) => {
  expect(listMessages(panels)).toEqual([expectedMessage]);
});

test.each<[string, Partial<Estimate>]>([
  ['There is no labor rate.', {}],
  ['There are no labor hours.', { laborMode: 'hourly', hourlyRate: '80' }],
])('listEstimateWarnings reports %p', (expectedMessage, estimate) => {
  expect(listMessages([{}], { estimate })).toEqual([expectedMessage]);
});

test('listEstimateWarnings names the option that a warning applies to', () => {
  const options = [buildQuoteOption(), buildQuoteOption({ scope: 'allPanels' })];

  expect(
    listMessages([{}, { damage: 'none', action: 'keep', meshMaterialId: null }], { options }),
  ).toEqual(['Option 2: F2 has no mesh.']);
});
