import fc from 'fast-check';
import { assertProperty } from '../../support/assertProperty';
import {
  createPhone,
  exportZip,
  readPhoneDataset,
  REPLACE,
  restoreZip,
} from '../../support/backups';
import {
  createGeneratedPhone,
  mergeStrategyArbitrary,
  phoneContentsArbitrary,
} from '../../support/datasetArbitraries';
import { readStoredState } from '../../support/readStoredState';

test('replacing returns every row and file of the exporting phone byte for byte', async () => {
  await assertProperty(
    fc.asyncProperty(phoneContentsArbitrary, async (contents) => {
      const sourcePhone = await createGeneratedPhone(contents);
      const phone = await createPhone();

      await restoreZip(phone, await exportZip(sourcePhone), REPLACE);

      expect(await readStoredState(phone)).toEqual(await readStoredState(sourcePhone));
    }),
    40,
  );
});

test('replacing a phone with its own backup changes nothing', async () => {
  await assertProperty(
    fc.asyncProperty(phoneContentsArbitrary, async (contents) => {
      const phone = await createGeneratedPhone(contents);
      const initialState = await readStoredState(phone);

      await restoreZip(phone, await exportZip(phone), REPLACE);

      expect(await readStoredState(phone)).toEqual(initialState);
    }),
    40,
  );
});

test('merging twice equals merging once', async () => {
  await assertProperty(
    fc.asyncProperty(
      phoneContentsArbitrary,
      phoneContentsArbitrary,
      mergeStrategyArbitrary,
      async (local, backup, strategy) => {
        const phone = await createGeneratedPhone(local);
        const zipBytes = await exportZip(await createGeneratedPhone(backup));
        await restoreZip(phone, zipBytes, strategy);
        const stateAfterFirstMerge = await readStoredState(phone);

        await restoreZip(phone, zipBytes, strategy);

        expect(await readStoredState(phone)).toEqual(stateAfterFirstMerge);
      },
    ),
  );
});

test.each(['quoteVersions', 'acceptances'] as const)(
  'merging keeps the %s of both sides with their PDFs',
  async (tableName) => {
    await assertProperty(
      fc.asyncProperty(
        phoneContentsArbitrary,
        phoneContentsArbitrary,
        mergeStrategyArbitrary,
        async (local, backup, strategy) => {
          const phone = await createGeneratedPhone(local);

          await restoreZip(phone, await exportZip(await createGeneratedPhone(backup)), strategy);

          const rowsWithPdf = (await readPhoneDataset(phone))[tableName].filter(({ pdfPath }) =>
            phone.fileStore.files.has(`/private/${pdfPath}`),
          );
          const expectedRows = [...local.dataset[tableName], ...backup.dataset[tableName]];
          expect(new Set(rowsWithPdf.map(({ id }) => id))).toEqual(
            new Set(expectedRows.map(({ id }) => id)),
          );
        },
      ),
      30,
    );
  },
);
