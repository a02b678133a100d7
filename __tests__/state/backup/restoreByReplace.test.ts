import { strToU8, unzipSync, zipSync } from 'fflate';
import { formatQuoteNo } from '../../../src/utils/quotes/quoteNumber';
import {
  createPhone,
  createZip,
  exportZip,
  listTemporaryPaths,
  MERGE,
  readPhoneDataset,
  REPLACE,
  restoreZip,
} from '../../support/backups';
import { buildBusiness, buildProject } from '../../support/builders';
import { buildDataset, buildFullDataset, buildQuoteVersion } from '../../support/datasetBuilders';
import { readStoredState } from '../../support/readStoredState';

function buildQuotedDataset(sequenceNumbers: number[], nextQuoteNo: number) {
  const quoteNos = sequenceNumbers.map(formatQuoteNo);
  return buildDataset({
    business: [buildBusiness({ nextQuoteNo })],
    projects: quoteNos.map((id) => buildProject({ id })),
    quoteVersions: quoteNos.map((id) => buildQuoteVersion({ id, projectId: id, quoteNo: id })),
  });
}

test('3 photos, 2 PDFs and a logo all come back on a new phone', async () => {
  const phone = await createPhone();

  await restoreZip(phone, await createZip(buildFullDataset()), REPLACE);

  expect((await readStoredState(phone)).files).toMatchObject({
    'photos/photo-1.jpg': 'bytes of photos/photo-1.jpg',
    'photos/photo-2.jpg': 'bytes of photos/photo-2.jpg',
    'photos/photo-3.jpg': 'bytes of photos/photo-3.jpg',
    'quotes/quote-1.pdf': 'bytes of quotes/quote-1.pdf',
    'quotes/acceptance-1.pdf': 'bytes of quotes/acceptance-1.pdf',
    'logo/logo-1.png': 'bytes of logo/logo-1.png',
  });
});

test('replacing deletes the rows and files that the backup lacks', async () => {
  const sourcePhone = await createPhone(buildQuotedDataset([7], 8));
  const phone = await createPhone(buildFullDataset());

  await restoreZip(phone, await exportZip(sourcePhone), REPLACE);

  expect(await readStoredState(phone)).toEqual(await readStoredState(sourcePhone));
});

test('a backup that Finder extracted and compressed again restores the same', async () => {
  const sourcePhone = await createPhone(buildFullDataset());
  const metadata = strToU8('Finder metadata');
  const zipBytes = zipSync({
    'My backup 2': { ...unzipSync(await exportZip(sourcePhone)), '.DS_Store': metadata },
    __MACOSX: { 'My backup 2': { '._database.json': metadata } },
    '.DS_Store': metadata,
  });
  const phone = await createPhone();

  await restoreZip(phone, zipBytes, REPLACE);

  expect(await readStoredState(phone)).toEqual(await readStoredState(sourcePhone));
});

test('a backup with a file declared missing restores everything else', async () => {
  const sourcePhone = await createPhone(buildFullDataset());
  await sourcePhone.fileStore.deletePath('/private/photos/photo-1.jpg');
  const phone = await createPhone();

  await restoreZip(phone, await exportZip(sourcePhone), REPLACE);

  expect(await readStoredState(phone)).toEqual(await readStoredState(sourcePhone));
});

test('replacing keeps the local copy of a file that the backup declares missing', async () => {
  const sourcePhone = await createPhone(buildFullDataset());
  await sourcePhone.fileStore.deletePath('/private/photos/photo-1.jpg');
  const phone = await createPhone(buildFullDataset());

  await restoreZip(phone, await exportZip(sourcePhone), REPLACE);

  expect(await phone.fileStore.hasFile('/private/photos/photo-1.jpg')).toBe(true);
});

test('replacing keeps an existing file that has the same hash', async () => {
  const phone = await createPhone(buildFullDataset());
  const moveFile = jest.spyOn(phone.fileStore, 'moveFile');

  await restoreZip(phone, await exportZip(phone), REPLACE);

  expect(moveFile).not.toHaveBeenCalled();
});

test('replacing restores a file whose path exists with a different hash', async () => {
  const phone = await createPhone(buildFullDataset());
  const zipBytes = await exportZip(phone);
  await phone.fileStore.writeText('/private/quotes/quote-1.pdf', 'corrupt');

  await restoreZip(phone, zipBytes, REPLACE);

  const [quote] = (await readPhoneDataset(phone)).quoteVersions;
  expect(await phone.fileStore.readText(`/private/${quote?.pdfPath}`)).toBe(
    'bytes of quotes/quote-1.pdf',
  );
});

test('a completed restore leaves no temporary file', async () => {
  const phone = await createPhone(buildFullDataset());

  await restoreZip(phone, await exportZip(phone), REPLACE);

  expect(listTemporaryPaths(phone)).toEqual([]);
});

test('a failed restore leaves no temporary file', async () => {
  const phone = await createPhone();
  const zipBytes = await createZip(buildFullDataset());
  jest.spyOn(phone.fileStore, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(restoreZip(phone, zipBytes, REPLACE)).rejects.toThrow('ENOSPC');

  expect(listTemporaryPaths(phone)).toEqual([]);
});

describe.each([REPLACE, MERGE])('after a restore by $mode, nextQuoteNo', (strategy) => {
  test.each([
    {
      source: 'the backup, after quotes 2 and 5 were deleted',
      localNo: 1,
      backupNo: 6,
      expectedNo: 6,
    },
    { source: 'this phone', localNo: 9, backupNo: 6, expectedNo: 9 },
    { source: 'the highest issued number', localNo: 1, backupNo: 2, expectedNo: 5 },
  ])('is $expectedNo from $source', async ({ localNo, backupNo, expectedNo }) => {
    const phone = await createPhone(buildQuotedDataset([], localNo));

    await restoreZip(phone, await createZip(buildQuotedDataset([1, 3, 4], backupNo)), strategy);

    expect((await readPhoneDataset(phone)).business[0].nextQuoteNo).toBe(expectedNo);
  });
});
