import { createProfileSchema } from './profileSchema.js';

const NOW_MS = Date.UTC(2027, 0, 15);
const DRAFT = { displayName: 'Галина', cityId: 'moscow', availability: 'looking' };
const COMPLETE = {
  ...DRAFT,
  photoUrl: 'photo',
  birthYear: '1964',
  categories: ['carer'],
  point: { lat: 55.752, lng: 37.616 },
};

function validate(values, published = false) {
  return createProfileSchema({ nowMs: NOW_MS, published }).validate(values, { abortEarly: false });
}

async function getMessages(values, published) {
  const error = await validate(values, published).catch((thrown) => thrown);
  return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
}

test('accepts a draft with only a name and a city', async () => {
  await expect(validate(DRAFT)).resolves.toMatchObject({ birthYear: null, skills: [] });
});

test('names every field that publishing requires', async () => {
  expect(await getMessages(DRAFT, true)).toEqual({
    photoUrl: 'photo_required',
    birthYear: 'required',
    categories: 'choice_required',
    point: 'location_required',
  });
});

test('accepts an address in place of a pin', async () => {
  const values = { ...COMPLETE, point: null, address: ' Тверская, 1 ' };
  await expect(validate(values, true)).resolves.toMatchObject({ address: 'Тверская, 1' });
});

test('does not count an address of spaces as a location', async () => {
  const messages = await getMessages({ ...COMPLETE, point: null, address: '   ' }, true);
  expect(messages).toEqual({ point: 'location_required' });
});

test.each([
  ['birthYear', ' 1964 г.', 1964],
  ['birthYear', '2009', 2009],
  ['experienceYears', '5 лет', 5],
  ['experienceYears', '0', 0],
  ['experienceYears', '', null],
  ['hourlyRate', '1 500 ₽', 1500],
])('reads %s "%s" as %s', async (field, text, expectedValue) => {
  expect((await validate({ ...DRAFT, [field]: text }))[field]).toBe(expectedValue);
});

test.each([
  ['birthYear', '2010', 'underage'],
  ['birthYear', '64', 'out_of_range'],
  ['birthYear', '2964', 'out_of_range'],
  ['birthYear', '12.05.1964', 'out_of_range'],
  ['experienceYears', '2,5', 'out_of_range'],
  ['experienceYears', '71', 'out_of_range'],
  ['about', '😀'.repeat(1001), 'too_long'],
])('refuses a bad %s (case %#)', async (field, text, expectedCode) => {
  expect((await getMessages({ ...DRAFT, [field]: text }))[field].code).toBe(expectedCode);
});

test('keeps a skill that was typed but not added', async () => {
  const { skills } = await validate({ ...DRAFT, skills: ['Уколы'], skillText: 'Шахматы' });
  expect(skills).toEqual(['Уколы', 'Шахматы']);
});

test('refuses a typed skill over the length limit', async () => {
  const messages = await getMessages({ ...DRAFT, skills: [], skillText: 'я'.repeat(41) });
  expect(messages.skills).toEqual({ code: 'too_long', params: { max: 40 } });
});
