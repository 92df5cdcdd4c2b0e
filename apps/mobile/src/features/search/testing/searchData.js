import {
  buildNewVacancy,
  buildNewWorkerProfile,
  buildSearchCriteria,
  calculateListingDistanceKm,
  DAY_MS,
} from '@podmoga/domain';

/** The default criteria of each listing type, from the centre of Moscow. */
export const CRITERIA = {
  worker: buildSearchCriteria({ listingType: 'worker', cityId: 'moscow' }),
  vacancy: buildSearchCriteria({ listingType: 'vacancy', cityId: 'moscow' }),
};

const { origin } = CRITERIA.worker;
/** @type {() => Promise<import('@podmoga/domain').Point>} */
const getPosition = async () => origin;

/** Adapters of a device in the centre of Moscow. */
export const LOCATED_ADAPTERS = { location: { getPosition } };

const toResult = (listing) => ({
  listing,
  distanceKm: calculateListingDistanceKm(listing, origin),
});

/**
 * @param {string} id
 * @param {object} [fields]
 * @returns {import('@podmoga/domain').SearchResult} A published nanny at the origin.
 */
export function createWorkerResult(id, fields) {
  const profile = { userId: id, displayName: 'Марина', cityId: 'moscow', updatedAt: 0 };
  const publication = { published: true, categories: ['nanny'], hourlyRate: 550 };
  return toResult({ ...buildNewWorkerProfile(profile), ...publication, ...origin, id, ...fields });
}

/**
 * @param {string} id
 * @param {object} [fields]
 * @returns {import('@podmoga/domain').SearchResult} A published vacancy at the origin.
 */
export function createVacancyResult(id, fields) {
  const draft = buildNewVacancy({ employerId: 'employer1', cityId: 'moscow', updatedAt: 0 });
  const content = { title: 'Няня на вечер', category: 'nanny', schedule: 'shifts', budget: 600 };
  const publication = { status: 'published', publishedAt: 0, expiresAt: Date.now() + DAY_MS };
  return toResult({ ...draft, ...content, ...publication, ...origin, id, ...fields });
}

/**
 * @param {import('@podmoga/domain').SearchCriteria} criteria
 * @param {{results: object[]}} fields Over those of a finished search.
 * @returns {[unknown[], object]} An entry of `renderScreen`'s `queryData`.
 */
export function createResultSetEntry(criteria, fields) {
  const finishedSearch = {
    continuation: null,
    totalCount: fields.results.length,
    isPartial: false,
    readAtMs: Date.now(),
  };
  return [['search', 'results', criteria, []], { ...finishedSearch, ...fields }];
}

/**
 * @param {import('@podmoga/domain').SearchResult[]} results The whole result set.
 * @param {number} returnedCount
 * @returns {object} Fields for `createResultSetEntry`: the first `returnedCount` results, and a
 *   continuation that gives the others without a read.
 */
export function splitResults(results, returnedCount) {
  const continuation = {
    scans: [],
    pendingResults: results.slice(returnedCount),
    matchedIds: results.map(({ listing }) => listing.id),
    checkedCount: results.length,
  };
  return { results: results.slice(0, returnedCount), continuation, totalCount: null };
}
