import { updateBusiness } from '../../../src/state/actions/business/updateBusiness';
import { acceptQuote } from '../../../src/state/actions/quotes/acceptQuote';
import { markQuote } from '../../../src/state/actions/quotes/markQuote';
import type { Job } from '../../../src/utils/model/job';
import { buildJob, buildPanels } from '../../support/builders';
import { createTestDependencies } from '../../support/createTestDependencies';
import { buildAcceptance } from '../../support/datasetBuilders';
import {
  buildThreeOptionJob,
  extractText,
  issueQuote,
  readQuoteVersions,
} from '../../support/quotes';

async function signOption(job: Job, optionIndex: number) {
  const phone = await createTestDependencies(job);
  const quote = await issueQuote(phone);
  const readPdf = ({ pdfPath }: { pdfPath: string }) =>
    phone.fileStore.readText(`/private/${pdfPath}`);
  const unsignedHtml = await readPdf(quote);
  await updateBusiness(phone, {
    termsText: 'Terms added later',
    signatureNotice: 'You may cancel.',
  });
  const { signerName, signatureStrokes } = buildAcceptance();
  const acceptance = await acceptQuote(phone, quote, { optionIndex, signerName, signatureStrokes });
  return {
    phone,
    quote,
    unsignedHtml,
    quoteHtml: await readPdf(quote),
    acceptanceText: extractText(await readPdf(acceptance)),
  };
}

test.each([
  'Quote Q-0001 v1',
  'Option 2 2 panels with Pet mesh Total $180.00 Deposit (25%) $45.00 Balance $135.00',
  'Maria Alvarez Signed Jan 7, 2027',
  'You may cancel.',
])('the acceptance prints %p', async (expectedText) => {
  expect((await signOption(buildThreeOptionJob(), 1)).acceptanceText).toContain(expectedText);
});

test('the acceptance omits terms that were added after the version was saved', async () => {
  expect((await signOption(buildThreeOptionJob(), 1)).acceptanceText).not.toContain(
    'Terms added later',
  );
});

test('signing gives the version the total of the accepted option', async () => {
  const { phone } = await signOption(buildThreeOptionJob(), 1);

  expect(await readQuoteVersions(phone)).toMatchObject([
    { status: 'accepted', acceptedOptionIndex: 1, total: '180.00' },
  ]);
});

test('a version that is no longer accepted has the total of its first option', async () => {
  const { phone, quote } = await signOption(buildThreeOptionJob(), 1);

  await markQuote(phone, quote, { status: 'sent' });

  expect(await readQuoteVersions(phone)).toMatchObject([
    { acceptedOptionIndex: null, total: '150.00' },
  ]);
});

test('signing leaves the PDF of the quote unchanged', async () => {
  const { unsignedHtml, quoteHtml } = await signOption(buildThreeOptionJob(), 0);

  expect(quoteHtml).toBe(unsignedHtml);
});

test.each(['itemized', 'summary'] as const)(
  'with a markup, no cost or margin reaches the %s quote or its acceptance',
  async (quoteLayout) => {
    const job = buildJob({
      panels: buildPanels([{}, {}]),
      estimate: { panelRate: '65', markupPercent: '37', quoteLayout },
    });

    const { quoteHtml, acceptanceText } = await signOption(job, 0);

    // The unit costs, the line costs, their sum, the margin and the markup.
    expect(extractText(quoteHtml) + acceptanceText).not.toMatch(
      /0\.45|0\.06|49\.50|3\.76|53\.26|149\.71|37%|cost|margin|markup/i,
    );
  },
);
