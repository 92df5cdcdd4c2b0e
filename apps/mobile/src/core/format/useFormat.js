import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from './createFormatters.js';

/**
 * Returns the formatters of the current language.
 * @returns {import('./createFormatters.js').Formatters}
 */
export function useFormat() {
  const { i18n } = useTranslation('ui');
  const language = i18n.resolvedLanguage;
  return useMemo(() => createFormatters(i18n, language), [i18n, language]);
}
