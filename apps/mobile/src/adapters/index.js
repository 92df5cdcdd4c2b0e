import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { calendar } from './calendar.js';
import { camera } from './camera.js';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker.js';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker.js';
import { imagePicker } from './imagePicker.js';
import { location } from './location.js';
import { MapView } from './map/MapView.js';
import { network } from './network.js';
import { pushGateway } from './pushGateway.js';
import { secureStorage } from './secureStorage.js';
import { system } from './system.js';

/** @type {import('../core/adapters/types.js').Adapters} */
export const deviceAdapters = {
  secureStorage,
  authPersistence: getReactNativePersistence(secureStorage),
  location,
  MapView,
  camera,
  imagePicker,
  calendar,
  DateTimePicker: Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
  pushGateway,
  system,
  network,
};
