import { buildNewWorkerProfile } from '../core/index.js';
import { getProfileCompleteness } from './profileCompleteness.js';

const EMPTY = buildNewWorkerProfile({ userId: 'worker', displayName: 'Галина', cityId: 'moscow' });
const COMPLETE = {
  ...EMPTY,
  photoUrl: 'photo',
  birthYear: 1964,
  categories: ['carer'],
  hasAddress: true,
  hourlyRate: 450,
  schedules: ['shifts'],
  experienceYears: 0,
  about: 'Ухаживаю за пожилыми людьми.',
  skills: ['Уколы'],
  education: 'Медицинское училище',
  languages: ['ru'],
};

test('starts an empty profile at 0% with the photo', () => {
  expect(getProfileCompleteness(EMPTY)).toEqual({ percent: 0, nextField: 'photoUrl' });
});

test('reaches 100% with no experience, hobbies, licence or certificates', () => {
  expect(getProfileCompleteness(COMPLETE)).toEqual({ percent: 100, nextField: null });
});

test.each([
  [{ hasAddress: false, hourlyRate: null }, 'point'],
  [{ categories: ['tutor'] }, 'tutorSubjects'],
  [{ categories: ['nanny'] }, 'childAgeGroups'],
  [{ about: '   ' }, 'about'],
])('after %j names %s as the next step', (overrides, expectedField) => {
  expect(getProfileCompleteness({ ...COMPLETE, ...overrides }).nextField).toBe(expectedField);
});
