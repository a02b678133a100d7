import { cacheDirectory, createFile, listCachedNames, privateDirectory } from './mockFileSystem';
import { existsSync, readFileSync } from 'node:fs';
import { ImageManipulator } from 'expo-image-manipulator';
import { nativeImageProcessor } from '../../../src/state/native/nativeImageProcessor';
import type { ResizeRequest } from '../../../src/state/services/imageServices';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

type Size = { width: number; height: number };

const request: ResizeRequest = {
  sourcePath: '/picked/photo 1.heic',
  outputPath: `${privateDirectory}/photos/1.jpg`,
  maxLongEdgePx: 2048,
  encoding: { format: 'jpeg', quality: 0.7 },
};
const unreleasedObjects = new Set<object>();
let peakObjectCount = 0;

beforeEach(() => {
  unreleasedObjects.clear();
  peakObjectCount = 0;
});

function createSharedObject(members: object) {
  unreleasedObjects.add(members);
  peakObjectCount = Math.max(peakObjectCount, unreleasedObjects.size);
  return { ...members, release: () => unreleasedObjects.delete(members) } as never;
}

/** A saved image is a JSON file of its size and save options. */
function mockSourceImage({ width = 4000, height = 3000, canDecode = true, canEncode = true } = {}) {
  function createImage(size: Size) {
    return createSharedObject({
      ...size,
      saveAsync: async (options: object) => {
        const text = canEncode ? JSON.stringify({ ...size, ...options }) : '';
        return { uri: `file://${createFile(`${cacheDirectory}/saved`, text)}` };
      },
    });
  }
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = { width, height };
    return createSharedObject({
      resize: (target: Partial<Size>) => {
        size = {
          width: target.width ?? (target.height! * width) / height,
          height: target.height ?? (target.width! * height) / width,
        };
      },
      renderAsync: async () => {
        if (!canDecode) throw new Error('Could not load the image');
        return createImage(size);
      },
    });
  });
}

function readOutput() {
  return JSON.parse(readFileSync(request.outputPath, 'utf8'));
}

test.each([
  [4000, 3000, 2048, 1536],
  [3000, 4000, 1536, 2048],
  [3000, 3000, 2048, 2048],
  [640, 480, 640, 480],
])('resizeImage turns %d×%d into %d×%d', async (width, height, expectedWidth, expectedHeight) => {
  mockSourceImage({ width, height });
  await nativeImageProcessor.resizeImage(request);
  expect(readOutput()).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test.each([
  [
    { format: 'jpeg', quality: 0.7 },
    { format: 'jpeg', compress: 0.7 },
  ],
  [{ format: 'png' }, { format: 'png' }],
] as const)('resizeImage saves %j with the options %j', async (encoding, expected) => {
  mockSourceImage();
  await nativeImageProcessor.resizeImage({ ...request, encoding });
  expect(readOutput()).toMatchObject(expected);
});

test('resizeImage passes sourcePath as an encoded URI', async () => {
  mockSourceImage();
  await nativeImageProcessor.resizeImage(request);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///picked/photo%201.heic');
});

test('resizeImage rejects an undecodable image', async () => {
  mockSourceImage({ canDecode: false });
  await expect(nativeImageProcessor.resizeImage(request)).rejects.toThrow('Could not load');
});

test('resizeImage rejects an empty encoder output and leaves no file', async () => {
  mockSourceImage({ canEncode: false });
  await expect(nativeImageProcessor.resizeImage(request)).rejects.toThrow('wrote 0 bytes');
  expect(existsSync(request.outputPath)).toBe(false);
  expect(listCachedNames()).toEqual([]);
});

test.each([
  ['a success', {}],
  ['a decoder failure', { canDecode: false }],
  ['an encoder failure', { canEncode: false }],
])('resizeImage releases every native object after %s', async (_description, source) => {
  mockSourceImage(source);
  await Promise.allSettled([nativeImageProcessor.resizeImage(request)]);
  expect(unreleasedObjects.size).toBe(0);
});

test('concurrent calls hold one context and its two images at a time', async () => {
  mockSourceImage();
  await Promise.all([
    nativeImageProcessor.resizeImage(request),
    nativeImageProcessor.resizeImage({ ...request, outputPath: `${privateDirectory}/2.jpg` }),
  ]);
  expect(peakObjectCount).toBe(3);
});
