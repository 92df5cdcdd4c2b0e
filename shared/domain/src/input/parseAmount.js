import { normalizeSearchText } from './normalizeSearchText.js';

const CURRENCY_PATTERN = /^[₽₸] ?| ?(₽|₸|р|руб|рубль|рубля|рублей|тг|тнг|тенге|rub|kzt)\.?$/g;
// A separator before three digits is ambiguous (1,500), so only zero kopecks may follow one.
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?: \d{3})+)(?:[.,]0{1,2})?$/;

/**
 * Reads one whole money amount, with optional digit grouping and currency.
 * @param {string} text
 * @returns {number | null} A positive integer, or `null` when `text` is anything else.
 */
export function parseAmount(text) {
  const match = AMOUNT_PATTERN.exec(normalizeSearchText(text).replace(CURRENCY_PATTERN, ''));
  if (!match) return null;
  const amount = Number(match[1].replace(/ /g, ''));
  return Number.isSafeInteger(amount) && amount > 0 ? amount : null;
}
