import { screen } from '@testing-library/react-native';
import { buildJob, buildPanels } from '../../../support/builders';
import { buildSizedPanels } from '../../../support/buildSizedPanels';
import { pressButton, pressButtons } from '../../../support/userActions';
import { renderEstimate } from '../../../support/userFlows';

test('a missing labor rate needs a confirmation before the quote', async () => {
  await renderEstimate(buildJob({ panels: buildPanels([{}]) }));

  await pressButton('Create quote');

  expect(screen.getByRole('heading', { name: 'This quote may be too low' })).toBeOnTheScreen();
});

test('a warning about one panel opens its editor', async () => {
  await renderEstimate(buildJob({ panels: buildPanels([{}, { action: 'keep' }]) }));

  await pressButton('Review');

  expect(screen.getByRole('heading', { name: 'Panel F2' })).toBeOnTheScreen();
});

test('a warning about several panels selects them', async () => {
  await renderEstimate(
    buildJob({ panels: buildPanels([{ meshMaterialId: null }, {}, { meshMaterialId: null }]) }),
  );

  await pressButton('Review');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

describe('a cut plan that wastes more than the estimate bills', () => {
  beforeEach(async () => {
    await renderEstimate(buildJob({ panels: buildSizedPanels(1, 60, 120) }));
    await pressButton('Use 66%');
  });

  test('is billed after one tap', () => {
    expect(screen.getByText('83 sq ft × $0.45 · 66% waste')).toBeOnTheScreen();
  });

  test('can return to the waste of the mesh', async () => {
    await pressButtons(/^18×14 charcoal/, 'Go back to 10% waste');

    expect(screen.getByText('55 sq ft × $0.45 · 10% waste')).toBeOnTheScreen();
  });
});

describe('the material cost under a markup', () => {
  beforeEach(() =>
    renderEstimate(
      buildJob({
        panels: buildPanels([{}, {}]),
        estimate: { panelRate: '65', markupPercent: '37' },
      }),
    ),
  );

  test('is hidden at first', () => {
    expect(screen.queryByText(/53\.26|0\.45/)).toBeNull();
  });

  test('appears with the margin on request', async () => {
    await pressButton('Show cost and margin');

    expect(screen.getByLabelText('Cost and margin')).toHaveTextContent(
      /cost\$53\.26Margin.*\$149\.71/,
    );
  });
});
