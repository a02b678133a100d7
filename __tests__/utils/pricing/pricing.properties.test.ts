import Big from 'big.js';
import fc from 'fast-check';
import { sumDecimals } from '../../../src/utils/decimal/arithmetic';
import type { Job } from '../../../src/utils/model/job';
import { calculateRunningTotal, priceJob } from '../../../src/utils/pricing/priceJob';
import { assertProperty } from '../../support/assertProperty';
import { pricedJobArbitrary } from '../../support/jobArbitraries';
import { extractText, renderJobHtml, renderJobText } from '../../support/quotes';

function findPrintedAmount(text: string, label: string) {
  const match = new RegExp(`${label}(?: \\([^)]*\\))? −?\\$([\\d,.]+)`).exec(text);
  return new Big(match?.[1].replaceAll(',', '') ?? 0);
}

function listPrintedLineAmounts(html: string) {
  const matches = html.matchAll(/class="row line">[^]*?\$([\d,.]+)<\/div>\n<\/div>/g);
  return [...matches].map(([, amount]) => amount.replaceAll(',', ''));
}

test('switching units changes no amount', () => {
  assertProperty(
    fc.property(pricedJobArbitrary, (job) => {
      const metricJob: Job = { ...job, project: { ...job.project, units: 'metric' } };

      expect(priceJob(metricJob).totals).toEqual(priceJob(job).totals);
    }),
  );
});

test('the printed lines, discount and tax add up to the printed total', () => {
  assertProperty(
    fc.property(pricedJobArbitrary, (job) => {
      const html = renderJobHtml(job);
      const text = extractText(html);

      const sum = sumDecimals(listPrintedLineAmounts(html))
        .minus(findPrintedAmount(text, 'Discount'))
        .plus(findPrintedAmount(text, 'Tax'));

      expect(sum.toFixed(2)).toBe(findPrintedAmount(text, 'Total').toFixed(2));
    }),
  );
});

test('the printed deposit and balance add up to the total', () => {
  assertProperty(
    fc.property(
      pricedJobArbitrary.filter((job) => job.estimate.depositPercent !== '0'),
      (job) => {
        const text = renderJobText(job);

        const sum = findPrintedAmount(text, 'Deposit').plus(findPrintedAmount(text, 'Balance'));

        expect(sum.toFixed(2)).toBe(priceJob(job).totals.total);
      },
    ),
  );
});

test.each(['itemized', 'summary'] as const)(
  'the %s layout prints the running total',
  (quoteLayout) => {
    assertProperty(
      fc.property(pricedJobArbitrary, (job) => {
        const text = renderJobText({ ...job, estimate: { ...job.estimate, quoteLayout } });

        expect(findPrintedAmount(text, 'Total').toFixed(2)).toBe(calculateRunningTotal(job));
      }),
    );
  },
);
