import { screen } from '@testing-library/react-native';
import { buildThreeOptionJob } from '../../../support/quotes';
import { enterText, pressButton, pressButtons, selectChoice } from '../../../support/userActions';
import { renderEstimate } from '../../../support/userFlows';

test('an added option is compared with the job as it is', async () => {
  await renderEstimate({ ...buildThreeOptionJob(), options: [] });

  await pressButton(/^Add an option/);
  await selectChoice('Pet mesh');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Option 1/ })).toHaveTextContent(
    /18×14 charcoal\$150\.00/,
  );
  expect(screen.getByRole('button', { name: /^Option 2/ })).toHaveTextContent(/Pet mesh\$180\.00/);
});

test('an option that repeats another is refused', async () => {
  await renderEstimate({ ...buildThreeOptionJob(), options: [] });

  await pressButtons(/^Add an option/, 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already offers this/);
});

test('an edited name replaces the generated one', async () => {
  await renderEstimate(buildThreeOptionJob());

  await pressButton(/^Option 2/);
  await enterText('Name on the quote', 'Premium');
  await pressButton('Save');

  expect(screen.getByText('Premium')).toBeOnTheScreen();
});

test('the total is that of the first option', async () => {
  const job = buildThreeOptionJob();

  await renderEstimate({ ...job, options: job.options.slice(2) });

  expect(screen.getByLabelText('Total $225.00')).toBeOnTheScreen();
});

test('an option with the mesh that every panel already has is refused', async () => {
  await renderEstimate({ ...buildThreeOptionJob(), options: [] });

  await pressButton(/^Add an option/);
  await selectChoice('18×14 charcoal');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already offers this/);
});
