/** The possible ratings, in the order of `ratingDistribution`. */
export const RATINGS = [1, 2, 3, 4, 5];

/**
 * @param {number[]} ratingDistribution The number of visible reviews for each of `RATINGS`.
 * @returns {{ratingAvg: number, ratingCount: number, ratingDistribution: number[]}} The rating
 *   fields of a worker profile. `ratingAvg` is not rounded, and is 0 without reviews.
 */
export function buildRatingSummary(ratingDistribution) {
  const ratingCount = ratingDistribution.reduce((sum, count) => sum + count, 0);
  const ratingSum = RATINGS.reduce(
    (sum, rating, index) => sum + rating * ratingDistribution[index],
    0,
  );
  return {
    ratingAvg: ratingCount === 0 ? 0 : ratingSum / ratingCount,
    ratingCount,
    ratingDistribution,
  };
}
