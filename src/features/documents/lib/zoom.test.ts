import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

const FRAME = { width: 400, height: 800 };
const TOP_LEFT_CORNER = { x: 0, y: 0 };

it('keeps the content under the focal point in position', () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: 600 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: 100, y: -200 });
});

it.each([
  [0.1, 1],
  [100, 6],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, TOP_LEFT_CORNER, FRAME).scale).toBe(expectedScale);
});

it('stops panning at the edge of the content', () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});
