import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import { createSerialQueue } from '../../utils/async/createSerialQueue';
import type { ImageProcessor, ResizeRequest } from '../services/imageServices';
import { toFilePath, toFileUri } from './filePaths';
import { deleteCachedPath, nativeFileStore } from './nativeFileStore';

// An image decodes at full size, about 200 MB for 50 megapixels.
const decodeQueue = createSerialQueue();

function buildSaveOptions(encoding: ResizeRequest['encoding']): SaveOptions {
  return encoding.format === 'jpeg'
    ? { format: SaveFormat.JPEG, compress: encoding.quality }
    : { format: SaveFormat.PNG };
}

async function saveImage(image: ImageRef, request: ResizeRequest): Promise<void> {
  const { uri } = await image.saveAsync(buildSaveOptions(request.encoding));
  const cachedPath = toFilePath(uri);
  try {
    // Android ignores an encoder failure.
    if ((await nativeFileStore.getFileSize(cachedPath)) === 0) {
      throw new Error(`saveAsync wrote 0 bytes for sourcePath ${request.sourcePath}`);
    }
    await nativeFileStore.moveFile(cachedPath, request.outputPath);
  } finally {
    await deleteCachedPath(cachedPath);
  }
}

async function writeResizedImage(request: ResizeRequest): Promise<void> {
  const { sourcePath, maxLongEdgePx } = request;
  const context = ImageManipulator.manipulate(toFileUri(sourcePath));
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxLongEdgePx) {
      // Given one side, resize keeps the aspect ratio.
      context.resize(width >= height ? { width: maxLongEdgePx } : { height: maxLongEdgePx });
      resized = await context.renderAsync();
    }
    await saveImage(resized ?? original, request);
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export const nativeImageProcessor: ImageProcessor = {
  resizeImage: (request) => decodeQueue.enqueueTask(() => writeResizedImage(request)),
};
