import type { Estimate } from '../../../src/utils/model/estimate';
import type { Job } from '../../../src/utils/model/job';
import {
  buildCharge,
  buildJob,
  buildMesh,
  buildPanels,
  buildSection,
} from '../../support/builders';
import { buildQuoteOption } from '../../support/datasetBuilders';
import { buildThreeOptionJob, renderJobHtml, renderJobText } from '../../support/quotes';

const JOB = buildJob({
  business: { licenseNumber: 'SCC131', taxNumber: 'GB123', termsText: 'Due on completion.' },
  panels: buildPanels([{}, {}, { panelType: 'roof', notes: 'Dog in yard' }]),
  charges: [buildCharge({ quantity: '2' })],
  estimate: {
    panelRate: '65',
    markupPercent: '40',
    taxPercent: '20',
    taxLabel: 'VAT',
    warrantyText: 'Two years.',
  },
});

function changeEstimate(changes: Partial<Estimate>): Job {
  return { ...JOB, estimate: { ...JOB.estimate, ...changes } };
}

test.each([
  'Gulf Coast Screens License no. SCC131 · VAT no. GB123',
  'Q-0001 v1 Issued Jan 7, 2027 Valid until Feb 6, 2027',
  'Alvarez 418 Heron Way',
  '165 sq ft $0.63 $103.95',
  'Door handle 2 $42.00 $84.00',
  'VAT (20%) $78.17',
  'Panel map Intact Damaged, not included Replace',
  'F1, F2 2 Wall 8′0″ × 6′3″ Torn Rescreen · 18×14 charcoal',
  'Warranty Two years. Terms Due on completion.',
])('an itemized quote prints %p', (expectedText) => {
  expect(renderJobText(JOB)).toContain(expectedText);
});

test('a quote prints no panel notes', () => {
  expect(renderJobText(JOB)).not.toContain('Dog in yard');
});

test('a tax rate of 0 prints no tax line', () => {
  expect(renderJobText(changeEstimate({ taxPercent: '0' }))).toContain(
    'Subtotal $390.85 Total $390.85',
  );
});

test('a summary lists the scope by panel type and mesh, followed by one price', () => {
  expect(renderJobText(changeEstimate({ quoteLayout: 'summary' }))).toContain(
    'Rescreen 2 wall panels with 18×14 charcoal Rescreen 1 roof panel with 18×14 charcoal Door handle × 2 Total $469.02',
  );
});

test('a quote with options compares their totals', () => {
  expect(renderJobText(buildThreeOptionJob())).toContain(
    'Option 1 2 panels with 18×14 charcoal $150.00 Option 2 2 panels with Pet mesh $180.00 Option 3 Full rescreen with 18×14 charcoal $225.00',
  );
});

test('a quote of charges alone has no panel map', () => {
  expect(renderJobText(buildJob({ charges: [buildCharge()] }))).not.toContain('Panel map');
});

test('no user text becomes markup', () => {
  const text = '"><script>{{total}}';
  const job = buildJob({
    business: { name: text, address: text, termsText: text },
    project: { customerName: text, siteAddress: text },
    materials: [buildMesh({ name: text })],
    sections: [buildSection({ name: text })],
    panels: buildPanels([{ label: text }]),
    charges: [buildCharge({ label: text })],
    options: [buildQuoteOption({ name: text }), buildQuoteOption()],
    estimate: { taxPercent: '7', taxLabel: text, warrantyText: text },
  });

  expect(renderJobHtml(job)).not.toContain('<script');
});
