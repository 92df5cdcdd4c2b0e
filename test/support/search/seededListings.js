import { buildVacancy, buildWorkerProfile } from '@podmoga/dev-seed/builders.js';
import {
  AVAILABILITY,
  BUDGET_UNIT,
  CATEGORY,
  CHILD_AGE_GROUP,
  DAY_MS,
  LISTING_TYPE,
  SCHEDULE,
  SPOKEN_LANGUAGE,
  TUTOR_SUBJECT,
  VACANCY_STATUS,
} from '@podmoga/domain';

/** @typedef {import('./random.js').Random} Random */

/** The time at which seeded listings are searched. */
export const SEEDED_NOW_MS = Date.UTC(2027, 0, 15);

/** The skills of seeded workers. */
export const SEEDED_SKILLS = [
  'Первая помощь',
  'Глажка',
  'Приём лекарств',
  'Мытьё окон',
  'Плавание',
];

/** The typical pay of a seeded listing, by `BUDGET_UNIT`. */
export const SEEDED_PAY = { hour: 500, shift: 3500, day: 3000, month: 70_000 };

const CATEGORIES = Object.values(CATEGORY);

const pickPay = (random, unit) => Math.round(SEEDED_PAY[unit] * random.between(0.5, 1.5));

let listingCount = 0;

/** The random part shuffles the ids. It has 32 bits and can repeat, so a counter follows it. */
function createListingId(random) {
  listingCount += 1;
  return `${Math.floor(random.between(2 ** 47, 2 ** 48)).toString(36)}-${listingCount}`;
}

function buildSeededWorker(random, id, fields) {
  const ratingCount = random.chance(0.4) ? 0 : Math.ceil(random.between(0, 4) ** 2);
  const starCount = Math.round(ratingCount * random.between(3, 5));
  const secondCategories = random.chance(0.3) ? [random.pickSkewed(CATEGORIES)] : [];
  return buildWorkerProfile({
    userId: id,
    published: random.chance(0.97),
    categories: [...new Set([random.pickSkewed(CATEGORIES), ...secondCategories])],
    skills: random.subset(SEEDED_SKILLS, 0.25),
    tutorSubjects: random.subset(Object.values(TUTOR_SUBJECT), 0.2),
    schedules: random.subset(Object.values(SCHEDULE), 0.35),
    languages: ['ru', ...random.subset(Object.values(SPOKEN_LANGUAGE).slice(1), 0.1)],
    childAgeGroups: random.subset(Object.values(CHILD_AGE_GROUP), 0.5),
    availability: random.pickSkewed(Object.values(AVAILABILITY)),
    availableFrom: random.pickSkewed([null, '2027-01-20', '2027-03-01']),
    hourlyRate: random.chance(0.9) ? pickPay(random, BUDGET_UNIT.HOUR) : null,
    hasLicence: random.chance(0.3),
    ratingAvg: ratingCount === 0 ? 0 : starCount / ratingCount,
    ratingCount,
    ...fields,
  });
}

function buildSeededVacancy(random, id, fields) {
  const budgetUnit = random.pickSkewed(Object.values(BUDGET_UNIT));
  return buildVacancy({
    employerId: `employer-${id}`,
    status: random.chance(0.97) ? VACANCY_STATUS.PUBLISHED : VACANCY_STATUS.PAUSED,
    category: random.pickSkewed(CATEGORIES),
    schedule: random.pick(Object.values(SCHEDULE)),
    budget: pickPay(random, budgetUnit),
    budgetUnit,
    ...fields,
  });
}

/**
 * A listing as the app's services return it. About 3% are unpublished, 1% are hidden, and 2% of the
 * vacancies are past `expiresAt`.
 * @param {Random} random
 * @param {string} listingType
 * @param {{point: object | null} & Record<string, unknown>} fields Override the random ones.
 * @returns {import('@podmoga/domain').Listing}
 */
export function buildSeededListing(random, listingType, fields) {
  const id = createListingId(random);
  const build = listingType === LISTING_TYPE.WORKER ? buildSeededWorker : buildSeededVacancy;
  const document = build(random, id, {
    now: new Date(SEEDED_NOW_MS - random.between(0, 30.5 * DAY_MS)),
    hasAddress: fields.point === null,
    verified: random.chance(0.3),
    hidden: random.chance(0.01),
    ...fields,
  });
  const entries = Object.entries(document).map(([name, value]) => [
    name,
    value instanceof Date ? value.getTime() : value,
  ]);
  return { ...Object.fromEntries(entries), id };
}

/**
 * Stores listings through the Admin SDK.
 * @param {FirebaseFirestore.CollectionReference} collection
 * @param {import('@podmoga/domain').Listing[]} listings
 * @returns {Promise<void>}
 */
export async function storeListings(collection, listings) {
  const batchSize = 500;
  for (let start = 0; start < listings.length; start += batchSize) {
    const batch = collection.firestore.batch();
    for (const { id, ...fields } of listings.slice(start, start + batchSize)) {
      const entries = Object.entries(fields).map(([name, value]) => [
        name,
        name.endsWith('At') && value !== null ? new Date(value) : value,
      ]);
      batch.set(collection.doc(id), Object.fromEntries(entries));
    }
    await batch.commit();
  }
}
