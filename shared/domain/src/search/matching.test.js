import { buildVacancy, buildWorkerProfile } from '@podmoga/dev-seed/builders.js';
import { buildSearchCriteria, LISTING_TYPE, matchesSearchCriteria } from '../index.js';

const NOW_MS = Date.UTC(2027, 0, 15);
const viewer = { userId: 'viewer', blockedUserIds: ['blocked'], nowMs: NOW_MS };

function matchesWorker(criteriaFields, profileFields) {
  return matchesSearchCriteria(
    buildWorkerProfile({ userId: 'worker', ...profileFields }),
    buildSearchCriteria({ listingType: LISTING_TYPE.WORKER, cityId: 'moscow', ...criteriaFields }),
    viewer,
  );
}

function matchesVacancy(criteriaFields, vacancyFields) {
  return matchesSearchCriteria(
    buildVacancy({ employerId: 'employer', expiresAt: NOW_MS + 1, ...vacancyFields }),
    buildSearchCriteria({ listingType: LISTING_TYPE.VACANCY, cityId: 'moscow', ...criteriaFields }),
    viewer,
  );
}

const FAR_POINT = { lat: 55.8, lng: 37.616 };

it.each([
  [{}, {}, { userId: 'viewer' }],
  [{}, {}, { userId: 'blocked' }],
  [{}, {}, { published: false }],
  [{}, {}, { hidden: true }],
  [{ radiusKm: 5 }, { cityId: 'khimki', point: { lat: 55.79, lng: 37.616 } }, { point: FAR_POINT }],
  [{ radiusKm: 25 }, { point: FAR_POINT }, { point: null }],
  [{ radiusKm: null }, { point: null }, { cityId: 'khimki' }],
  [{ category: 'cook' }, { categories: ['nanny', 'cook'] }, { categories: ['nanny'] }],
  [
    { category: 'tutor', tutorSubject: 'physics' },
    { categories: ['tutor'], tutorSubjects: ['maths', 'physics'] },
    { categories: ['tutor'], tutorSubjects: ['maths'] },
  ],
  [
    { category: 'nanny', childAgeGroups: ['infant', 'school'] },
    { childAgeGroups: ['infant', 'toddler', 'school'] },
    { childAgeGroups: ['infant'] },
  ],
  [{ skills: [' первая  ПОМОЩЬ'] }, { skills: ['Первая помощь'] }, { skills: ['Глажка'] }],
  [
    { skills: ['прием лекарств', 'уколы'] },
    { skills: ['Приём лекарств', 'Уколы и капельницы'] },
    { skills: ['Приём лекарств'] },
  ],
  [
    { schedules: ['shifts', 'rotation'] },
    { schedules: ['rotation'] },
    { schedules: ['full_time'] },
  ],
  [{ budgetMin: 400 }, { hourlyRate: 400 }, { hourlyRate: 399 }],
  [{ budgetMax: 600 }, { hourlyRate: 600 }, { hourlyRate: 601 }],
  [{ budgetMax: 600 }, { hourlyRate: 1 }, { hourlyRate: null }],
  [{ budgetMax: 600 }, { currency: 'RUB' }, { currency: 'KZT' }],
  [{ availabilities: ['side_jobs'] }, { availability: 'side_jobs' }, { availability: 'looking' }],
  [{ availableBy: '2027-02-01' }, { availableFrom: '2027-02-01' }, { availableFrom: '2027-02-02' }],
  [{ availableBy: '2027-02-01' }, { availableFrom: null }, { availability: 'not_looking' }],
  [{ languages: ['ru', 'kk'] }, { languages: ['kk', 'ru'] }, { languages: ['ru'] }],
  [{ languages: ['ru'] }, { languages: ['ru'] }, { languages: undefined }],
  [{ minRating: 4.5 }, { ratingAvg: 4.5 }, { ratingAvg: 4.4 }],
  [{ verifiedOnly: true }, { verified: true }, { verified: false }],
  [{ hasLicence: true }, { hasLicence: true }, { hasLicence: false }],
])('worker search %j accepts %j and rejects %j', (criteria, accepted, rejected) => {
  expect(matchesWorker(criteria, accepted)).toBe(true);
  expect(matchesWorker(criteria, rejected)).toBe(false);
});

it.each([
  [{}, {}, { employerId: 'viewer' }],
  [{}, {}, { employerId: 'blocked' }],
  [{}, {}, { status: 'paused' }],
  [{}, {}, { hidden: true }],
  [{}, {}, { expiresAt: NOW_MS }],
  [{ category: 'carer' }, { category: 'carer' }, { category: 'nanny' }],
  [{ schedules: ['shifts'] }, { schedule: 'shifts' }, { schedule: null }],
  [
    { budgetMin: 500, budgetUnit: 'hour' },
    { budget: 600, budgetUnit: 'hour' },
    { budget: 60_000, budgetUnit: 'month' },
  ],
  [{ verifiedOnly: true }, { verified: true }, { verified: false }],
])('vacancy search %j accepts %j and rejects %j', (criteria, accepted, rejected) => {
  expect(matchesVacancy(criteria, accepted)).toBe(true);
  expect(matchesVacancy(criteria, rejected)).toBe(false);
});
