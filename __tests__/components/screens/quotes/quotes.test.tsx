import { screen } from '@testing-library/react-native';
import { buildBusiness, buildCharge, buildJob, buildProject } from '../../../support/builders';
import { readJob } from '../../../support/createTestDependencies';
import { buildThreeOptionJob, extractText, readQuoteVersions } from '../../../support/quotes';
import { relaunchApp } from '../../../support/renderApp';
import {
  enterText,
  openTab,
  pressButton,
  pressButtons,
  selectChoice,
} from '../../../support/userActions';
import { readShownPdf, renderEstimate, renderSavedQuote } from '../../../support/userFlows';

const JOB = buildJob({
  charges: [buildCharge({ unitPrice: '140' })],
  estimate: { taxPercent: '9.975' },
});

describe('$140 at 9.975% is $153.97', () => {
  test('on the Estimate', async () => {
    await renderEstimate(JOB);

    expect(screen.getByLabelText('Total $153.97')).toBeOnTheScreen();
  });

  test('in the PDF', async () => {
    expect(extractText(readShownPdf(await renderSavedQuote(JOB)))).toContain('Total $153.97');
  });

  test.each([
    ['on the project card', []],
    ['in the history', [/Edited/, 'Quotes']],
  ])('%s', async (_description, buttonNames) => {
    await relaunchApp(await renderSavedQuote(JOB));

    await pressButtons(...buttonNames);

    expect(screen.getByText('$153.97')).toBeOnTheScreen();
  });
});

test('a saved $963.00 quote stays in dollars after the currency becomes EUR', async () => {
  await relaunchApp(
    await renderSavedQuote(buildJob({ charges: [buildCharge({ unitPrice: '963' })] })),
  );

  await openTab('Settings');
  await pressButton(/^Units and currency/);
  await enterText('Currency', 'eur');
  await pressButtons('Save', 'Change currency');
  await openTab('Projects');
  await pressButtons(/\$963\.00/, 'Quotes');

  expect(screen.getByText('$963.00')).toBeOnTheScreen();
});

test('the chosen validity date is in the saved PDF', async () => {
  const phone = await renderEstimate(JOB);
  await pressButton('Create quote');

  await enterText('Valid until', '2027-03-31');
  await pressButton('Save quote');

  expect(readShownPdf(phone)).toContain('Valid until Mar 31, 2027');
});

test('a business name that is added from the preview appears in it', async () => {
  const phone = await renderEstimate({ ...JOB, business: buildBusiness({ name: '' }) });

  await pressButtons('Create quote', 'Add it');
  await enterText('Business name', 'Heron Screens');
  await pressButton('Save');

  expect(readShownPdf(phone)).toContain('Heron Screens');
});

test.each(['Share', 'Print'])('%s in the preview saves the version', async (buttonName) => {
  const phone = await renderEstimate(JOB);

  await pressButtons('Create quote', buttonName);

  expect(await readQuoteVersions(phone)).toHaveLength(1);
});

test('a failed share shows its message and keeps the saved PDF', async () => {
  const phone = await renderEstimate(JOB);
  phone.fileSharer.shareFile.mockRejectedValue(new Error('no activity'));

  await pressButtons('Create quote', 'Share');

  expect(screen.getByRole('alert')).toHaveTextContent('No share or print target available');
  expect(phone.fileStore.listPaths('/private/quotes')).toHaveLength(1);
});

test('a failed render says what to do', async () => {
  const phone = await renderEstimate(JOB);
  phone.pdfRenderer.renderPdf.mockRejectedValue(new Error('timeout'));

  await pressButton('Create quote');

  expect(screen.getByText(/go back and try again/)).toBeOnTheScreen();
});

describe('a customer named A & B <Pools> "50%"', () => {
  const job = { ...JOB, project: buildProject({ customerName: 'A & B <Pools> "50%"' }) };

  test('prints literally', async () => {
    expect(extractText(readShownPdf(await renderSavedQuote(job)))).toContain('A & B <Pools> "50%"');
  });

  test('gets a safe file name', async () => {
    const phone = await renderSavedQuote(job);

    await pressButton('Share');

    expect(phone.fileSharer.shareFile.mock.calls[0][0].path).toMatch(
      /\/Quote-Q-0001-v1-A-B-Pools-50\.pdf$/,
    );
  });
});

test.each([
  ['Sent', 'quoted'],
  ['Accepted', 'won'],
  ['Declined', 'lost'],
])('marking the version %s leaves the project %s', async (statusName, expectedStatus) => {
  const phone = await renderSavedQuote(JOB);

  await pressButton('Mark v1 as');
  await selectChoice(statusName);

  expect((await readJob(phone)).project.status).toBe(expectedStatus);
});

test('marking a version with options accepted records the option', async () => {
  const phone = await renderSavedQuote(buildThreeOptionJob());

  await pressButton('Mark v1 as');
  await selectChoice('Accepted');
  await selectChoice(/^Option 3/);

  expect(await readQuoteVersions(phone)).toMatchObject([
    { acceptedOptionIndex: 2, total: '225.00' },
  ]);
});
