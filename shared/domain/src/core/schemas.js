import { array, boolean, mixed, number, string } from 'yup';
import { getCity } from '../cities/index.js';
import { parseAmount } from '../input/parseAmount.js';
import { LIMITS } from './limits.js';

/** Reasons for which a field is refused. A yup message is one of these, or `{code, params}`. */
export const VALIDATION_CODE = {
  REQUIRED: 'required',
  INVALID: 'invalid',
  /** Params: `min`. */
  TOO_SHORT: 'too_short',
  /** Params: `max`. */
  TOO_LONG: 'too_long',
  /** Params: `max`. */
  TOO_MANY: 'too_many',
  /** Params: `min`, `max`. */
  OUT_OF_RANGE: 'out_of_range',
  CHOICE_REQUIRED: 'choice_required',
  AMOUNT_INVALID: 'amount_invalid',
  /** Params: `max`. */
  AMOUNT_TOO_LARGE: 'amount_too_large',
  AMOUNT_RANGE_REVERSED: 'amount_range_reversed',
  DATE_INVALID: 'date_invalid',
  TIME_IN_PAST: 'time_in_past',
  CONTACT_INVALID: 'contact_invalid',
  PHONE_INVALID: 'phone_invalid',
  EMAIL_INVALID: 'email_invalid',
  CODE_INVALID: 'code_invalid',
  CONSENT_REQUIRED: 'consent_required',
  PHOTO_REQUIRED: 'photo_required',
  LOCATION_REQUIRED: 'location_required',
  /** Params: `min`. */
  UNDERAGE: 'underage',
  RATING_REQUIRED: 'rating_required',
  DOCUMENT_NUMBER_INVALID: 'document_number_invalid',
};

/**
 * Trimmed text that defaults to an empty string.
 * @param {{min?: number, max: number}} bounds A positive `min` makes the text required.
 * @returns {import('yup').StringSchema}
 */
export function createTextSchema({ min = 0, max }) {
  return string()
    .typeError(VALIDATION_CODE.INVALID)
    .transform((value) => (typeof value === 'string' ? value.trim() : (value ?? '')))
    .default('')
    .test('length', (value, { createError }) => {
      if (value.length > max) {
        return createError({ message: { code: VALIDATION_CODE.TOO_LONG, params: { max } } });
      }
      if (value.length >= min) return true;
      const message =
        min === 1 ? VALIDATION_CODE.REQUIRED : { code: VALIDATION_CODE.TOO_SHORT, params: { min } };
      return createError({ message });
    });
}

/**
 * A required Firestore document id that is safe as one path segment.
 * @returns {import('yup').StringSchema}
 */
export function createIdSchema() {
  return string()
    .strict()
    .typeError(VALIDATION_CODE.INVALID)
    .required(VALIDATION_CODE.REQUIRED)
    .matches(/^[A-Za-z0-9][\w-]{0,199}$/, VALIDATION_CODE.INVALID);
}

/**
 * One required value of an enum. Chain `.nullable().default(null)` to make it optional.
 * @param {Record<string, string>} enumeration
 * @returns {import('yup').MixedSchema}
 */
export function createEnumSchema(enumeration) {
  return mixed()
    .oneOf(Object.values(enumeration), VALIDATION_CODE.CHOICE_REQUIRED)
    .required(VALIDATION_CODE.CHOICE_REQUIRED);
}

/**
 * Distinct values of an enum; defaults to an empty list.
 * @param {Record<string, string>} enumeration
 * @returns {import('yup').ArraySchema}
 */
export function createEnumListSchema(enumeration) {
  return array(createEnumSchema(enumeration))
    .typeError(VALIDATION_CODE.INVALID)
    .transform((value) => (Array.isArray(value) ? [...new Set(value)] : value))
    .default([]);
}

/**
 * A boolean that defaults to `false`.
 * @returns {import('yup').BooleanSchema}
 */
export function createFlagSchema() {
  return boolean().typeError(VALIDATION_CODE.INVALID).default(false);
}

/**
 * A money amount as typed or as a number, cast to a positive integer. Blank text becomes `null`.
 * @returns {import('yup').NumberSchema}
 */
export function createAmountSchema() {
  const max = LIMITS.AMOUNT_MAX;
  return number()
    .transform((_value, input) => {
      const text = String(input ?? '').trim();
      return text === '' ? null : (parseAmount(text) ?? NaN);
    })
    .typeError(VALIDATION_CODE.AMOUNT_INVALID)
    .max(max, { code: VALIDATION_CODE.AMOUNT_TOO_LARGE, params: { max } })
    .nullable()
    .default(null);
}

function isCalendarDate(text) {
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().slice(0, 10) === text;
}

/**
 * An optional calendar date as `YYYY-MM-DD`.
 * @returns {import('yup').StringSchema}
 */
export function createCalendarDateSchema() {
  return string()
    .typeError(VALIDATION_CODE.DATE_INVALID)
    .nullable()
    .default(null)
    .test('date', VALIDATION_CODE.DATE_INVALID, (value) => value === null || isCalendarDate(value));
}

/**
 * The required id of a city from the bundled list.
 * @returns {import('yup').MixedSchema}
 */
export function createCityIdSchema() {
  return mixed()
    .required(VALIDATION_CODE.CHOICE_REQUIRED)
    .test('city', VALIDATION_CODE.CHOICE_REQUIRED, (value) => getCity(value) !== null);
}

/**
 * A required name of a person.
 * @returns {import('yup').StringSchema}
 */
export function createDisplayNameSchema() {
  return createTextSchema({ min: 1, max: LIMITS.DISPLAY_NAME_MAX_LENGTH }).transform((value) =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ') : value,
  );
}
