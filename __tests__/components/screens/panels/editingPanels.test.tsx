import { screen } from '@testing-library/react-native';
import type { Panel } from '../../../../src/utils/model/panel';
import { buildJob, buildPanels, feetToUm } from '../../../support/builders';
import { buildSize } from '../../../support/buildSizedPanels';
import { readJob } from '../../../support/createTestDependencies';
import { enterText, pressButton, pressButtons, selectChoice } from '../../../support/userActions';
import { renderPanelEditor } from '../../../support/userFlows';

function renderPanels(...overridesList: Partial<Panel>[]) {
  return renderPanelEditor(buildJob({ panels: buildPanels(overridesList) }));
}

test('editing the notes in metric leaves an 8′6″ side unrounded', async () => {
  const phone = await renderPanelEditor(
    buildJob({ project: { units: 'metric' }, panels: buildPanels([{ heightUm: 2_590_800 }]) }),
  );

  await pressButton(/^More/);
  await enterText('Notes', 'Behind the grill');
  await pressButton('Save');

  expect((await readJob(phone)).panels).toMatchObject([
    { heightUm: 2_590_800, notes: 'Behind the grill' },
  ]);
});

test('14 inches beside feet is an error at the field', async () => {
  await renderPanels({});

  await enterText('Width, inches', '14');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Keep the inches under 12, or clear the feet.',
  );
});

test('the label of another panel is refused', async () => {
  await renderPanels({}, {});

  await pressButton(/^More/);
  await enterText('Label', 'f2');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Another panel in this project has that label.',
  );
});

test('stepping to the next panel and back keeps an edit', async () => {
  await renderPanels({}, {});
  await selectChoice('Missing');

  await pressButtons('Next panel', 'Previous panel');

  expect(screen.getByRole('radio', { name: 'Missing' })).toBeChecked();
});

test('Duplicate opens a saved copy', async () => {
  await renderPanels({});

  await pressButton('Duplicate');

  expect(screen.getByRole('heading', { name: 'Panel F2' })).toBeOnTheScreen();
});

test('a confirmed deletion removes the panel', async () => {
  const phone = await renderPanels({}, {});

  await pressButtons('Delete panel', 'Delete');

  expect((await readJob(phone)).panels).toMatchObject([{ label: 'F2' }]);
});

test.each([
  ['confirming the size', 'measured', () => pressButton('Confirm size')],
  ['editing the size', 'measured', () => enterText('Width, inches', '1')],
  ['editing the damage', 'estimated', () => selectChoice('Worn')],
])('%s leaves an estimated panel %s', async (_description, dimensionSource, editPanel) => {
  const phone = await renderPanels({ dimensionSource: 'estimated' });

  await editPanel();
  await pressButton('Save');

  expect((await readJob(phone)).panels).toMatchObject([{ dimensionSource }]);
});

test('a piece that fits no roll is flagged while typing', async () => {
  await renderPanels(buildSize(120, 78));

  await enterText('Height, feet', '8');

  expect(
    screen.getByText('F1 needs 106″ (102″ + 2 × 2″). Your widest roll is 96″.'),
  ).toBeOnTheScreen();
});

test('resizing a panel clears the perimeter that was typed for its old size', async () => {
  const phone = await renderPanels({ shape: 'tri', perimeterUm: feetToUm(24) });

  await enterText('Base, feet', '16');
  await pressButton('Save');

  expect((await readJob(phone)).panels).toMatchObject([{ perimeterUm: null }]);
});
