import { browserLocalPersistence } from 'firebase/auth';

import { createFakePermission } from './createFakePermission.js';
import { deviceState } from './deviceState.js';
import { fakeCamera } from './fakeCamera.js';
import { FakeDateTimePicker } from './FakeDateTimePicker.js';
import { fakeImagePicker } from './fakeImagePicker.js';
import { fakePushGateway } from './fakePushGateway.js';
import { fakeSecureStorage } from './fakeSecureStorage.js';
import { FakeMapView } from './map/FakeMapView.js';

const locationPermission = createFakePermission('location');
const calendarPermission = createFakePermission('calendar');

const fakeLocation = {
  ...locationPermission,
  async getPosition() {
    const { granted } = await locationPermission.getPermission();
    return granted ? deviceState.position : null;
  },
};

const fakeCalendar = {
  async createEvent(event) {
    const { granted } = await calendarPermission.requestPermission();
    if (!granted) {
      return 'denied';
    }
    deviceState.calendarEvents.push(event);
    return 'saved';
  },
};

const fakeSystem = {
  async openDialer(phone) {
    deviceState.dialedNumbers.push(phone);
  },
  async openSettings() {
    deviceState.settingsOpenCount += 1;
  },
  async openMail(mail) {
    deviceState.openedMails.push(mail);
  },
  createUuid: () => crypto.randomUUID(),
  getLanguageCode: () => deviceState.languageCode,
  hideSplashScreen() {},
  playLightHaptic() {},
};

const fakeNetwork = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** @type {import('@podmoga/mobile/core/adapters/types.js').Adapters} */
export const browserAdapters = {
  secureStorage: fakeSecureStorage,
  // The browser build has no getReactNativePersistence; this one shares fakeSecureStorage's store.
  authPersistence: browserLocalPersistence,
  location: fakeLocation,
  MapView: FakeMapView,
  camera: fakeCamera,
  imagePicker: fakeImagePicker,
  calendar: fakeCalendar,
  DateTimePicker: FakeDateTimePicker,
  pushGateway: fakePushGateway,
  system: fakeSystem,
  network: fakeNetwork,
};
