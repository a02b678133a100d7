import type { ResizeRequest } from '../../src/state/services/imageServices';
import type { Services } from '../../src/state/services/Services';
import { readBlob, writeBlob, writeCacheBlob } from './blobStore';
import { pickFiles } from './browserFileDialogs';
import { isSwitchOn } from './previewSwitches';

async function resizeImage({
  sourcePath,
  outputPath,
  maxLongEdgePx,
  encoding,
}: ResizeRequest): Promise<void> {
  const bitmap = await createImageBitmap(await readBlob(sourcePath));
  const scale = Math.min(1, maxLongEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const quality = encoding.format === 'jpeg' ? encoding.quality : undefined;
  await writeBlob(
    outputPath,
    await canvas.convertToBlob({ type: `image/${encoding.format}`, quality }),
  );
}

export const browserImageServices = {
  imageProcessor: { resizeImage },
  photoLibrary: {
    pickImages: async ({ allowsMultiple }) => {
      const files = await pickFiles('image/*', allowsMultiple);
      return Promise.all(files.map(writeCacheBlob));
    },
  },
  cameraPermission: { requestAccess: async () => !isSwitchOn('deny-camera') },
} satisfies Partial<Services>;
