import { screen } from '@testing-library/react-native';
import { generateDataset, type DatasetSize } from '../../dev/benchmarks/data/generateDataset';
import { createPhone } from '../support/backups';
import { buildJob } from '../support/builders';
import { buildSizedPanels } from '../support/buildSizedPanels';
import { renderApp, renderProject } from '../support/renderApp';
import { pressButtons, selectChoice } from '../support/userActions';

const SMALL_SIZE = { projectCount: 1, panelCount: 4, photoCount: 1 };
const LARGE_SIZE = { projectCount: 100, panelCount: 4, newestPanelCount: 400, photoCount: 3 };
/** The customer of the most recently edited project, at either size. */
const NEWEST_PROJECT = /^(Alvarez 1|Nguyen 100)$/;

async function listStatements(size: DatasetSize, buttonNames: (string | RegExp)[]) {
  const phone = await createPhone(generateDataset(size));
  const statementSpy = jest.spyOn(phone.sqlDriver, 'executeStatement');
  await renderApp({ services: phone });
  await pressButtons(...buttonNames);
  screen.unmount();
  return statementSpy.mock.calls.map(([sql]) => sql);
}

test.each([
  ['Materials', [/^Materials, tab/]],
  ['Settings', [/^Settings, tab/]],
  ['the panel editor', [NEWEST_PROJECT, /^P1,/]],
  ['the Estimate', [NEWEST_PROJECT, 'Estimate']],
  ['the Cut list', [NEWEST_PROJECT, 'Cut list']],
  ['Quotes', [NEWEST_PROJECT, 'Quotes']],
])(
  'the statement count from launch to %s does not grow with the data',
  async (_screenName, buttonNames) => {
    const expectedCount = (await listStatements(SMALL_SIZE, buttonNames)).length;

    expect(await listStatements(LARGE_SIZE, buttonNames)).toHaveLength(expectedCount);
  },
);

test('a launch reads no panel rows and no quote snapshots', async () => {
  expect((await listStatements(SMALL_SIZE, [])).join()).not.toMatch(
    /\bpanels\b|snapshot|\* FROM quoteVersions/,
  );
});

test('the project list mounts only the rows near the viewport', async () => {
  await renderApp({ services: await createPhone(generateDataset(LARGE_SIZE)) });

  expect(screen.getAllByRole('button', { name: /Edited/ }).length).toBeLessThan(20);
});

test.each(['Map', 'List'])(
  'the %s view mounts only the panels near the viewport',
  async (viewName) => {
    await renderProject(buildJob({ panels: buildSizedPanels(400, 72, 72) }));

    await selectChoice(viewName);

    expect(screen.getAllByRole('button', { name: /^F\d/ }).length).toBeLessThan(40);
  },
);
