import { getCity, ORIGIN_FALLBACK_REASON, resolveSearchOrigin, SEARCH_ORIGIN } from '../index.js';

const city = getCity('moscow');
const POINT_59_KM_NORTH = { lat: 56.28261, lng: 37.61549 };
const POINT_61_KM_NORTH = { lat: 56.301, lng: 37.616 };

it('uses the rounded device position within 60 km of the city', () => {
  expect(
    resolveSearchOrigin({ city, kind: SEARCH_ORIGIN.DEVICE, point: POINT_59_KM_NORTH }),
  ).toEqual({
    kind: SEARCH_ORIGIN.DEVICE,
    point: { lat: 56.283, lng: 37.615 },
    fallbackReason: null,
  });
});

it.each([
  [ORIGIN_FALLBACK_REASON.PERMISSION_DENIED, { point: null, isPermissionDenied: true }],
  [ORIGIN_FALLBACK_REASON.NO_POSITION, { point: null }],
  [ORIGIN_FALLBACK_REASON.FAR_FROM_CITY, { point: POINT_61_KM_NORTH }],
])('falls back to the city centre for %s', (fallbackReason, device) => {
  expect(resolveSearchOrigin({ city, kind: SEARCH_ORIGIN.DEVICE, ...device })).toEqual({
    kind: SEARCH_ORIGIN.CITY_CENTER,
    point: { lat: 55.752, lng: 37.616 },
    fallbackReason,
  });
});

it('keeps a chosen map point at any distance and without the location permission', () => {
  const choice = { kind: SEARCH_ORIGIN.MAP_POINT, point: POINT_61_KM_NORTH };

  expect(resolveSearchOrigin({ city, ...choice, isPermissionDenied: true })).toEqual({
    ...choice,
    fallbackReason: null,
  });
});
