import { createProfileSchema } from './profileSchema.js';
import { buildProfileFields, getDaysSinceActive, getFutureAvailableDate } from './workerProfile.js';

// 15 January in Moscow, 16 January in Almaty.
const NOW_MS = Date.UTC(2027, 0, 15, 20);

function buildFields(overrides) {
  const values = { displayName: 'Әлия', cityId: 'almaty', availability: 'looking', ...overrides };
  return buildProfileFields(createProfileSchema({ nowMs: NOW_MS, published: false }).cast(values));
}

test('takes the currency from the city', () => {
  expect(buildFields().currency).toBe('KZT');
});

test('keeps the address and the exact point out of the public fields', () => {
  const fields = buildFields({ address: 'Абая, 10', point: { lat: 43.23849, lng: 76.94561 } });
  expect(fields).toMatchObject({ hasAddress: true, lat: 43.238, lng: 76.946 });
  expect(JSON.stringify(fields)).not.toContain('Абая');
});

test('drops the details of a category that is not chosen', () => {
  const details = { tutorSubjects: ['maths'], childAgeGroups: ['infant'] };
  expect(buildFields({ categories: ['nanny'], ...details })).toMatchObject({
    tutorSubjects: [],
    childAgeGroups: ['infant'],
  });
});

test('drops the start date of a worker who is not looking', () => {
  const fields = buildFields({ availability: 'not_looking', availableFrom: '2027-02-01' });
  expect(fields.availableFrom).toBeNull();
});

test.each([
  ['moscow', '2027-01-15', 0],
  ['almaty', '2027-01-15', 1],
  ['moscow', '2027-01-16', 0],
  ['moscow', null, null],
])('counts days in %s since %s as %s', (cityId, lastActiveDate, expectedDayCount) => {
  expect(getDaysSinceActive({ cityId, lastActiveDate }, NOW_MS)).toBe(expectedDayCount);
});

test.each([
  ['moscow', '2027-01-16'],
  ['almaty', null],
])('compares the start date with today in %s', (cityId, expectedDate) => {
  expect(getFutureAvailableDate({ cityId, availableFrom: '2027-01-16' }, NOW_MS)).toBe(
    expectedDate,
  );
});
