import { screen } from '@testing-library/react-native';
import { buildCharge, buildJob, buildPanels } from '../support/builders';
import { enterText, goBack, pressButton, pressButtons } from '../support/userActions';
import { renderEstimate, renderSavedQuote } from '../support/userFlows';

test('check 5: 100 sq ft to rescreen at 10% waste is 110 sq ft, without the kept panel', async () => {
  await renderEstimate(
    buildJob({ panels: buildPanels([{}, {}, { damage: 'none', action: 'keep' }]) }),
  );

  expect(screen.getByText('110 sq ft × $0.45 · 10% waste')).toBeOnTheScreen();
});

test('check 6: $1,000 with a 10% discount and 7% tax is $963.00', async () => {
  await renderEstimate(buildJob({ charges: [buildCharge({ unitPrice: '1000' })] }));

  await enterText('Discount', '10');
  await enterText('Tax rate', '7');

  expect(screen.getByLabelText('Total $963.00')).toBeOnTheScreen();
});

test('check 8: a changed rate gives v2 a new total and leaves v1 unchanged', async () => {
  await renderSavedQuote(
    buildJob({
      panels: buildPanels([{}, {}]),
      estimate: { panelRate: '50', areMaterialsIncluded: true },
    }),
  );
  await goBack();

  await enterText('Rate per panel', '60');
  await pressButtons('Create quote', 'Save quote');
  await goBack();
  await goBack();
  await pressButton('Quotes');

  const [newerRow, olderRow] = screen.getAllByRole('button', { name: /^Q-0001/ });
  expect(newerRow).toHaveTextContent(/v2.*\$120\.00/);
  expect(olderRow).toHaveTextContent(/v1.*\$100\.00/);
});
