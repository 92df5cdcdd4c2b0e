import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { FeedbackProvider } from '../core/components/index.js';
import { ru as ui } from '../core/components/locales/ru.js';
import { ru as errors } from '../core/errors/locales/ru.js';
import { createI18n } from '../core/i18n/index.js';
import { createUserStorage, UserStorageContext } from '../core/storage/index.js';
import { ThemeProvider } from '../core/theme/index.js';
import './quietLibraries.js';

const i18n = createI18n({ resources: { ru: { ui, errors } }, language: 'ru' });
const storage = createUserStorage('user1');

/**
 * Renders a core component in Russian, without navigation, adapters or Firebase.
 * @param {import('react').ReactElement} element
 * @returns {import('@testing-library/react-native').RenderResult}
 */
export function renderWithUiProviders(element) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });

  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <QueryClientProvider client={queryClient}>
            <UserStorageContext value={storage}>
              <FeedbackProvider>{children}</FeedbackProvider>
            </UserStorageContext>
          </QueryClientProvider>
        </ThemeProvider>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
