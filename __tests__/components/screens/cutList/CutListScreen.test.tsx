import { screen } from '@testing-library/react-native';
import { markQuote } from '../../../../src/state/actions/quotes/markQuote';
import type { Panel } from '../../../../src/utils/model/panel';
import { buildJob, buildPanels } from '../../../support/builders';
import { buildCustomArea, buildSize } from '../../../support/buildSizedPanels';
import { createTestDependencies } from '../../../support/createTestDependencies';
import { buildThreeOptionJob, issueQuote } from '../../../support/quotes';
import { renderApp, renderProject } from '../../../support/renderApp';
import { pressButton, pressButtons, toggleCheckbox } from '../../../support/userActions';

async function renderCutList(...overridesList: Partial<Panel>[]) {
  const phone = await renderProject(buildJob({ panels: buildPanels(overridesList) }));
  await pressButton('Cut list');
  return phone;
}

test.each<[string, string, Partial<Panel>]>([
  ['the length to pull', 'Cut 1: pull 10′4″', buildSize(78, 120)],
  [
    'an estimated size',
    '82″ × 124″ estimated',
    { ...buildSize(78, 120), dimensionSource: 'estimated' },
  ],
  ['a key for a narrow piece', '1. F1 · 16″ × 124″', buildSize(12, 120)],
  ['a custom area', 'Measure on site', buildCustomArea(20)],
  ['an empty state', 'Nothing to cut yet', { action: 'keep' }],
])('the Cut list shows %s', async (_description, expectedText, overrides) => {
  await renderCutList(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the Cut list does not mount the last of 1,000 sizes that are on no roll', async () => {
  const overridesList = Array.from({ length: 1_000 }, (_, index) => ({
    ...buildSize(20 + index / 8, 60),
    meshMaterialId: null,
  }));

  await renderCutList(...overridesList);

  expect(screen.getByText('F1')).toBeOnTheScreen();
  expect(screen.queryByText('F1000')).toBeNull();
});

test('Add width puts an oversize piece on the new roll', async () => {
  await renderCutList(buildSize(102, 120));

  await pressButton('Add width');
  await toggleCheckbox('108″');
  await pressButton('Save');

  expect(screen.getByText('18×14 charcoal, 108″ wide')).toBeOnTheScreen();
});

test('Print sends the crew sheet to the printer', async () => {
  const phone = await renderCutList({});

  await pressButton('Print');

  expect(await phone.fileStore.readText(phone.printer.printPdf.mock.calls[0][0])).toContain(
    'Crew sheet',
  );
});

test('the Cut list starts with the accepted option', async () => {
  const phone = await createTestDependencies(buildThreeOptionJob());
  await markQuote(phone, await issueQuote(phone), { status: 'accepted', optionIndex: 1 });
  await renderApp({ services: phone });

  await pressButtons(/Edited/, 'Cut list');

  expect(screen.getByText('Pet mesh, 96″ wide')).toBeOnTheScreen();
});
