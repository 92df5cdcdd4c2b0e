import { CURRENCY } from '../core/enums.js';
import { normalizeSearchText } from '../input/normalizeSearchText.js';
import cities from './cities.json' with { type: 'json' };

/**
 * @typedef {object} City
 * @property {string} id
 * @property {string} name Russian name.
 * @property {string} nameEn English name.
 * @property {'RU' | 'KZ'} country
 * @property {number} centerLat
 * @property {number} centerLng
 * @property {number} population
 * @property {string} timeZone
 * @property {number} utcOffsetMinutes
 */

/** @type {City[]} */
export const CITIES = cities;

const CITIES_BY_ID = new Map(CITIES.map((city) => [city.id, city]));

/**
 * @param {string | null} cityId
 * @returns {City | null} `null` for an unknown `cityId`.
 */
export function getCity(cityId) {
  return CITIES_BY_ID.get(cityId) ?? null;
}

/**
 * @param {City} city
 * @returns {{lat: number, lng: number}}
 */
export function getCityCenter(city) {
  return { lat: city.centerLat, lng: city.centerLng };
}

/**
 * @param {City} city
 * @returns {string} A `CURRENCY` value.
 */
export function getCityCurrency(city) {
  return city.country === 'KZ' ? CURRENCY.KZT : CURRENCY.RUB;
}

/**
 * @param {City} city
 * @param {number} timeMs
 * @returns {string} The calendar date in `city` at `timeMs`, as `YYYY-MM-DD`.
 */
export function getCityDate(city, timeMs) {
  return new Date(timeMs + city.utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}

function normalizeCityName(name) {
  return normalizeSearchText(name.replace(/[-–—]/g, ' '));
}

/**
 * Finds cities by a part of their Russian or English name. Prefix matches come first.
 * @param {string} text
 * @returns {City[]} Every city for an empty `text`.
 */
export function searchCities(text) {
  const searchText = normalizeCityName(text).replace(/^(г\.|г |город )\s*/, '');
  const prefixMatches = [];
  const innerMatches = [];
  for (const city of CITIES) {
    const names = [city.name, city.nameEn].map(normalizeCityName);
    if (names.some((name) => name.startsWith(searchText))) {
      prefixMatches.push(city);
    } else if (names.some((name) => name.includes(searchText))) {
      innerMatches.push(city);
    }
  }
  return [...prefixMatches, ...innerMatches];
}
