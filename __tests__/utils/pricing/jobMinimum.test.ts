import type { Estimate } from '../../../src/utils/model/estimate';
import { priceJob } from '../../../src/utils/pricing/priceJob';
import { buildJob } from '../../support/builders';
import { buildSizedPanels } from '../../support/buildSizedPanels';

function calculateTotal(panelCount: number, estimate: Partial<Estimate> = {}) {
  const job = buildJob({
    panels: buildSizedPanels(panelCount, 72, 72),
    estimate: { panelRate: '75', jobMinimum: '150', areMaterialsIncluded: true, ...estimate },
  });
  return priceJob(job).totals.total;
}

test.each([
  [0, '0.00'],
  [1, '150.00'],
  [2, '150.00'],
  [5, '375.00'],
])('%i panels at $75 with a $150 minimum total %s', (panelCount, expectedTotal) => {
  expect(calculateTotal(panelCount)).toBe(expectedTotal);
});

test('the discount applies after the minimum', () => {
  expect(calculateTotal(1, { discountValue: '10' })).toBe('135.00');
});

test.each([
  [true, '165.00'],
  [false, '150.00'],
])('the minimum is taxed like labor when isLaborTaxable is %p', (isLaborTaxable, expectedTotal) => {
  expect(calculateTotal(1, { taxPercent: '10', isLaborTaxable })).toBe(expectedTotal);
});
