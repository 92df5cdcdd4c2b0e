import { createDateFormatters } from './dateFormatters.js';
import { createNumberFormatters } from './numberFormatters.js';

/**
 * @typedef {object} Formatters
 * @property {(value: number) => string} formatNumber
 * @property {(rating: number) => string} formatRating
 * @property {(amount: number, currency: string) => string} formatMoney
 * @property {(amount: number, currency: string, unit: string, length?: 'short' | 'long') => string} formatPay
 * @property {(distanceKm: number) => string} formatDistance
 * @property {(timeMs: number) => string} formatDate
 * @property {(timeMs: number) => string} formatTime
 * @property {(isoDate: string) => string} formatCalendarDate
 * @property {(timeMs: number) => string} formatDayLabel
 * @property {(timeMs: number) => string} formatRelativeTime
 * @property {(timeMs: number, city: {utcOffsetMinutes: number}) => string} formatCityDateTime
 * @property {(city: {name: string, nameEn: string}) => string} formatCityName
 */

/**
 * Creates every formatter for one language.
 * @param {import('i18next').i18n} i18n
 * @param {'ru' | 'en'} language
 * @returns {Formatters}
 */
export function createFormatters(i18n, language) {
  const t = i18n.getFixedT(language, 'ui');
  return {
    ...createNumberFormatters(t, language),
    ...createDateFormatters(t, language),
    formatCityName: (city) => (language === 'en' ? city.nameEn : city.name),
  };
}
