import { removeFormatCharacters } from '../input/index.js';

const LABEL_PATTERN = /паспорт|серия|номер|passport|series|number|no\./gi;
const SEPARATOR_PATTERN = /[\s№#:.,/\u2010-\u2015\u2212-]/g;
const DOCUMENT_NUMBER_PATTERN = /^[\p{L}\d]{7,12}$/u;
const STORED_DIGIT_COUNT = 4;

/**
 * Reduces the series and number of an identity document to the digits that may leave the device.
 * @param {string} text
 * @returns {string | null} The last 4 digits; `null` unless `text` has 7 to 12 letters and digits.
 */
export function maskDocumentNumber(text) {
  const documentNumber = removeFormatCharacters(text)
    .replace(LABEL_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '');
  const digits = documentNumber.replace(/\D/g, '');
  const isValid =
    DOCUMENT_NUMBER_PATTERN.test(documentNumber) && digits.length >= STORED_DIGIT_COUNT;
  return isValid ? digits.slice(-STORED_DIGIT_COUNT) : null;
}
