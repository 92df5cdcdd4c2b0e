/**
 * Says how far an unfinished search has got.
 * @param {import('i18next').TFunction} t
 * @param {string} listingType
 * @param {{checkedCount: number, searchedRadiusKm: number | null}} progress
 * @returns {string}
 */
export function describePartialSearch(t, listingType, { checkedCount, searchedRadiusKm }) {
  const checked = t(`search:partial.checked.${listingType}`, { count: checkedCount });
  // Rounded down, so that the text never claims more than was checked.
  const radiusKm = Math.floor((searchedRadiusKm ?? 0) * 10) / 10;
  return t(radiusKm > 0 ? 'search:partial.withinRadius' : 'search:partial.inOrder', {
    checked,
    radiusKm,
  });
}
