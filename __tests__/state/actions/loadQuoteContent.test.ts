import { loadQuoteContent } from '../../../src/state/actions/quotes/loadQuoteContent';
import { createPhone, ignoreProgress } from '../../support/backups';
import type { TestDependencies } from '../../support/createTestDependencies';
import { buildFullDataset, buildPhoto } from '../../support/datasetBuilders';
import { extractText, previewQuote } from '../../support/quotes';

function createPhoneWithPhotos(photoCount: number) {
  const photos = Array.from({ length: photoCount }, (_, sortOrder) =>
    buildPhoto({ id: `photo-${sortOrder}`, sortOrder, caption: 'Torn corner' }),
  );
  return createPhone(buildFullDataset({ photos }));
}

async function readPreviewHtml(phone: TestDependencies) {
  return phone.fileStore.readText((await previewQuote(phone)).temporaryPdfPath);
}

test('a photo prints with its panel label and caption', async () => {
  expect(extractText(await readPreviewHtml(await createPhoneWithPhotos(1)))).toContain(
    'Site photos F1 Torn corner',
  );
});

test('the logo is embedded as a PNG', async () => {
  expect(await readPreviewHtml(await createPhoneWithPhotos(0))).toContain(
    `data:image/png;base64,${btoa('bytes of logo/logo-1.png')}`,
  );
});

test('60 photos that compress badly make at most 12 MB of HTML', async () => {
  const phone = await createPhoneWithPhotos(60);
  phone.imageProcessor.resizeImage.mockImplementation(({ outputPath, encoding }) =>
    phone.fileStore.writeText(outputPath, 'x'.repeat(360_000 * encoding.quality)),
  );

  expect((await readPreviewHtml(phone)).length).toBeLessThanOrEqual(12_000_000);
});

test('more than 120 photos are refused with the limit', async () => {
  await expect(previewQuote(await createPhoneWithPhotos(121))).rejects.toThrow(
    'A quote holds up to 120 photos',
  );
});

test('a photo whose file is missing is counted and left out', async () => {
  const phone = await createPhoneWithPhotos(2);
  await phone.fileStore.deletePath('/private/photos/photo-0.jpg');

  expect(await loadQuoteContent(phone, 'project-1', ignoreProgress)).toMatchObject({
    photos: [{ panelLabel: 'F1' }],
    missingPhotoCount: 1,
  });
});
