import fc from 'fast-check';

import { FULL_RECT, NO_CROP, rotateCrop } from './crop-geometry';
import { getPageEdits, splitIntoPageRects, toPixelRegion } from './page-layout';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const SCREENSHOT_SIZE = { width: 1080, height: 12_000 };

describe('splitIntoPageRects', () => {
  it('keeps an image that is three times as tall as it is wide on one page', () => {
    expect(splitIntoPageRects({ width: 1000, height: 3000 })).toEqual([FULL_RECT]);
  });

  it('gives pages that keep the full width of a long screenshot', () => {
    const rects = splitIntoPageRects(SCREENSHOT_SIZE);

    const widths = rects.map(
      (rect) => getPageEdits(SCREENSHOT_SIZE, rect, NO_CROP).outputSize?.width,
    );

    expect(widths).toEqual(Array(6).fill(1080));
  });

  it('leaves every line of text whole on some page', () => {
    const lineHeight = 100;
    const sizes = fc.record({
      width: fc.integer({ min: 400, max: 3000 }),
      height: fc.integer({ min: 1201, max: 40_000 }),
    });

    fc.assert(
      fc.property(sizes, fc.nat(1000), (size, positionPerMille) => {
        const lineTop = (positionPerMille / 1000) * (size.height - lineHeight);
        return splitIntoPageRects(size)
          .map((rect) => toPixelRegion(rect, size))
          .some(
            ({ originY, height }) => originY <= lineTop && lineTop + lineHeight <= originY + height,
          );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getPageEdits', () => {
  it('reduces the long edge to 2,400 pixels', () => {
    const { outputSize } = getPageEdits(PHOTO_SIZE, FULL_RECT, NO_CROP);

    expect(outputSize).toEqual({ width: 1800, height: 2400 });
  });

  it('does not enlarge a small image', () => {
    const { outputSize } = getPageEdits({ width: 640, height: 480 }, FULL_RECT, NO_CROP);

    expect(outputSize).toEqual({ width: 640, height: 480 });
  });

  it('keeps the selected corner when the page is rotated', () => {
    const topLeftCorner = { ...NO_CROP, rect: { left: 0, top: 0, right: 0.5, bottom: 0.25 } };

    const { cropRegion } = getPageEdits(PHOTO_SIZE, FULL_RECT, rotateCrop(topLeftCorner));

    expect(cropRegion).toEqual({ originX: 3000, originY: 0, width: 1000, height: 1500 });
  });

  it('crops a page of a split image within its own part of the source', () => {
    const sourceRect = { ...FULL_RECT, top: 0.5, bottom: 0.7 };
    const lowerHalf = { ...NO_CROP, rect: { ...FULL_RECT, top: 0.5 } };

    const { cropRegion } = getPageEdits(SCREENSHOT_SIZE, sourceRect, lowerHalf);

    expect(cropRegion).toEqual({ originX: 0, originY: 7200, width: 1080, height: 1200 });
  });
});
