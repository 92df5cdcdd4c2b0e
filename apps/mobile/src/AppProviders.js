import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersProvider } from './core/adapters/index.js';
import { FirebaseContext } from './core/firebase/hooks.js';
import { SettingsContext } from './core/settings/index.js';
import { ThemeProvider } from './core/theme/index.js';

/**
 * The providers that do not depend on the signed-in account.
 * @param {import('./App.js').AppProps & {i18n: import('i18next').i18n, children: import('react').ReactNode}} props
 * @returns {import('react').ReactElement}
 */
export function AppProviders({ adapters, firebase, settings, i18n, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AdaptersProvider adapters={adapters}>
              <SettingsContext value={settings}>
                <FirebaseContext value={firebase}>
                  <ThemeProvider>{children}</ThemeProvider>
                </FirebaseContext>
              </SettingsContext>
            </AdaptersProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
