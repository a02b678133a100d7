import { updateBusiness } from '../../../src/state/actions/business/updateBusiness';
import { updateEstimate } from '../../../src/state/actions/estimates/updateEstimate';
import { loadSampleProject } from '../../../src/state/actions/projects/loadSampleProject';
import { saveQuote } from '../../../src/state/actions/quotes/saveQuote';
import { formatQuoteIdentity } from '../../../src/utils/quotes/quoteNumber';
import { buildCharge, buildJob } from '../../support/builders';
import { createTestDependencies, readJob, seedJob } from '../../support/createTestDependencies';
import { issueQuote, previewQuote, readQuoteVersions } from '../../support/quotes';

const JOB = buildJob({ charges: [buildCharge()] });

async function createPhoneWithTwoProjects() {
  const phone = await createTestDependencies(JOB);
  await seedJob(phone, buildJob({ project: { id: 'project-2' }, sections: [] }));
  return phone;
}

test('a preview consumes no quote number', async () => {
  const phone = await createPhoneWithTwoProjects();
  await previewQuote(phone);

  expect(await issueQuote(phone, 'project-2')).toMatchObject({ quoteNo: 'Q-0001', version: 1 });
});

test('each project keeps one number across its versions', async () => {
  const phone = await createPhoneWithTwoProjects();

  const quotes = [
    await issueQuote(phone),
    await issueQuote(phone, 'project-2'),
    await issueQuote(phone),
  ];

  expect(quotes.map(formatQuoteIdentity)).toEqual(['Q-0001 v1', 'Q-0002 v1', 'Q-0001 v2']);
});

test('saveQuote refuses a number that is no longer next', async () => {
  const phone = await createPhoneWithTwoProjects();
  const preparedQuote = await previewQuote(phone);
  await issueQuote(phone, 'project-2');

  await expect(saveQuote(phone, preparedQuote)).rejects.toThrow('Another quote took this number');
});

test('two concurrent saves of one preview store one version', async () => {
  const phone = await createTestDependencies(JOB);
  const preparedQuote = await previewQuote(phone);

  await Promise.all([saveQuote(phone, preparedQuote), saveQuote(phone, preparedQuote)]);

  expect(await readQuoteVersions(phone)).toHaveLength(1);
});

test('the quote of the sample project is outside the number sequence', async () => {
  const phone = await createTestDependencies(JOB);

  const quotes = [await issueQuote(phone, await loadSampleProject(phone)), await issueQuote(phone)];

  expect(quotes.map(({ quoteNo }) => quoteNo)).toEqual(['SAMPLE', 'Q-0001']);
});

test('saving a version moves the project to quoted', async () => {
  const phone = await createTestDependencies(JOB);

  await issueQuote(phone);

  expect((await readJob(phone)).project.status).toBe('quoted');
});

test('later edits change no saved version', async () => {
  const phone = await createTestDependencies(JOB);
  const expectedQuote = await issueQuote(phone);

  await updateBusiness(phone, { name: 'Renamed', currency: 'EUR', termsText: 'New terms' });
  await updateEstimate(phone, 'project-1', { taxPercent: '20' });

  expect(await readQuoteVersions(phone)).toEqual([expectedQuote]);
});
