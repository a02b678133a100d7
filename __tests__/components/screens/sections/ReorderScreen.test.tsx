import { screen } from '@testing-library/react-native';
import { buildJob, buildPanels } from '../../../support/builders';
import { readJob } from '../../../support/createTestDependencies';
import { renderProject } from '../../../support/renderApp';
import { pressButton, pressButtons, selectChoice } from '../../../support/userActions';

async function renderReorderScreen(panelCount: number) {
  const phone = await renderProject(buildJob({ panels: buildPanels(Array(panelCount).fill({})) }));
  await pressButtons('Front wall menu', 'Reorder panels');
  return phone;
}

function listRowLabels() {
  return screen.getAllByText(/^F\d+$/).map(({ props }) => props.children);
}

test('a section of 40 panels has no page choices', async () => {
  await renderReorderScreen(40);

  expect(screen.queryByLabelText('Rows shown')).toBeNull();
});

test('a section of 2,000 panels mounts 40 rows', async () => {
  await renderReorderScreen(2_000);

  expect(listRowLabels()).toHaveLength(40);
});

test('the last page has the remaining rows', async () => {
  await renderReorderScreen(42);

  await selectChoice('41–42');

  expect(listRowLabels()).toEqual(['F41', 'F42']);
});

test('moving the last row of a page down opens the next page', async () => {
  await renderReorderScreen(42);

  await pressButton('Move F40 down');

  expect(listRowLabels()).toEqual(['F40', 'F42']);
});

test('a move between pages is saved', async () => {
  const phone = await renderReorderScreen(42);

  await pressButton('Move F40 down');

  const { panels } = await readJob(phone);
  expect(panels.slice(-4).map(({ label }) => label)).toEqual(['F39', 'F41', 'F40', 'F42']);
});
