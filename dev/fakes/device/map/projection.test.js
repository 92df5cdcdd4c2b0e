import { fitRegion, getPixelsPerKm, getVisibleRegion, toPixel, toPoint } from './projection.js';

const VIEWPORT = { x: 200, y: 400, width: 400, height: 600 };
const REGION = { lat: 55.75, lng: 37.62, latDelta: 0.1, lngDelta: 0.2 };
const CAMERA = fitRegion(REGION, VIEWPORT);

test('fits the limiting side of a region exactly', () => {
  const visibleRegion = getVisibleRegion(CAMERA, VIEWPORT);

  expect(visibleRegion.lngDelta).toBeCloseTo(REGION.lngDelta, 6);
  expect(visibleRegion.latDelta).toBeGreaterThan(REGION.latDelta);
});

test('converts a point to a pixel and back', () => {
  const point = toPoint(toPixel({ lat: 55.8, lng: 37.55 }, CAMERA, VIEWPORT), CAMERA, VIEWPORT);

  expect(point).toEqual({ lat: expect.closeTo(55.8, 6), lng: expect.closeTo(37.55, 6) });
});

test('draws a point 1 km to the north on a circle of 1 km', () => {
  const { y } = toPixel({ lat: REGION.lat + 1 / 111.32, lng: REGION.lng }, CAMERA, VIEWPORT);

  expect(VIEWPORT.y - y).toBeCloseTo(getPixelsPerKm(REGION.lat, CAMERA), 1);
});
