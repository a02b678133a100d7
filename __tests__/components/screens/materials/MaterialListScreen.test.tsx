import { screen } from '@testing-library/react-native';
import type { Material } from '../../../../src/utils/model/material';
import { buildJob, buildMesh, buildSpline, feetToUm, inchesToUm } from '../../../support/builders';
import { createTestDependencies, readJob } from '../../../support/createTestDependencies';
import { renderApp } from '../../../support/renderApp';
import {
  enterText,
  openTab,
  pressButton,
  pressButtons,
  selectChoice,
  toggleCheckbox,
} from '../../../support/userActions';

async function renderMaterials(materials: Material[]) {
  const phone = await createTestDependencies(buildJob({ materials }));
  await renderApp({ services: phone });
  await openTab('Materials');
  return phone;
}

test('the list has an empty state', async () => {
  await renderMaterials([]);

  expect(screen.getByText('Add your first mesh and spline')).toBeOnTheScreen();
});

test('a common material asks for the price of the user', async () => {
  await renderMaterials([]);

  await pressButtons('Pet mesh', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your price.');
});

test('a mesh stores its stocked widths in ascending order', async () => {
  const phone = await renderMaterials([]);

  await pressButton('Pet mesh');
  await enterText('Price per sq ft', '$1.10');
  await toggleCheckbox('96″');
  await enterText('Other width, inches', '54');
  await pressButton('Save');

  expect((await readJob(phone)).materials).toMatchObject([
    { rollWidthsUm: [54, 96].map(inchesToUm) },
  ]);
});

test('changing the unit requires the price again', async () => {
  await renderMaterials([buildMesh()]);

  await pressButton(/^18×14 charcoal/);
  await selectChoice('roll');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your price.');
});

test('an archived mesh leaves the picker', async () => {
  await renderMaterials([buildMesh()]);

  await pressButton('Archive 18×14 charcoal');
  await openTab('Projects');
  await pressButtons(/Edited/, 'Add panel to Front wall', 'Mesh: None');

  expect(screen.queryByRole('radio', { name: '18×14 charcoal' })).toBeNull();
});

test('a spool length typed as 1,000 ft is a thousand feet', async () => {
  const phone = await renderMaterials([buildSpline({ rollLengthUm: feetToUm(500) })]);

  await pressButton(/^Flat spline/);
  await enterText('Spool length, feet', '1,000');
  await pressButton('Save');

  expect((await readJob(phone)).materials).toMatchObject([{ rollLengthUm: feetToUm(1_000) }]);
});
