import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../support/renderApp';
import { enterText, goBack, pressButton } from '../../../support/userActions';
import { startProject } from '../../../support/userFlows';

test('a project requires a customer name', async () => {
  await renderApp();

  await startProject('   ');

  expect(screen.getByRole('alert')).toHaveTextContent(/customer’s name/);
});

test('a name above the limit gets its message while typing', async () => {
  await renderApp();
  await pressButton('New project');

  await enterText('Customer name', 'x'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent('Use up to 200 characters.');
});

test('leaving with unsaved edits asks first', async () => {
  await renderApp();
  await pressButton('New project');
  await enterText('Customer name', 'Okafor');

  await goBack();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Okafor');
});

test('a new project is in the list after going back', async () => {
  await renderApp();
  await startProject('Okafor');

  await goBack();

  expect(screen.getByRole('button', { name: /Edited today/ })).toHaveTextContent(/Okafor/);
});
