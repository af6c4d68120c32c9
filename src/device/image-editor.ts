import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { flattenOntoWhite } from '@/modules/image-flattener';

import { requireDiskSpace } from './disk-space';

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageRegion extends ImageSize {
  originX: number;
  originY: number;
}

/** Applied to the upright image in this order: rotation, crop, resize. */
export interface ImageEdits {
  rotationDegrees?: 0 | 90 | 180 | 270;
  cropRegion?: ImageRegion;
  outputSize?: ImageSize;
}

export interface RenderedImage extends ImageSize {
  uri: string;
}

export interface ImageEditor {
  /** Resolves to the size after EXIF orientation. Rejects when the image cannot be decoded. */
  getUprightSize: (uri: string) => Promise<ImageSize>;
  /** Writes a temporary upright JPEG without EXIF, in which transparent pixels are white. */
  renderJpeg: (uri: string, edits: ImageEdits) => Promise<RenderedImage>;
}

const JPEG_QUALITY = 0.85;

/** The native crop rejects a region that exceeds the image by even a rounding error. */
function clampRegion(region: ImageRegion, bounds: ImageSize): ImageRegion {
  const originX = Math.max(Math.round(region.originX), 0);
  const originY = Math.max(Math.round(region.originY), 0);
  return {
    originX,
    originY,
    width: Math.min(Math.round(region.width), bounds.width - originX),
    height: Math.min(Math.round(region.height), bounds.height - originY),
  };
}

// A decoded photo takes about 50 MB, so contexts and images are released without waiting for
// garbage collection.
async function runWithContext<Result>(
  uri: string,
  operation: (context: ImageManipulatorContext) => Promise<Result>,
): Promise<Result> {
  // Both platforms apply the EXIF orientation as they decode, and keep no other metadata.
  const context = ImageManipulator.manipulate(uri);
  try {
    return await operation(context);
  } finally {
    context.release();
  }
}

async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function saveJpeg(context: ImageManipulatorContext): Promise<RenderedImage> {
  // On a full disk Android's encoder writes a truncated file and reports no error.
  requireDiskSpace();
  const image = await context.renderAsync();
  try {
    // The JPEG encoder turns transparent pixels white on iOS, and black on Android.
    if (Platform.OS === 'android') {
      await flattenOntoWhite(image);
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    image.release();
  }
}

export const nativeImageEditor: ImageEditor = {
  getUprightSize: (uri) => runWithContext(uri, measureImage),

  renderJpeg: (uri, { rotationDegrees, cropRegion, outputSize }) =>
    runWithContext(uri, async (context) => {
      if (rotationDegrees) {
        context.rotate(rotationDegrees);
      }
      if (cropRegion) {
        context.crop(clampRegion(cropRegion, await measureImage(context)));
      }
      if (outputSize) {
        context.resize({
          width: Math.round(outputSize.width),
          height: Math.round(outputSize.height),
        });
      }
      return saveJpeg(context);
    }),
};
