import type { ImageRegion, ImageSize } from '@/src/device/image-editor';
import { clampValue } from '@/src/shared/lib/clamp-value';

import type { Crop, Rect } from './draft';

export type Edge = keyof Rect;

export const FULL_RECT: Rect = { left: 0, top: 0, right: 1, bottom: 1 };
export const NO_CROP: Crop = { rotationDegrees: 0, rect: FULL_RECT };

const MIN_RECT_SIZE = 0.1;
const NEXT_ROTATION_DEGREES = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export function rotateSize(size: ImageSize, degrees: number): ImageSize {
  return degrees % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns where `rect` lies after its image turns clockwise by a multiple of 90 degrees. */
export function rotateRect(rect: Rect, degrees: number): Rect {
  if (degrees === 0) return rect;
  const { left, top, right, bottom } = rect;
  return rotateRect({ left: 1 - bottom, top: left, right: 1 - top, bottom: right }, degrees - 90);
}

/** Turns the page clockwise by 90 degrees and keeps the same content selected. */
export function rotateCrop({ rotationDegrees, rect }: Crop): Crop {
  return { rotationDegrees: NEXT_ROTATION_DEGREES[rotationDegrees], rect: rotateRect(rect, 90) };
}

/** Moves `edges` as far as the image's bounds and the minimum size allow. */
export function resizeRect(rect: Rect, edges: Edge[], deltaX: number, deltaY: number): Rect {
  'worklet';
  const { left, top, right, bottom } = rect;
  const movedEdges = {
    left: clampValue(left + deltaX, 0, right - MIN_RECT_SIZE),
    top: clampValue(top + deltaY, 0, bottom - MIN_RECT_SIZE),
    right: clampValue(right + deltaX, left + MIN_RECT_SIZE, 1),
    bottom: clampValue(bottom + deltaY, top + MIN_RECT_SIZE, 1),
  };
  const resizedRect = { left, top, right, bottom };
  for (const edge of edges) resizedRect[edge] = movedEdges[edge];
  return resizedRect;
}

/** Moves the whole of `rect` as far as the image's bounds allow. */
export function translateRect(rect: Rect, deltaX: number, deltaY: number): Rect {
  'worklet';
  const offsetX = clampValue(deltaX, -rect.left, 1 - rect.right);
  const offsetY = clampValue(deltaY, -rect.top, 1 - rect.bottom);
  return {
    left: rect.left + offsetX,
    top: rect.top + offsetY,
    right: rect.right + offsetX,
    bottom: rect.bottom + offsetY,
  };
}

/** Returns the corner where two edges meet, or the middle of a single edge. */
export function getHandlePosition(rect: Rect, edges: Edge[]): { x: number; y: number } {
  'worklet';
  const position = { x: (rect.left + rect.right) / 2, y: (rect.top + rect.bottom) / 2 };
  for (const edge of edges) position[edge === 'left' || edge === 'right' ? 'x' : 'y'] = rect[edge];
  return position;
}

/** Returns the area beyond one edge of `rect`. The areas of the four edges do not overlap. */
export function getExcludedRect({ left, top, right, bottom }: Rect, edge: Edge): Rect {
  'worklet';
  const rectsByEdge = {
    top: { left: 0, top: 0, right: 1, bottom: top },
    bottom: { left: 0, top: bottom, right: 1, bottom: 1 },
    left: { left: 0, top, right: left, bottom },
    right: { left: right, top, right: 1, bottom },
  };
  return rectsByEdge[edge];
}

export function toLayoutBox(
  rect: Rect,
  imageBounds: ImageRegion,
): ImageSize & { left: number; top: number } {
  'worklet';
  return {
    left: imageBounds.originX + rect.left * imageBounds.width,
    top: imageBounds.originY + rect.top * imageBounds.height,
    width: (rect.right - rect.left) * imageBounds.width,
    height: (rect.bottom - rect.top) * imageBounds.height,
  };
}
