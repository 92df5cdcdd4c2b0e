import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

const IMAGE = { uri: 'file:///photo.jpg', width: 800, height: 600 };

const resolveWith = (value) => jest.fn(async () => value);
const createPermissionMethod = () => resolveWith({ granted: true, canAskAgain: true });
const createSubscribeMethod = () => jest.fn(() => () => {});
const createPermissionMethods = () => ({
  getPermission: createPermissionMethod(),
  requestPermission: createPermissionMethod(),
});

function TestMapView({ ref, accessibilityLabel, markers = [], onLoad }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  useEffect(() => {
    onLoad?.();
  }, [onLoad]);
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map(({ id, accessibilityLabel: label, onPress, content }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

function TestCameraView({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => IMAGE }));
  useEffect(() => {
    onReady?.();
  }, [onReady]);
  return null;
}

function TestDateTimePicker({ value, confirmLabel, onConfirm }) {
  return <Pressable role="button" aria-label={confirmLabel} onPress={() => onConfirm(value)} />;
}

/**
 * Device adapters whose methods are Jest mock functions that grant and succeed.
 * @param {object} [overrides] By adapter: some of its methods, or a whole component.
 * @returns {import('../core/adapters/types.js').Adapters}
 */
export function createTestAdapters(overrides = {}) {
  const adapters = {
    location: { ...createPermissionMethods(), getPosition: resolveWith(null) },
    MapView: TestMapView,
    camera: {
      ...createPermissionMethods(),
      CameraView: TestCameraView,
      deletePictures: resolveWith(),
    },
    imagePicker: {
      requestLibraryPermission: createPermissionMethod(),
      requestCameraPermission: createPermissionMethod(),
      pickImage: resolveWith(IMAGE),
      takePhoto: resolveWith(IMAGE),
      getPendingImage: resolveWith(null),
      prepareImage: resolveWith({ ...IMAGE, base64: 'aW1hZ2U=' }),
      deleteImage: resolveWith(),
    },
    calendar: { createEvent: resolveWith('saved') },
    DateTimePicker: TestDateTimePicker,
    pushGateway: {
      ...createPermissionMethods(),
      register: resolveWith({ token: 'device-token', platform: 'ios' }),
      unregister: resolveWith(),
      onMessage: createSubscribeMethod(),
      onOpen: createSubscribeMethod(),
      setForegroundFilter: jest.fn(),
    },
    system: {
      openDialer: resolveWith(),
      openSettings: resolveWith(),
      openMail: resolveWith(),
      createUuid: randomUUID,
      getLanguageCode: () => 'ru',
      hideSplashScreen: jest.fn(),
      playLightHaptic: jest.fn(),
    },
    network: { subscribe: createSubscribeMethod() },
  };
  for (const [name, override] of Object.entries(overrides)) {
    adapters[name] = typeof override === 'function' ? override : { ...adapters[name], ...override };
  }
  return adapters;
}
