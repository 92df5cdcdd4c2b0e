import {
  AVAILABILITY,
  CATEGORY,
  CHILD_AGE_GROUP,
  COLLECTION,
  DAY_MS,
  getCity,
  getCityDate,
  getSuggestedSkills,
  HOUR_MS,
  SCHEDULE,
  SPOKEN_LANGUAGE,
  TUTOR_SUBJECT,
} from '@podmoga/domain';
import { convertPrice, pickPoint } from './cities.js';
import { createRandom } from './random.js';
import { storeAvatar } from './storeAvatar.js';
import { HOBBIES, REVIEW_TEXTS, WORKER_TEXTS } from './workerTexts.js';

const CATEGORY_MIX = Object.entries(WORKER_TEXTS).flatMap(([category, { share }]) =>
  Array(share).fill(category),
);

function buildProfileFields(random, demoCity, { category, age }) {
  const texts = WORKER_TEXTS[category];
  const pickValues = (enumeration, max) =>
    random.pickItems(Object.values(enumeration), random.getInteger(1, max));
  const takesSideJobsOnly = random.getBoolean(0.15);
  const lastActiveMs = Date.now() - random.pickItem([0, 0, 0, 1, 1, 3, 9]) * DAY_MS;
  return {
    birthYear: new Date().getFullYear() - age,
    categories: [category],
    skills: random.pickItems(getSuggestedSkills([category]), random.getInteger(2, 4)),
    tutorSubjects: category === CATEGORY.TUTOR ? pickValues(TUTOR_SUBJECT, 2) : [],
    childAgeGroups: category === CATEGORY.NANNY ? pickValues(CHILD_AGE_GROUP, 3) : [],
    schedules: takesSideJobsOnly ? [SCHEDULE.PART_TIME] : pickValues(SCHEDULE, 2),
    languages: [
      ...demoCity.languages,
      ...(random.getBoolean(0.2) ? [SPOKEN_LANGUAGE.ENGLISH] : []),
    ],
    availability: takesSideJobsOnly ? AVAILABILITY.SIDE_JOBS : AVAILABILITY.LOOKING,
    hourlyRate: convertPrice(random.getInteger(...texts.rates), demoCity),
    experienceYears: random.getInteger(1, Math.min(age - 20, 25)),
    education: random.pickItem(texts.education),
    hobbies: random.pickItem(HOBBIES),
    hasLicence: category === CATEGORY.DRIVER || random.getBoolean(0.25),
    citizenship: demoCity.citizenship,
    about: random.pickItem(texts.about),
    point: pickPoint(random, demoCity),
    verified: random.getBoolean(0.6),
    lastActiveDate: getCityDate(getCity(demoCity.cityId), lastActiveMs),
    now: new Date(lastActiveMs - random.getInteger(1, 200) * HOUR_MS),
  };
}

async function seedReviews({ db, factories }, random, { worker, authors }) {
  const texts = random.pickItems(REVIEW_TEXTS, authors.length);
  await Promise.all(
    texts.map(({ reply = null, ...review }, index) => {
      const now = new Date(Date.now() - random.getInteger(10, 300) * DAY_MS);
      return factories.createReview(authors[index], worker, {
        ...review,
        reply,
        replyAt: reply && now,
        hadInterview: random.getBoolean(0.5),
        wasHired: random.getBoolean(0.3),
        now,
      });
    }),
  );
  const ratings = texts.map(({ rating }) => rating);
  await db.doc(`${COLLECTION.WORKER_PROFILES}/${worker.id}`).update({
    ratingCount: ratings.length,
    ratingAvg: ratings.reduce((sum, rating) => sum + rating, 0) / (ratings.length || 1),
    ratingDistribution: [1, 2, 3, 4, 5].map(
      (stars) => ratings.filter((rating) => rating === stars).length,
    ),
  });
}

/**
 * Stores one worker with a photo, a published profile and reviews.
 * @param {{db: FirebaseFirestore.Firestore, factories: object}} context
 * @param {object} worker
 * @param {object} worker.demoCity An item of `DEMO_CITIES`.
 * @param {object[]} worker.employers Possible authors of reviews.
 * @param {{id: string}} worker.user Fields of the account.
 * @param {string} worker.category
 * @param {object} [worker.profile] Overrides the random fields.
 * @param {number} [worker.reviewCount]
 * @returns {Promise<object>} The factory's worker.
 */
export async function seedWorker(
  context,
  { demoCity, employers, user, category, profile, reviewCount },
) {
  const random = createRandom(user.id);
  const isMale =
    category === CATEGORY.DRIVER || (category === CATEGORY.TUTOR && random.getBoolean(0.3));
  const age = random.getInteger(22, 66);
  const worker = await context.factories.createWorker({
    cityId: demoCity.cityId,
    displayName: random.pickItem(isMale ? demoCity.names.male : demoCity.names.female),
    ...user,
    profile: {
      ...buildProfileFields(random, demoCity, { category, age }),
      photoUrl: await storeAvatar(context.db, { userId: user.id, isMale, age }),
      ...profile,
    },
  });
  const authors = random.pickItems(employers, reviewCount ?? random.getInteger(0, 7));
  await seedReviews(context, random, { worker, authors });
  return worker;
}

/**
 * Stores the workers of one city.
 * @param {{db: FirebaseFirestore.Firestore, factories: object}} context
 * @param {object} demoCity An item of `DEMO_CITIES`.
 * @param {object[]} employers Possible authors of reviews.
 * @returns {Promise<object[]>}
 */
export function seedWorkers(context, demoCity, employers) {
  return Promise.all(
    Array.from({ length: demoCity.workerCount }, (_value, index) =>
      seedWorker(context, {
        demoCity,
        employers,
        user: { id: `${demoCity.cityId}-worker-${index}` },
        category: CATEGORY_MIX[index % CATEGORY_MIX.length],
      }),
    ),
  );
}
