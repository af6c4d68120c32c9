import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { flattenOntoWhite } from '@/modules/image-flattener';

import { StorageFullError } from './file-storage';
import { nativeImageEditor } from './image-editor';

const PHOTO_URI = 'file:///cache/photo.heic';
const SAVED_IMAGE = { uri: 'file:///cache/page.jpg', width: 1800, height: 2400 };

const mockImage = { width: 3000, height: 4000, saveAsync: jest.fn(), release: jest.fn() };
const mockTransforms: [name: string, argument: unknown][] = [];
const mockContext = {
  rotate: (degrees: number) => mockTransforms.push(['rotate', degrees]),
  crop: (region: object) => mockTransforms.push(['crop', region]),
  resize: (size: object) => mockTransforms.push(['resize', size]),
  renderAsync: () => Promise.resolve(mockImage),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@/modules/image-flattener');

beforeEach(() => {
  jest.clearAllMocks();
  mockTransforms.length = 0;
  mockImage.saveAsync.mockResolvedValue({ ...SAVED_IMAGE, base64: null });
});

it('reports the size of the decoded image', async () => {
  expect(await nativeImageEditor.getUprightSize(PHOTO_URI)).toEqual({ width: 3000, height: 4000 });
});

it('re-encodes an image that has no edits', async () => {
  expect(await nativeImageEditor.renderJpeg(PHOTO_URI, {})).toEqual(SAVED_IMAGE);
});

it('rotates, then crops, then resizes', async () => {
  const cropRegion = { originX: 10, originY: 20, width: 600, height: 800 };
  const outputSize = { width: 300, height: 400 };

  await nativeImageEditor.renderJpeg(PHOTO_URI, { outputSize, cropRegion, rotationDegrees: 90 });

  expect(mockTransforms).toEqual([
    ['rotate', 90],
    ['crop', cropRegion],
    ['resize', outputSize],
  ]);
});

it('limits a fractional crop region to whole pixels inside the image', async () => {
  const cropRegion = { originX: 1000.5, originY: -0.7, width: 1999.5, height: 4000.7 };

  await nativeImageEditor.renderJpeg(PHOTO_URI, { cropRegion });

  expect(mockTransforms).toEqual([
    ['crop', { originX: 1001, originY: 0, width: 1999, height: 4000 }],
  ]);
});

it('paints a white background only on Android', async () => {
  await nativeImageEditor.renderJpeg(PHOTO_URI, {});

  expect(flattenOntoWhite).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('releases native memory when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('Write failed'));

  await Promise.allSettled([nativeImageEditor.renderJpeg(PHOTO_URI, {})]);

  expect(mockImage.release).toHaveBeenCalledTimes(1);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});

it('rejects with StorageFullError when the disk is full', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1024);

  await expect(nativeImageEditor.renderJpeg(PHOTO_URI, {})).rejects.toThrow(StorageFullError);
});
