import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, feetToUm } from '../../../support/builders';
import { readJob, type TestDependencies } from '../../../support/createTestDependencies';
import { renderProject } from '../../../support/renderApp';
import {
  enterText,
  focusField,
  pressButton,
  pressButtons,
  pressKeys,
  selectChoice,
} from '../../../support/userActions';
import { failCommits } from '../../../support/userFlows';

async function enterFirstPanel(job = buildJob({ sections: [] })) {
  const phone = await renderProject(job);
  await pressButton('Add panel');
  await pressKeys('6 Next 6 ½ Next 8');
  return phone;
}

test('the first panel gets a section, a label and the only materials', async () => {
  const phone = await enterFirstPanel();

  await pressButton('Save');

  expect((await readJob(phone)).panels).toMatchObject([
    {
      label: 'S1',
      widthUm: feetToUm(6, 6.5),
      heightUm: feetToUm(8),
      meshMaterialId: 'mesh-1',
      splineMaterialId: 'spline-1',
    },
  ]);
});

test.each([
  ['Torn', 'Rescreen'],
  ['Worn', 'Rescreen'],
  ['Loose', 'Respline'],
])('the damage %s selects %s', async (damageName, actionName) => {
  await enterFirstPanel();

  await selectChoice(damageName);

  expect(screen.getByRole('radio', { name: actionName })).toBeChecked();
});

test('Save and add next repeats the panel in the same section', async () => {
  const phone = await enterFirstPanel();
  await selectChoice('Torn');

  await pressButtons('Save and add next', 'Save');

  const [firstPanel, secondPanel] = (await readJob(phone)).panels;
  expect(secondPanel).toEqual({ ...firstPanel, id: expect.any(String), label: 'S2', sortOrder: 1 });
});

test('typing new feet clears the inches that were carried over', async () => {
  await enterFirstPanel();
  await pressButton('Save and add next');

  await pressKeys('5');

  expect(screen.getByText('40.0 sq ft')).toBeOnTheScreen();
});

test('a recent size fills the boxes in one tap', async () => {
  await enterFirstPanel();
  await pressButtons('Save', 'Add panel to Section 1');

  await pressButton('6′6½″ × 8′0″');

  expect(screen.getByText('52.3 sq ft')).toBeOnTheScreen();
});

test('a count creates identical panels with their own labels', async () => {
  const phone = await enterFirstPanel();

  await enterText('Panels like this', '3');
  await pressButton('Save');

  expect((await readJob(phone)).panels.map(({ label }) => label)).toEqual(['S1', 'S2', 'S3']);
});

test('a mesh can be added without losing the draft', async () => {
  const phone = await enterFirstPanel(buildJob({ sections: [], materials: [] }));

  await pressButtons('Mesh: None', 'Add a new mesh');
  await enterText('Name', 'Pet mesh');
  await enterText('Price per sq ft', '1.10');
  await pressButtons('Save', 'Save');

  const { panels, materials } = await readJob(phone);
  expect(panels).toMatchObject([{ heightUm: feetToUm(8), meshMaterialId: materials[0].id }]);
});

test('a triangle without an alignment shows an approximate perimeter', async () => {
  await enterFirstPanel();

  await selectChoice('Triangle');

  expect(screen.getByText('about 20′5½″')).toBeOnTheScreen();
});

describe('a failed write', () => {
  let phone: TestDependencies;

  beforeEach(async () => {
    phone = await enterFirstPanel();
    const commitSpy = failCommits(phone);
    await pressButton('Save');
    commitSpy.mockRestore();
  });

  test('shows an error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was saved/);
  });

  test('saves nothing', async () => {
    expect(await readJob(phone)).toMatchObject({ sections: [], panels: [] });
  });

  test('keeps the edits for another attempt', async () => {
    await pressButton('Save');

    expect((await readJob(phone)).panels).toMatchObject([{ heightUm: feetToUm(8) }]);
  });
});

test('a double tap on Save and add next saves one panel', async () => {
  const phone = await enterFirstPanel();
  jest.spyOn(phone.clock, 'getCurrentTime').mockReturnValue(new Date(2027, 0, 7));

  await pressButtons('Save and add next', 'Save and add next');

  expect((await readJob(phone)).panels).toHaveLength(1);
});

test('typing replaces the text of a box that is focused again', async () => {
  await enterFirstPanel();
  fireEvent(screen.getByLabelText('Height, feet'), 'blur');

  await focusField('Height, feet');
  await pressKeys('7');

  expect(screen.getByLabelText('Height, feet')).toHaveDisplayValue('7');
});

test('the return key moves to the next box', async () => {
  await enterFirstPanel();

  fireEvent(screen.getByLabelText('Height, feet'), 'submitEditing');
  await pressKeys('3');

  expect(screen.getByLabelText('Height, inches')).toHaveDisplayValue('3');
});

test('the back button of Android hides the keypad', async () => {
  const phone = await enterFirstPanel();

  await act(async () => phone.backButton.pressButton());

  expect(screen.queryByLabelText('Length keypad')).toBeNull();
});
