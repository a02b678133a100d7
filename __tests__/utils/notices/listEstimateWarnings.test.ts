import type { Estimate } from '../../../src/utils/model/estimate';
import type { Panel } from '../../../src/utils/model/panel';
import { listEstimateWarnings } from '../../../src/utils/notices/listEstimateWarnings';
import { buildJob, buildPanels } from '../../support/builders';
import { buildSize } from '../../support/buildSizedPanels';
import { buildQuoteOption } from '../../support/datasetBuilders';
import { US_LOCALE } from '../../support/locales';
import { buildThreeOptionJob } from '../../support/quotes';

function listMessages(panels: Partial<Panel>[], overrides: Parameters<typeof buildJob>[0] = {}) {
  const job = buildJob({
    panels: buildPanels(panels),
    estimate: { panelRate: '65' },
    ...overrides,
  });
  const { inputWarnings, missingMaterials, advisories } = listEstimateWarnings(job, US_LOCALE);
  return [...inputWarnings, ...missingMaterials, ...advisories].map(({ message }) => message);
}

test.each<[string, Partial<Panel>[]]>([
  [
    'F1 has no mesh.',
    [{ meshMaterialId: null }, { damage: 'loose', action: 'respline', meshMaterialId: null }],
  ],
  ['F1 and F2 have no spline.', [{ splineMaterialId: null }, { splineMaterialId: null }]],
  [
    'F1 is missing but set to Respline, so it gets no mesh.',
    [{ damage: 'missing', action: 'respline' }],
  ],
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

test('listEstimateWarnings reports a discount that makes an option free', () => {
  const job = buildThreeOptionJob();
  const estimate: Estimate = { ...job.estimate, discountType: 'fixed', discountValue: '160' };

  expect(listMessages([], { ...job, estimate, options: job.options.toReversed() })).toEqual([
    'Option 3: The discount is more than the subtotal, so only $150.00 is taken off.',
  ]);
});
