/**
 * The usual pay for one category, city and unit.
 * @typedef {PayGuideKey & PayRange & {currency: string, updatedAt: number}} PayGuide
 */

/** @typedef {{cityId: string, listingType: string, category: string, unit: string}} PayGuideKey */

/**
 * The 25th and 75th percentiles of `listingCount` amounts.
 * @typedef {{lowAmount: number, highAmount: number, listingCount: number}} PayRange
 */

/** Fewer listings than this give no guide. */
const PAY_GUIDE_MIN_LISTING_COUNT = 10;

const SIGNIFICANT_DIGIT_COUNT = 3;

/**
 * @param {PayGuideKey} key
 * @returns {string} The id of the `payGuides` document.
 */
export function getPayGuideId({ cityId, listingType, category, unit }) {
  return `${cityId}_${listingType}_${category}_${unit}`;
}

/**
 * Counts `amount` to 3 significant digits, which bounds the size of `histogram`.
 * @param {Map<number, number>} histogram Listing counts by amount; modified in place.
 * @param {number} amount
 * @returns {void}
 */
export function addToPayHistogram(histogram, amount) {
  const roundedAmount = Number(amount.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  histogram.set(roundedAmount, (histogram.get(roundedAmount) ?? 0) + 1);
}

function findAmountAtRank(sortedEntries, rank) {
  let cumulativeCount = 0;
  const [amount] = sortedEntries.find(([, count]) => (cumulativeCount += count) >= rank);
  return amount;
}

/**
 * Calculates nearest-rank percentiles.
 * @param {Map<number, number>} histogram Listing counts by amount.
 * @returns {PayRange | null} `null` below `PAY_GUIDE_MIN_LISTING_COUNT`.
 */
export function calculatePayRange(histogram) {
  const sortedEntries = [...histogram].sort(([first], [second]) => first - second);
  const listingCount = sortedEntries.reduce((sum, [, count]) => sum + count, 0);
  if (listingCount < PAY_GUIDE_MIN_LISTING_COUNT) return null;
  return {
    lowAmount: findAmountAtRank(sortedEntries, Math.ceil(listingCount * 0.25)),
    highAmount: findAmountAtRank(sortedEntries, Math.ceil(listingCount * 0.75)),
    listingCount,
  };
}
