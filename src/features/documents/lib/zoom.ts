import { clampValue } from '@/src/shared/lib/clamp-value';

const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` move the content after it is scaled about the centre of its frame. */
interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the content by `offset`, as far as it still covers its frame. */
export function panZoom({ scale, x, y }: Zoom, offset: Point, frame: Size): Zoom {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Size): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (frame.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (frame.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, offset, frame);
}
