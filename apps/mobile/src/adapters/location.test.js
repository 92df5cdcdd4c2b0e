import * as Location from 'expo-location';

import { location } from './location.js';

jest.mock('expo-location');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the position as a point', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 55.75123, longitude: 37.61789 },
  });

  expect(await location.getPosition({ timeoutMs: 5000 })).toEqual({ lat: 55.75123, lng: 37.61789 });
});

test('returns null when no fix arrives within timeoutMs', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getPosition({ timeoutMs: 5000 });
  await jest.advanceTimersByTimeAsync(5000);

  expect(await position).toBeNull();
});

test('returns null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('services are disabled'));

  expect(await location.getPosition({ timeoutMs: 5000 })).toBeNull();
});

test('reports a permanently denied foreground permission', async () => {
  const denial = { granted: false, canAskAgain: false };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(denial);

  expect(await location.requestPermission()).toMatchObject(denial);
});

test('returns a recent fix without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 55.7, longitude: 37.6 },
  });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await location.getPosition({ timeoutMs: 5000 })).toEqual({ lat: 55.7, lng: 37.6 });
});
