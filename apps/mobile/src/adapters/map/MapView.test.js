import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';

import { MapView } from './MapView.js';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps', () => {
  // On import, the library checks that the iOS build links Google Maps.
  jest.requireActual('react-native').UIManager.hasViewManagerConfig.mockReturnValue(true);
  return jest.requireActual('react-native-maps');
});

const REGION = { lat: 55.75, lng: 37.62, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = {
  latitude: 55.75,
  longitude: 37.62,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const COORDINATE = { latitude: 55.752, longitude: 37.616 };
const MARKER = {
  id: 'worker-1',
  point: { lat: 55.752, lng: 37.616 },
  size: { width: 72, height: 44 },
  content: <Text>550 ₽</Text>,
  accessibilityLabel: 'Няня, 550 ₽',
};

const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockReturnValue();

function createMap(props) {
  return <MapView initialRegion={REGION} accessibilityLabel="Карта" {...props} />;
}

function emitMapEvent(eventName, nativeEvent) {
  fireEvent(screen.getByLabelText('Карта'), eventName, { nativeEvent });
}

function renderReadyMap(props) {
  render(createMap(props));
  emitMapEvent('mapReady');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('opens Google Maps at the initial region', () => {
  render(createMap());

  expect(screen.UNSAFE_getByType(NativeMapView).props).toMatchObject({
    provider: 'google',
    initialRegion: NATIVE_REGION,
  });
});

test('withholds padding until the native map is ready', () => {
  render(createMap({ padding: { top: 100 } }));
  expect(screen.getByLabelText('Карта').props.mapPadding).toBeUndefined();

  emitMapEvent('mapReady');

  expect(screen.getByLabelText('Карта')).toHaveProp('mapPadding', {
    top: 100,
    right: 0,
    bottom: 0,
    left: 0,
  });
});

test('applies a region that was requested before the native map was ready', () => {
  const ref = createRef();
  render(createMap({ ref }));

  ref.current.animateToRegion({ ...REGION, lat: 43.24 });
  emitMapEvent('mapReady');

  expect(animateToRegion).toHaveBeenLastCalledWith({ ...NATIVE_REGION, latitude: 43.24 }, 0);
});

test('applies a new padding only after a running animation has ended', () => {
  const ref = createRef();
  const getBottomPadding = () => screen.getByLabelText('Карта').props.mapPadding.bottom;
  renderReadyMap({ ref, padding: { bottom: 160 } });
  act(() => ref.current.animateToRegion({ ...REGION, lat: 43.24 }));

  screen.rerender(createMap({ ref, padding: { bottom: 12 } }));
  expect(getBottomPadding()).toBe(160);

  emitMapEvent('regionChangeComplete', { region: NATIVE_REGION, isGesture: false });
  expect(getBottomPadding()).toBe(12);
});

test.each([true, false])('reports the end of a movement with isGesture %s', (isGesture) => {
  const onRegionChange = jest.fn();
  renderReadyMap({ onRegionChange });

  emitMapEvent('regionChangeComplete', { region: NATIVE_REGION, isGesture });

  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture });
});

test('reports a tap on the map, and not a bubbled tap on a marker', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  emitMapEvent('press', { coordinate: COORDINATE, action: 'marker-press' });
  emitMapEvent('press', { coordinate: COORDINATE });

  expect(onPress.mock.calls).toEqual([[MARKER.point]]);
});

test('reports loaded tiles', () => {
  const onLoad = jest.fn();
  renderReadyMap({ onLoad });

  emitMapEvent('mapLoaded');

  expect(onLoad).toHaveBeenCalled();
});

test('draws the circle with its radius in metres', () => {
  renderReadyMap({ circle: { center: MARKER.point, radiusKm: 3 } });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center: COORDINATE, radius: 3000 });
});

test('calls onPress of a tapped marker', () => {
  const onPress = jest.fn();
  renderReadyMap({ markers: [{ ...MARKER, onPress }] });

  fireEvent.press(screen.getByLabelText('Няня, 550 ₽'), { stopPropagation() {} });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('tracks a marker only for a moment after its contentKey changes', () => {
  const isTracking = () => screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
  renderReadyMap({ markers: [MARKER] });
  act(() => jest.runOnlyPendingTimers());
  expect(isTracking()).toBe(false);

  screen.rerender(createMap({ markers: [{ ...MARKER, contentKey: 'selected' }] }));
  expect(isTracking()).toBe(true);

  act(() => jest.runOnlyPendingTimers());
  expect(isTracking()).toBe(false);
});
