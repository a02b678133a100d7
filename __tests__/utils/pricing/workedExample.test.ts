import { priceJob } from '../../../src/utils/pricing/priceJob';
import { buildCharge, buildJob, buildPanels } from '../../support/builders';

test('the worked example of docs/totals.md has the documented amounts', () => {
  const job = buildJob({
    panels: buildPanels([{}, {}, {}]),
    charges: [buildCharge({ quantity: '2' })],
    estimate: {
      panelRate: '65',
      markupPercent: '40',
      discountValue: '10',
      taxPercent: '7',
      isLaborTaxable: false,
    },
  });

  expect(priceJob(job).totals).toMatchObject({
    lineAmounts: ['103.95', '7.90', '195.00', '84.00'],
    subtotal: '390.85',
    discountAmount: '39.09',
    taxableAmount: '176.26',
    taxAmount: '12.34',
    total: '364.10',
  });
});
