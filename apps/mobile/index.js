import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { deviceAdapters } from './src/adapters/index.js';
import { App } from './src/App.js';
import { createFirebaseClient } from './src/core/firebase/createFirebaseClient.js';

// App hides the splash screen when the stored session has been read.
preventAutoHideAsync();

const { firebaseOptions, region, supportEmail } = Constants.expoConfig.extra;

const firebase = createFirebaseClient({
  options: firebaseOptions,
  region,
  authPersistence: deviceAdapters.authPersistence,
});

const settings = {
  functionsUrl: `https://${region}-${firebaseOptions.projectId}.cloudfunctions.net`,
  supportEmail,
  appVersion: Constants.expoConfig.version,
};

registerRootComponent(() => (
  <App adapters={deviceAdapters} firebase={firebase} settings={settings} />
));
