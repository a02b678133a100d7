import { screen } from '@testing-library/react-native';
import { createPhone } from '../../../support/backups';
import { buildProject } from '../../../support/builders';
import {
  buildDataset,
  buildFullDataset,
  buildQuoteVersion,
} from '../../../support/datasetBuilders';
import { relaunchApp, renderApp } from '../../../support/renderApp';
import { enterText, pressButton, selectChoice } from '../../../support/userActions';

const MARKUP_NAME = 'A & B <Pools> "50%"';

async function renderProjects() {
  const projects = [
    buildProject({ customerName: MARKUP_NAME }),
    buildProject({
      id: 'project-2',
      customerName: 'José O’Neil',
      siteAddress: '50 Marina Dr',
      status: 'won',
    }),
  ];
  return renderApp({ services: await createPhone(buildDataset({ projects })) });
}

test.each([
  [MARKUP_NAME, MARKUP_NAME],
  ['50%', MARKUP_NAME],
  ["jose o'neil", 'José O’Neil'],
  [' MARINA ', 'José O’Neil'],
])('a search for %p finds only %p', async (searchText, expectedName) => {
  await renderProjects();

  await enterText('Search projects', searchText);

  expect(screen.getByRole('button', { name: /Edited/ })).toHaveTextContent(expectedName, {
    exact: false,
  });
});

test('the status filter is remembered after a relaunch', async () => {
  const phone = await renderProjects();
  await selectChoice('Won');

  await relaunchApp(phone);

  expect(screen.getByRole('button', { name: /Edited/ })).toHaveTextContent(/José/);
});

test('the sample project opens with a priced estimate', async () => {
  await renderApp();

  await pressButton('Load sample project');

  expect(screen.getByLabelText('Running total $498.62')).toBeOnTheScreen();
});

test('a card adds the accepted total when the latest version has another', async () => {
  const quoteVersions = [
    buildQuoteVersion({ status: 'accepted', acceptedOptionIndex: 0 }),
    buildQuoteVersion({ id: 'quote-2', version: 2, total: '620' }),
  ];

  await renderApp({ services: await createPhone(buildFullDataset({ quoteVersions })) });

  expect(screen.getByRole('button', { name: /Edited/ })).toHaveTextContent(
    /\$620\.00.*Accepted at \$500\.00/,
  );
});
