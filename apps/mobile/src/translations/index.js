import * as en from './en.js';
import * as ru from './ru.js';

/** The i18next resources, by language and namespace. Plain Node can import them. */
export const TRANSLATIONS = { ru: { ...ru }, en: { ...en } };
