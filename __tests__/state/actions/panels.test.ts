import { deletePanels } from '../../../src/state/actions/panels/deletePanels';
import { undoPanelEdit } from '../../../src/state/actions/panels/editPanels';
import { movePanels } from '../../../src/state/actions/panels/movePanels';
import { savePanel } from '../../../src/state/actions/panels/savePanel';
import { addSectionPlans } from '../../../src/state/actions/sections/addSectionPlans';
import { duplicateSection } from '../../../src/state/actions/sections/duplicateSection';
import type { Dependencies } from '../../../src/state/services/Dependencies';
import { createDuplicateEntry, createStoredEntry } from '../../../src/utils/panels/panelEntries';
import { buildTemplate } from '../../../src/utils/templates/buildTemplate';
import { buildJob, buildPanels, buildSection } from '../../support/builders';
import { buildSizedPanels } from '../../support/buildSizedPanels';
import { createTestDependencies, readJob } from '../../support/createTestDependencies';
import { buildTemplateInput } from '../../utils/templates/templateInputs';

const BAY_JOB = buildJob({
  sections: [buildSection(), buildSection({ id: 'section-2', name: 'Left wall', sortOrder: 1 })],
  panels: buildPanels([{}, {}, { isStacked: true }]),
});

test('deleting the bottom of a bay keeps the panel above it in a bay of its own', async () => {
  const phone = await createTestDependencies(BAY_JOB);

  await deletePanels(phone, 'project-1', ['panel-2']);

  expect((await readJob(phone)).panels).toMatchObject([
    { label: 'F1' },
    { label: 'F3', isStacked: false },
  ]);
});

test('movePanels keeps a bay together', async () => {
  const phone = await createTestDependencies(BAY_JOB);

  await movePanels(phone, 'project-1', ['panel-2', 'panel-3'], 'section-2');

  expect((await readJob(phone)).panels.slice(1)).toMatchObject([
    { sectionId: 'section-2', isStacked: false },
    { sectionId: 'section-2', isStacked: true },
  ]);
});

test('duplicateSection gives the copied panels unused labels', async () => {
  const phone = await createTestDependencies(BAY_JOB);

  await duplicateSection(phone, 'project-1', 'section-1');

  expect((await readJob(phone)).panels.map(({ label }) => label)).toEqual([
    'F1',
    'F2',
    'F3',
    'FW1',
    'FW2',
    'FW3',
  ]);
});

describe('a project with 1,999 panels', () => {
  const job = buildJob({ panels: buildSizedPanels(1_999, 72, 72) });
  const entry = { ...createDuplicateEntry(createStoredEntry(job.panels[0], [])), count: 2 };

  test.each<[string, (phone: Dependencies) => Promise<unknown>]>([
    ['two more panels', (phone) => savePanel(phone, 'project-1', entry)],
    ['a duplicated section', (phone) => duplicateSection(phone, 'project-1', 'section-1')],
    [
      'a template',
      (phone) => addSectionPlans(phone, 'project-1', buildTemplate(buildTemplateInput())),
    ],
  ])('refuses %s and writes nothing', async (_description, runAction) => {
    const phone = await createTestDependencies(job);

    await expect(runAction(phone)).rejects.toThrow('2,000');
    expect(await readJob(phone)).toEqual(job);
  });
});

test('undoing a move restores the sections and bays', async () => {
  const phone = await createTestDependencies(BAY_JOB);
  const undoRecord = await movePanels(phone, 'project-1', ['panel-2'], 'section-2');

  await undoPanelEdit(phone, 'project-1', undoRecord);

  expect((await readJob(phone)).panels).toEqual(BAY_JOB.panels);
});
