const DEFAULT_STATE = {
  permissions: {},
  position: { lat: 55.7558, lng: 37.6173 },
  languageCode: 'ru',
  fontScale: 1,
  isMapBroken: false,
  isCameraBroken: false,
  pendingImage: null,
  launchNotification: null,
  pushToken: null,
  displayedNotifications: [],
  dialedNumbers: [],
  openedMails: [],
  calendarEvents: [],
  deletedImageCount: 0,
  settingsOpenCount: 0,
};

globalThis.podmogaPreview = { ...DEFAULT_STATE, ...globalThis.podmogaPreview };

/** What tests set and read as `globalThis.podmogaPreview`; see ../README.md. */
export const deviceState = globalThis.podmogaPreview;
