import { completeVacancySchema, vacancyDraftSchema } from './vacancySchemas.js';

const EMPTY_VALUES = { cityId: 'moscow', budgetUnit: 'hour' };
const COMPLETE_VALUES = {
  ...EMPTY_VALUES,
  title: ' Няня на вечер ',
  category: 'nanny',
  description: 'Забирать ребёнка из сада и гулять до ужина.',
  budget: '1 500 руб.',
  point: { lat: 55.752, lng: 37.616 },
};

function getErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

test('accepts an empty draft', () => {
  expect(getErrors(vacancyDraftSchema, EMPTY_VALUES)).toEqual({});
});

test('names every field that publication requires', () => {
  expect(getErrors(completeVacancySchema, EMPTY_VALUES)).toEqual({
    title: 'required',
    category: 'choice_required',
    description: { code: 'too_short', params: { min: 30 } },
    budget: 'required',
    point: 'location_required',
  });
});

test('casts typed text to stored values', () => {
  expect(completeVacancySchema.validateSync(COMPLETE_VALUES)).toMatchObject({
    title: 'Няня на вечер',
    budget: 1500,
    schedule: null,
  });
});

test('accepts an address without a pin', () => {
  const values = { ...COMPLETE_VALUES, point: null, address: 'Тверская, 1' };
  expect(getErrors(completeVacancySchema, values)).toEqual({});
});

test.each([
  [{ description: ' '.repeat(30) }, { description: { code: 'too_short', params: { min: 30 } } }],
  [{ budget: 'договорная' }, { budget: 'amount_invalid' }],
  [{ budget: '0' }, { budget: 'amount_invalid' }],
  [{ point: null, address: '   ' }, { point: 'location_required' }],
])('rejects %j', (overrides, expectedErrors) => {
  expect(getErrors(completeVacancySchema, { ...COMPLETE_VALUES, ...overrides })).toEqual(
    expectedErrors,
  );
});
