import { renderCrewSheetHtml } from '../../../src/utils/documents/renderCrewSheetHtml';
import { buildJob, buildPanels } from '../../support/builders';
import { buildCustomArea, buildSize } from '../../support/buildSizedPanels';
import { US_LOCALE } from '../../support/locales';
import { extractText } from '../../support/quotes';

const JOB = buildJob({
  panels: buildPanels([
    buildSize(78, 120),
    buildSize(78, 120),
    { ...buildCustomArea(20), notes: 'Arched top' },
  ]),
  estimate: { panelRate: '65' },
});
const text = extractText(renderCrewSheetHtml(JOB, new Date(2027, 0, 7), US_LOCALE));

test.each([
  '18×14 charcoal, 96″ wide from 1 roll 20′8″',
  'Cuts 1–2: pull 10′4″, 2 times F1, F2 82″ × 124″',
  'F3 18×14 charcoal Measure on site',
  'F3 Arched top',
  'Panel map',
])('the crew sheet prints %p', (expectedText) => {
  expect(text).toContain(expectedText);
});

test('the crew sheet prints no price', () => {
  expect(text).not.toContain('$');
});
