import {
  addToPayHistogram,
  BUDGET_UNIT,
  calculatePayRange,
  COLLECTION,
  getCityCurrency,
  getPayGuideId,
  LISTING_TYPE,
  VACANCY_STATUS,
} from '@podmoga/domain';
import { forEachPage } from '@podmoga/functions/core/documents.js';

const PAGE_SIZE = 1000;

/** Calls `addAmount` once per category of every searchable listing that states its pay. */
async function scanAmounts({ db, clock }, cityId, addAmount) {
  const scanListings = (query, handleListing) =>
    forEachPage(
      query.where('cityId', '==', cityId).where('hidden', '==', false),
      async (snapshots) => snapshots.forEach((snapshot) => handleListing(snapshot.data())),
      PAGE_SIZE,
    );
  const profiles = db
    .collection(COLLECTION.WORKER_PROFILES)
    .where('published', '==', true)
    .select('categories', 'hourlyRate');
  const vacancies = db
    .collection(COLLECTION.VACANCIES)
    .where('status', '==', VACANCY_STATUS.PUBLISHED)
    .select('category', 'budget', 'budgetUnit', 'expiresAt');

  await Promise.all([
    scanListings(profiles, ({ categories, hourlyRate }) => {
      if (!hourlyRate) return;
      for (const category of categories) {
        addAmount(
          { listingType: LISTING_TYPE.WORKER, category, unit: BUDGET_UNIT.HOUR },
          hourlyRate,
        );
      }
    }),
    scanListings(vacancies, ({ category, budget, budgetUnit, expiresAt }) => {
      if (expiresAt.toMillis() <= clock.now()) return;
      addAmount({ listingType: LISTING_TYPE.VACANCY, category, unit: budgetUnit }, budget);
    }),
  ]);
}

/**
 * Calculates the guides of one city, holding only a page of listings and their histograms.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {import('@podmoga/domain').City} city
 * @returns {Promise<Map<string, object>>} `payGuides` documents by id.
 */
export async function calculateCityPayGuides(context, city) {
  const groupsById = new Map();
  await scanAmounts(context, city.id, (group, amount) => {
    const key = { ...group, cityId: city.id };
    const id = getPayGuideId(key);
    if (!groupsById.has(id)) groupsById.set(id, { key, histogram: new Map() });
    addToPayHistogram(groupsById.get(id).histogram, amount);
  });

  const commonFields = {
    currency: getCityCurrency(city),
    updatedAt: new Date(context.clock.now()),
  };
  const guidesById = new Map();
  for (const [id, { key, histogram }] of groupsById) {
    const range = calculatePayRange(histogram);
    if (range) guidesById.set(id, { ...key, ...range, ...commonFields });
  }
  return guidesById;
}
