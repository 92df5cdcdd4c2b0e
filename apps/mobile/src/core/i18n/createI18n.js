// Hermes has no Intl.PluralRules, without which i18next picks wrong Russian plural forms.
import 'intl-pluralrules';
import { LANGUAGE } from '@podmoga/domain';
import { createInstance } from 'i18next';

// i18next substitutes placeholders one at a time by searching the text, so a `{{count}}` typed by
// a user would be substituted too. Values carry a Unicode noncharacter for `{` until the end.
const BRACE_SUBSTITUTE = '\uFDD0';

const restoreBraces = {
  type: 'postProcessor',
  name: 'restoreBraces',
  process: (text) => text.replaceAll(BRACE_SUBSTITUTE, '{'),
};

/**
 * @param {string | null} deviceLanguageCode
 * @returns {string} English on an English device; Russian on any other.
 */
export function selectLanguage(deviceLanguageCode) {
  return deviceLanguageCode === LANGUAGE.EN ? LANGUAGE.EN : LANGUAGE.RU;
}

/**
 * @param {{resources: import('i18next').Resource, language: string}} options
 * @returns {import('i18next').i18n} An initialized instance.
 */
export function createI18n({ resources, language }) {
  const i18n = createInstance().use(restoreBraces);
  i18n.init({
    resources,
    lng: language,
    fallbackLng: LANGUAGE.RU,
    defaultNS: 'common',
    initAsync: false,
    postProcess: restoreBraces.name,
    interpolation: { escape: (value) => String(value).replaceAll('{', BRACE_SUBSTITUTE) },
  });
  return i18n;
}
