import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton, pressButtons, pressKeys, selectChoice } from '../support/userActions';
import { startProject } from '../support/userFlows';

async function openNewPanel() {
  await renderApp();
  await startProject();
  await pressButton('Add panel');
}

async function switchUnits(unitsLabel: string) {
  await pressButtons('Project menu', 'Edit project');
  await selectChoice(unitsLabel);
  await pressButton('Save');
}

test('check 1: a fresh install shows "No projects yet" with New and Sample', async () => {
  await renderApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Load sample project' })).toBeOnTheScreen();
});

test('check 2: a 10′0″ × 8′6″ rectangle has 85.0 sq ft', async () => {
  await openNewPanel();

  await pressKeys('1 0 Next 0 Next 8 Next 6');

  expect(screen.getByText('85.0 sq ft')).toBeOnTheScreen();
});

describe('check 3: a 10′0″ × 8′6″ panel in a project that switches to metric', () => {
  beforeEach(async () => {
    await openNewPanel();
    await pressKeys('1 0 Next 0 Next 8 Next 6');
    await pressButton('Save');
    await selectChoice('List');
    await switchUnits('Metric');
  });

  test('shows 3.05 m × 2.59 m', () => {
    expect(screen.getByText('3.05 m × 2.59 m')).toBeOnTheScreen();
  });

  test('shows 10′0″ × 8′6″ after switching back', async () => {
    await switchUnits('Feet and inches');

    expect(screen.getByText('10′0″ × 8′6″')).toBeOnTheScreen();
  });
});

test('check 4: a trapezoid with top 4′, bottom 6′ and height 5′ has 25.0 sq ft', async () => {
  await openNewPanel();

  await selectChoice('Trapezoid');
  await pressKeys('4 Next Next 6 Next Next 5');

  expect(screen.getByText('25.0 sq ft')).toBeOnTheScreen();
});
