import {
  createAmountSchema,
  createCalendarDateSchema,
  createDisplayNameSchema,
  createIdSchema,
  createTextSchema,
  VALIDATION_CODE,
} from './schemas.js';

function getFirstMessage(schema, value) {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    return error.errors[0];
  }
}

it('treats a text of 30 spaces as too short', () => {
  expect(getFirstMessage(createTextSchema({ min: 30, max: 100 }), ' '.repeat(30))).toEqual({
    code: VALIDATION_CODE.TOO_SHORT,
    params: { min: 30 },
  });
});

it('refuses an object as a text', () => {
  expect(getFirstMessage(createTextSchema({ max: 10 }), {})).toBe(VALIDATION_CODE.INVALID);
});

it.each(['<b>Имя</b>', '{{count}}', '$t(key)', 'Әлия'])('keeps the name %j as typed', (name) => {
  expect(createDisplayNameSchema().validateSync(name)).toBe(name);
});

it('casts a blank amount to null', () => {
  expect(createAmountSchema().validateSync('  ')).toBeNull();
});

it('asks for one whole amount instead of a range', () => {
  expect(getFirstMessage(createAmountSchema(), '500-700')).toBe(VALIDATION_CODE.AMOUNT_INVALID);
});

it('refuses a date that is not in the calendar', () => {
  expect(getFirstMessage(createCalendarDateSchema(), '2027-02-30')).toBe(
    VALIDATION_CODE.DATE_INVALID,
  );
});

it.each(['users/other', '..', '__name__', 7])('refuses %j as a document id', (value) => {
  expect(getFirstMessage(createIdSchema(), value)).toBe(VALIDATION_CODE.INVALID);
});
