import {
  AVAILABILITY,
  BUDGET_UNIT,
  buildGeoFields,
  buildNewVacancy,
  CATEGORY,
  CHILD_AGE_GROUP,
  createTextSchema,
  LIMITS,
  SCHEDULE,
  SPOKEN_LANGUAGE,
  TUTOR_SUBJECT,
} from '@podmoga/domain';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { isAllowed, setUpRulesEnvironment } from './support/environment.js';

const { getDb, patchDocuments } = setUpRulesEnvironment();

const PROFILE = { owner: 'worker', path: 'workerProfiles/worker' };
const VACANCY = { owner: 'employer', path: 'vacancies/published' };
const DRAFT = { owner: 'employer', path: 'vacancies/draft' };
const CURRENT_YEAR = new Date().getUTCFullYear();

function canUpdate({ owner, path }, fields) {
  return isAllowed(updateDoc(doc(getDb(owner), path), { updatedAt: serverTimestamp(), ...fields }));
}

function buildSkills(count, length) {
  return Array.from({ length: count }, (_value, index) => String(index).padEnd(length, 'я'));
}

describe.each([PROFILE, VACANCY])('$path', (listing) => {
  it.each([
    ['a rounded pin', buildGeoFields({ lat: 68.970123, lng: 33.075456 })],
    ['a pin at whole degrees', buildGeoFields({ lat: 55, lng: 37 })],
    ['an address without a pin', { ...buildGeoFields(null), hasAddress: true }],
    ['another city with its currency', { cityId: 'almaty', currency: 'KZT' }],
  ])('accepts %s', async (_description, fields) => {
    expect(await canUpdate(listing, fields)).toBe(true);
  });

  it.each([
    ['exact coordinates', { lat: 55.7521 }],
    ['a latitude over 90', { lat: 91 }],
    ['half a pin', { lng: null }],
    ['a cell that is no prefix of the geohash', { geohash4: 'zzzz' }],
    ['no location while published', buildGeoFields(null)],
    ['an unknown city', { cityId: 'atlantis' }],
    ['the currency of another country', { currency: 'KZT' }],
    ['a forged updatedAt', { updatedAt: new Date('2099-01-01') }],
  ])('refuses %s', async (_description, fields) => {
    expect(await canUpdate(listing, fields)).toBe(false);
  });
});

describe.each([
  ['about', PROFILE, LIMITS.ABOUT_MAX_LENGTH],
  ['education', PROFILE, LIMITS.EDUCATION_MAX_LENGTH],
  ['hobbies', PROFILE, LIMITS.HOBBIES_MAX_LENGTH],
  ['citizenship', PROFILE, LIMITS.CITIZENSHIP_MAX_LENGTH],
  ['title', VACANCY, LIMITS.VACANCY_TITLE_MAX_LENGTH],
  ['description', VACANCY, LIMITS.VACANCY_DESCRIPTION_MAX_LENGTH],
])('the length of %s', (fieldName, listing, max) => {
  it.each([
    ['at', max, true],
    ['over', max + 1, false],
  ])('%s the limit, with emoji, is judged as by the schema', async (_label, length, expected) => {
    const text = '👶🏠'.padEnd(length, 'я');
    expect({
      rules: await canUpdate(listing, { [fieldName]: text }),
      schema: createTextSchema({ max }).isValidSync(text),
    }).toEqual({ rules: expected, schema: expected });
  });
});

describe('workerProfiles', () => {
  it('accepts a profile with every field at its maximum', async () => {
    const fields = {
      birthYear: CURRENT_YEAR - LIMITS.WORKER_MAX_AGE,
      categories: Object.values(CATEGORY),
      skills: buildSkills(LIMITS.SKILL_MAX_COUNT, LIMITS.SKILL_MAX_LENGTH),
      tutorSubjects: Object.values(TUTOR_SUBJECT),
      schedules: Object.values(SCHEDULE),
      languages: Object.values(SPOKEN_LANGUAGE),
      childAgeGroups: Object.values(CHILD_AGE_GROUP),
      availableFrom: '2027-12-31',
      hourlyRate: LIMITS.AMOUNT_MAX,
      experienceYears: LIMITS.EXPERIENCE_MAX_YEARS,
    };
    expect(await canUpdate(PROFILE, fields)).toBe(true);
  });

  it.each([
    ...Object.values(AVAILABILITY).map((availability) => ({ availability })),
    { birthYear: CURRENT_YEAR - LIMITS.WORKER_MIN_AGE },
    { skills: ['Первая помощь 🩹'] },
    { availableFrom: '2028-02-29' },
    { availableFrom: '2027-09-08' },
    { published: false, categories: [], birthYear: null },
  ])('accepts %j', async (fields) => {
    expect(await canUpdate(PROFILE, fields)).toBe(true);
  });

  it.each([
    { birthYear: CURRENT_YEAR - LIMITS.WORKER_MIN_AGE + 1 },
    { birthYear: null },
    { categories: [] },
    { categories: ['pilot'] },
    { categories: ['nanny', 'nanny'] },
    { skills: buildSkills(LIMITS.SKILL_MAX_COUNT + 1, 2) },
    { skills: buildSkills(1, LIMITS.SKILL_MAX_LENGTH + 1) },
    { skills: [7] },
    { skills: [{ name: 'Глажка' }] },
    { hourlyRate: 0 },
    { hourlyRate: 450.5 },
    { hourlyRate: LIMITS.AMOUNT_MAX + 1 },
    { experienceYears: -1 },
    { availability: 'retired' },
    { availableFrom: '2027-13-01' },
    { availableFrom: '2027-02-29' },
    { availableFrom: '2027-04-31' },
  ])('refuses %j', async (fields) => {
    expect(await canUpdate(PROFILE, fields)).toBe(false);
  });

  it('refuses to publish without a photo', async () => {
    await patchDocuments({ [PROFILE.path]: { photoUrl: null, published: false } });
    expect(await canUpdate(PROFILE, { published: true })).toBe(false);
  });

  it('refuses an update after the worker role is gone', async () => {
    await patchDocuments({ 'users/worker': { roles: ['employer'] } });
    expect(await canUpdate(PROFILE, { about: 'Педагог' })).toBe(false);
  });
});

describe('vacancies', () => {
  it('does not let an employer create a draft, which would bypass the limits', async () => {
    const draft = buildNewVacancy({
      employerId: 'employer',
      cityId: 'moscow',
      updatedAt: serverTimestamp(),
    });
    expect(await isAllowed(setDoc(doc(getDb('employer'), 'vacancies/created'), draft))).toBe(false);
  });

  it.each([
    ...Object.values(BUDGET_UNIT).map((budgetUnit) => ({ budgetUnit })),
    { description: 'я'.repeat(LIMITS.VACANCY_DESCRIPTION_MIN_LENGTH) },
    { startDate: '2027-02-01', schedule: SCHEDULE.ROTATION },
  ])('accepts %j', async (fields) => {
    expect(await canUpdate(VACANCY, fields)).toBe(true);
  });

  describe.each([
    { title: ' ' },
    { category: null },
    { description: 'я'.repeat(LIMITS.VACANCY_DESCRIPTION_MIN_LENGTH - 1) },
    { description: ' '.repeat(LIMITS.VACANCY_DESCRIPTION_MIN_LENGTH) },
    { budget: null },
  ])('with %j', (fields) => {
    it('is accepted as a draft', async () => {
      expect(await canUpdate(DRAFT, fields)).toBe(true);
    });

    it('is refused once published', async () => {
      expect(await canUpdate(VACANCY, fields)).toBe(false);
    });
  });
});
