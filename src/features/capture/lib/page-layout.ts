import type { ImageEdits, ImageRegion, ImageSize } from '@/src/device/image-editor';

import { FULL_RECT, rotateRect, rotateSize } from './crop-geometry';
import type { Crop, Rect } from './draft';

const MAX_LONG_EDGE_PIXELS = 2400;
const MAX_HEIGHT_RATIO = 3;
/** Of the page's height. It is several lines of text, so each line is whole on some page. */
const OVERLAP_RATIO = 0.1;

/** Returns the part of the image that each of its pages shows. */
export function splitIntoPageRects({ width, height }: ImageSize): Rect[] {
  if (height <= width * MAX_HEIGHT_RATIO) return [FULL_RECT];

  const maxPageHeight = Math.min(width * MAX_HEIGHT_RATIO, Math.max(width, MAX_LONG_EDGE_PIXELS));
  const overlap = maxPageHeight * OVERLAP_RATIO;
  const pageCount = Math.ceil((height - overlap) / (maxPageHeight - overlap));
  const stride = (height - overlap) / pageCount;
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    ...FULL_RECT,
    top: (pageIndex * stride) / height,
    bottom: ((pageIndex + 1) * stride + overlap) / height,
  }));
}

export function toPixelRegion(rect: Rect, { width, height }: ImageSize): ImageRegion {
  const originX = Math.round(rect.left * width);
  const originY = Math.round(rect.top * height);
  return {
    originX,
    originY,
    width: Math.max(Math.round(rect.right * width) - originX, 1),
    height: Math.max(Math.round(rect.bottom * height) - originY, 1),
  };
}

/** Returns the edits that turn the source image into the page that is sent. */
export function getPageEdits(sourceSize: ImageSize, sourceRect: Rect, crop: Crop): ImageEdits {
  const { rotationDegrees } = crop;
  const pageRegion = toPixelRegion(
    rotateRect(sourceRect, rotationDegrees),
    rotateSize(sourceSize, rotationDegrees),
  );
  const { originX, originY, width, height } = toPixelRegion(crop.rect, pageRegion);
  const scale = Math.min(MAX_LONG_EDGE_PIXELS / Math.max(width, height), 1);

  return {
    rotationDegrees,
    cropRegion: {
      originX: pageRegion.originX + originX,
      originY: pageRegion.originY + originY,
      width,
      height,
    },
    outputSize: {
      width: Math.max(Math.round(width * scale), 1),
      height: Math.max(Math.round(height * scale), 1),
    },
  };
}
