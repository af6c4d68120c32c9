import type { ImageEditor } from '@/src/device/image-editor';

import { createTemporaryUri, fetchBlob } from './temporary-files';

const JPEG_QUALITY = 0.85;

async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await fetchBlob(uri));
}

// expo-image-manipulator's web build turns transparency black and resizes on the main thread.
export const browserImageEditor: ImageEditor = {
  async getUprightSize(uri) {
    const bitmap = await decodeImage(uri);
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  },

  async renderJpeg(uri, { rotationDegrees = 0, cropRegion, outputSize }) {
    const bitmap = await decodeImage(uri);
    const rotatedSize =
      rotationDegrees % 180 === 0
        ? { width: bitmap.width, height: bitmap.height }
        : { width: bitmap.height, height: bitmap.width };
    const region = cropRegion ?? { originX: 0, originY: 0, ...rotatedSize };
    const { width, height } = outputSize ?? region;

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error(`No 2D context is available for a ${width}x${height} canvas`);
    }
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.scale(width / region.width, height / region.height);
    context.translate(
      rotatedSize.width / 2 - region.originX,
      rotatedSize.height / 2 - region.originY,
    );
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return {
      uri: createTemporaryUri(jpeg, 'image.jpg'),
      width: canvas.width,
      height: canvas.height,
    };
  },
};
