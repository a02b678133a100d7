import { screen } from '@testing-library/react-native';
import type { Dependencies } from '../../../../src/state/services/Dependencies';
import { buildJob, buildPanels, buildSection } from '../../../support/builders';
import { readJob } from '../../../support/createTestDependencies';
import { renderProject } from '../../../support/renderApp';
import {
  enterText,
  pressButton,
  pressButtons,
  pressKeys,
  setSwitch,
} from '../../../support/userActions';

const JOB = buildJob({
  project: { phone: '(941) 555-0142', email: 'maria@example.com' },
  sections: [buildSection(), buildSection({ id: 'section-2', name: 'Left wall', sortOrder: 1 })],
  panels: buildPanels([{}, {}]),
});

async function listSectionNames(phone: Dependencies) {
  return (await readJob(phone)).sections.map(({ name }) => name);
}

test.each([
  ['Call (941) 555-0142', 'tel:9415550142'],
  ['E-mail maria@example.com', 'mailto:maria@example.com'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  const phone = await renderProject(JOB);

  await pressButton(buttonName);

  expect(phone.linkOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('Add section appends a section', async () => {
  const phone = await renderProject(JOB);

  await pressButton('Add section');
  await enterText('Section name', 'Spa');
  await pressButton('Save');

  expect(await listSectionNames(phone)).toEqual(['Front wall', 'Left wall', 'Spa']);
});

test('a section can be renamed', async () => {
  const phone = await renderProject(JOB);

  await pressButtons('Front wall menu', 'Rename or position');
  await enterText('Section name', 'Canal side');
  await pressButton('Save');

  expect(await listSectionNames(phone)).toEqual(['Canal side', 'Left wall']);
});

test('sections can be reordered without dragging', async () => {
  const phone = await renderProject(JOB);

  await pressButtons('Project menu', 'Reorder sections', 'Move Left wall up');

  expect(await listSectionNames(phone)).toEqual(['Left wall', 'Front wall']);
});

test('deleting a section deletes its panels', async () => {
  const phone = await renderProject(JOB);

  await pressButtons('Front wall menu', 'Delete section', 'Delete');

  expect(await readJob(phone)).toMatchObject({ sections: [{ name: 'Left wall' }], panels: [] });
});

test('deleting the project needs the typed confirmation', async () => {
  await renderProject(JOB);

  await pressButtons('Project menu', 'Delete project');

  expect(screen.getByRole('button', { name: 'Delete project' })).toBeDisabled();
});

test('Add wall creates two panels per bay with a chair rail', async () => {
  const phone = await renderProject(buildJob({ sections: [] }));

  await pressButton('Add wall');
  await pressKeys('6 Next Next 9');
  await enterText('Bays', '2');
  await setSwitch('Chair rail', true);
  await pressButton('Add panels');

  expect((await readJob(phone)).panels.map(({ panelType }) => panelType)).toEqual([
    'bottom',
    'wall',
    'bottom',
    'wall',
  ]);
});

test('a template creates panels that show as estimated', async () => {
  await renderProject(buildJob({ sections: [] }));

  await pressButton('Start from a template');
  await pressKeys('4 0 Next Next 3 0');
  await pressButton('Add panels');

  expect(screen.getByText('14 panels · 14 estimated')).toBeOnTheScreen();
});

test('a small mansard gets valid bay counts', async () => {
  await renderProject(buildJob({ sections: [] }));

  await pressButton('Start from a template');
  await pressKeys('1 2 Next Next 1 0');

  expect(screen.getByText(/^\d+ panels · /)).toBeOnTheScreen();
});
