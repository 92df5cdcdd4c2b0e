/**
 * Folds case, ё, invisible format characters and spacing, so that equal words compare equal.
 * @param {string} text
 * @returns {string}
 */
export function normalizeSearchText(text) {
  return removeFormatCharacters(text.normalize('NFC'))
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Removes the soft hyphens, zero-width characters and direction marks that pasted text carries.
 * @param {string} text
 * @returns {string}
 */
export function removeFormatCharacters(text) {
  return text.replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');
}
