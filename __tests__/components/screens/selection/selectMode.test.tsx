import { act, screen } from '@testing-library/react-native';
import { buildJob, buildPanels, inchesToUm } from '../../../support/builders';
import { readJob } from '../../../support/createTestDependencies';
import { renderProject } from '../../../support/renderApp';
import { pressButton, pressButtons, pressKeys, toggleCheckbox } from '../../../support/userActions';

const INTACT = { damage: 'none', action: 'keep' } as const;
const JOB = buildJob({
  panels: buildPanels([INTACT, { ...INTACT, panelType: 'roof' }, { ...INTACT, panelType: 'roof' }]),
  estimate: { panelRate: '75', areMaterialsIncluded: true },
});

async function selectRoofPanels() {
  const phone = await renderProject(JOB);
  await pressButton('Select');
  await toggleCheckbox('Roof');
  return phone;
}

test('setting the damage of the selected panels updates the running total', async () => {
  await selectRoofPanels();

  await pressButtons('Damage', 'Torn');

  expect(screen.getByLabelText('Running total $150.00')).toBeOnTheScreen();
});

test('setting the width changes only the selected panels', async () => {
  const phone = await selectRoofPanels();

  await pressButton('Width');
  await pressKeys('5 Next 1 0');
  await pressButton('Save');

  expect((await readJob(phone)).panels.map(({ widthUm }) => widthUm)).toEqual(
    [96, 70, 70].map(inchesToUm),
  );
});

test('Undo restores the panels of a bulk edit', async () => {
  const phone = await selectRoofPanels();
  await pressButtons('Damage', 'Torn');

  await pressButton('Undo');

  expect((await readJob(phone)).panels).toEqual(JOB.panels);
});

test('a bulk deletion confirms with the count', async () => {
  await selectRoofPanels();

  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Delete 2 panels?' })).toBeOnTheScreen();
});

test('a tap on a selected panel deselects it', async () => {
  await selectRoofPanels();

  await toggleCheckbox('F2, Intact');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a section can be selected whole', async () => {
  await selectRoofPanels();

  await pressButton('Select Front wall');

  expect(screen.getByText('3 selected')).toBeOnTheScreen();
});

test('the back button of Android leaves select mode', async () => {
  const phone = await selectRoofPanels();

  act(phone.backButton.pressButton);

  expect(screen.getByRole('button', { name: 'Estimate' })).toBeOnTheScreen();
});

test('Rescreen all prices every panel', async () => {
  await renderProject(JOB);

  await pressButtons('Project menu', 'Rescreen all');

  expect(screen.getByLabelText('Running total $225.00')).toBeOnTheScreen();
});
