export { createI18n, selectLanguage } from './createI18n.js';
