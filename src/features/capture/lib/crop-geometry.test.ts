import { FULL_RECT, getHandlePosition, resizeRect, translateRect } from './crop-geometry';

const CENTRE_RECT = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

it('moves only the edges of the dragged corner', () => {
  const rect = resizeRect(FULL_RECT, ['top', 'right'], -0.5, 0.25);

  expect(rect).toEqual({ left: 0, top: 0.25, right: 0.5, bottom: 1 });
});

it('stops an edge at the border of the image', () => {
  expect(resizeRect(CENTRE_RECT, ['left'], -2, 0).left).toBe(0);
});

it('stops an edge before the opposite edge', () => {
  expect(resizeRect(CENTRE_RECT, ['left'], 2, 0).left).toBeCloseTo(0.65);
});

it('keeps the size of a selection that is moved against the border', () => {
  const rect = translateRect(CENTRE_RECT, 2, -2);

  expect(rect).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

it('positions the handle of an edge at its middle', () => {
  expect(getHandlePosition(CENTRE_RECT, ['bottom'])).toEqual({ x: 0.5, y: 0.75 });
});
