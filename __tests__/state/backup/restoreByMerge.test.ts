import {
  createPhone,
  createZip,
  exportZip,
  inspectZip,
  MERGE,
  readPhoneDataset,
  restoreZip,
} from '../../support/backups';
import { buildPanel, buildProject, buildSection } from '../../support/builders';
import { buildDataset, buildFullDataset, buildQuoteVersion } from '../../support/datasetBuilders';
import { readStoredState } from '../../support/readStoredState';

const NEWER_PROJECT = buildProject({ updatedAt: '2027-01-06T15:00:00.000Z' });

test('merging into a new phone restores every row and file', async () => {
  const sourcePhone = await createPhone(buildFullDataset());
  const phone = await createPhone();

  await restoreZip(phone, await exportZip(sourcePhone), MERGE);

  expect(await readStoredState(phone)).toEqual(await readStoredState(sourcePhone));
});

test('a backup of the same data has no conflict', async () => {
  const phone = await createPhone(buildFullDataset());

  const { summary } = await inspectZip(phone, await exportZip(phone));

  expect(summary.conflicts).toEqual([]);
});

test('merging an older backup does not restore a deleted panel', async () => {
  const phone = await createPhone(
    buildFullDataset({ projects: [NEWER_PROJECT], panels: [buildPanel()] }),
  );

  await restoreZip(phone, await createZip(buildFullDataset()), MERGE);

  expect((await readPhoneDataset(phone)).panels.map(({ label }) => label)).toEqual(['F1']);
});

test.each(['local', 'backup'] as const)(
  'merging an older backup keeps a newer quote version when the %s side is chosen',
  async (side) => {
    const quoteVersions = [buildQuoteVersion(), buildQuoteVersion({ id: 'quote-2', version: 2 })];
    const phone = await createPhone(buildFullDataset({ projects: [NEWER_PROJECT], quoteVersions }));
    const choices = new Map([['project-1', side]]);

    await restoreZip(phone, await createZip(buildFullDataset()), { mode: 'merge', choices });

    const { rows, files } = await readStoredState(phone);
    expect(rows.quoteVersions?.map(({ version }) => version)).toEqual([1, 2]);
    expect(files['quotes/quote-2.pdf']).toBe('bytes of quotes/quote-2.pdf');
  },
);

test('merging restores a signature and its PDF into a newer local project', async () => {
  const phone = await createPhone(buildFullDataset({ projects: [NEWER_PROJECT], acceptances: [] }));

  await restoreZip(phone, await createZip(buildFullDataset()), MERGE);

  const { rows, files } = await readStoredState(phone);
  expect(rows.acceptances).toMatchObject([{ signatureStrokes: '[[[0.5,10],[42,7.25]]]' }]);
  expect(files['quotes/acceptance-1.pdf']).toBe('bytes of quotes/acceptance-1.pdf');
});

test('merging restores a file that this phone lost', async () => {
  const phone = await createPhone(buildFullDataset());
  const zipBytes = await exportZip(phone);
  await phone.fileStore.deletePath('/private/photos/photo-1.jpg');

  await restoreZip(phone, zipBytes, MERGE);

  expect(await phone.fileStore.hasFile('/private/photos/photo-1.jpg')).toBe(true);
});

test('merging keeps both files when two quotes have one path and different bytes', async () => {
  const localQuote = buildQuoteVersion({
    id: 'quote-2',
    version: 2,
    pdfPath: 'quotes/quote-1.pdf',
  });
  const phone = await createPhone(
    buildDataset({ projects: [NEWER_PROJECT], quoteVersions: [localQuote] }),
  );
  await phone.fileStore.writeText('/private/quotes/quote-1.pdf', 'local bytes');

  await restoreZip(phone, await createZip(buildFullDataset()), MERGE);

  const { rows, files } = await readStoredState(phone);
  expect(rows.quoteVersions?.map(({ pdfPath }) => files[String(pdfPath)])).toEqual([
    'bytes of quotes/quote-1.pdf',
    'local bytes',
  ]);
});

test('merging reports a quote number that both phones issued', async () => {
  const phone = await createPhone(
    buildDataset({
      projects: [buildProject({ id: 'project-2' })],
      quoteVersions: [buildQuoteVersion({ id: 'quote-2', projectId: 'project-2' })],
    }),
  );

  const result = await restoreZip(phone, await createZip(buildFullDataset()), MERGE);

  expect(result).toEqual({ projectCount: 2, duplicateQuoteNos: ['Q-0001'] });
});

test('merging refuses an id that belongs to a different project on each side', async () => {
  const phone = await createPhone(
    buildDataset({
      projects: [buildProject({ id: 'project-2' })],
      sections: [buildSection({ projectId: 'project-2' })],
    }),
  );
  const zipBytes = await createZip(buildFullDataset());
  const initialState = await readStoredState(phone);

  await expect(restoreZip(phone, zipBytes, MERGE)).rejects.toThrow('sections: section-1');

  expect(await readStoredState(phone)).toEqual(initialState);
});

test('merging a newer backup keeps the photos of a panel that moved out of a deleted section', async () => {
  const sourcePhone = await createPhone(
    buildFullDataset({
      projects: [NEWER_PROJECT],
      sections: [buildSection({ id: 'section-2' })],
      panels: [buildPanel({ sectionId: 'section-2' })],
    }),
  );
  const phone = await createPhone(buildFullDataset());

  await restoreZip(phone, await exportZip(sourcePhone), MERGE);

  expect(await readStoredState(phone)).toEqual(await readStoredState(sourcePhone));
});
