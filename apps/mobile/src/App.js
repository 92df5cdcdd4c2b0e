import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppProviders } from './AppProviders.js';
import { ErrorBoundary, FeedbackProvider } from './core/components/index.js';
import { createI18n, selectLanguage } from './core/i18n/index.js';
import { useDeviceEvents } from './core/query/index.js';
import { SessionProvider } from './core/session/index.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { TRANSLATIONS } from './translations/index.js';

/**
 * @typedef {object} AppProps
 * @property {import('./core/adapters/types.js').Adapters} adapters
 * @property {import('./core/firebase/createFirebaseClient.js').FirebaseClient} firebase
 * @property {import('./core/settings/index.js').Settings} settings
 */

function SplashScreenHider({ system }) {
  // Until its font has loaded an icon takes no room, and the first screen would jump.
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isReady = isFontLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [system, isReady]);
  return null;
}

/**
 * The whole app, on the dependencies that an entry point passes in.
 * @param {AppProps} props
 * @returns {import('react').ReactElement}
 */
export function App({ adapters, firebase, settings }) {
  const { network, system } = adapters;
  const [i18n] = useState(() =>
    createI18n({ resources: TRANSLATIONS, language: selectLanguage(system.getLanguageCode()) }),
  );
  useDeviceEvents(network, firebase);

  return (
    <AppProviders adapters={adapters} firebase={firebase} settings={settings} i18n={i18n}>
      <StatusBar style="auto" />
      <SessionProvider>
        <SplashScreenHider system={system} />
        <ErrorBoundary>
          <FeedbackProvider>
            <RootNavigator />
          </FeedbackProvider>
        </ErrorBoundary>
      </SessionProvider>
    </AppProviders>
  );
}
