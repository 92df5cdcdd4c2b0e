import { array, mixed, number, object } from 'yup';
import {
  AVAILABILITY,
  CATEGORY,
  CHILD_AGE_GROUP,
  createAmountSchema,
  createCalendarDateSchema,
  createCityIdSchema,
  createDisplayNameSchema,
  createEnumListSchema,
  createEnumSchema,
  createFlagSchema,
  createTextSchema,
  LIMITS,
  SCHEDULE,
  SPOKEN_LANGUAGE,
  TUTOR_SUBJECT,
  VALIDATION_CODE,
} from '../core/index.js';
import { normalizeSearchText } from '../input/index.js';
import { appendSkills } from './skills.js';

const YEARS_PATTERN = /^(\d+) ?(?:г|год|года|лет|г\. ?р|years?)?\.?$/;

/** A year or a count of years, as a number or as typed: `1962 г.`, `5 лет`. Blank text is `null`. */
function createYearsSchema({ min, max }) {
  const rangeMessage = { code: VALIDATION_CODE.OUT_OF_RANGE, params: { min, max } };
  return number()
    .transform((_value, input) => {
      const text = normalizeSearchText(String(input ?? ''));
      return text === '' ? null : Number(YEARS_PATTERN.exec(text)?.[1]);
    })
    .typeError(rangeMessage)
    .min(min, rangeMessage)
    .max(max, rangeMessage)
    .nullable()
    .default(null);
}

function createBirthYearSchema(currentYear) {
  const { WORKER_MIN_AGE: minAge, WORKER_MAX_AGE: maxAge } = LIMITS;
  const bounds = { min: currentYear - maxAge, max: currentYear - minAge };
  return createYearsSchema(bounds).max(bounds.max, ({ value }) =>
    value <= currentYear
      ? { code: VALIDATION_CODE.UNDERAGE, params: { min: minAge } }
      : { code: VALIDATION_CODE.OUT_OF_RANGE, params: bounds },
  );
}

function createSkillsSchema() {
  const { SKILL_MAX_COUNT: maxCount, SKILL_MAX_LENGTH: maxLength } = LIMITS;
  return array()
    .default([])
    .when('skillText', ([skillText], schema) =>
      schema.transform((skills) => appendSkills(skills, skillText ?? '')),
    )
    .max(maxCount, { code: VALIDATION_CODE.TOO_MANY, params: { max: maxCount } })
    .test('length', { code: VALIDATION_CODE.TOO_LONG, params: { max: maxLength } }, (skills) =>
      skills.every((skill) => skill.length <= maxLength),
    );
}

/**
 * The profile editor's values. `skillText` is a skill typed but not yet added; it joins `skills`.
 * @param {object} options
 * @param {number} options.nowMs
 * @param {boolean} options.published Adds the requirements of a searchable profile.
 * @returns {import('yup').ObjectSchema}
 */
export function createProfileSchema({ nowMs, published }) {
  const requireToPublish = (schema, message, isPresent) =>
    published ? schema.test('published', message, isPresent) : schema;
  const isNotNull = (value) => value !== null;
  const optionalSchema = mixed().nullable().default(null);

  return object({
    photoUrl: requireToPublish(optionalSchema, VALIDATION_CODE.PHOTO_REQUIRED, isNotNull),
    displayName: createDisplayNameSchema(),
    birthYear: requireToPublish(
      createBirthYearSchema(new Date(nowMs).getUTCFullYear()),
      VALIDATION_CODE.REQUIRED,
      isNotNull,
    ),
    categories: requireToPublish(
      createEnumListSchema(CATEGORY),
      VALIDATION_CODE.CHOICE_REQUIRED,
      (categories) => categories.length > 0,
    ),
    tutorSubjects: createEnumListSchema(TUTOR_SUBJECT),
    childAgeGroups: createEnumListSchema(CHILD_AGE_GROUP),
    hourlyRate: createAmountSchema(),
    cityId: createCityIdSchema(),
    address: createTextSchema({ max: LIMITS.ADDRESS_MAX_LENGTH }),
    point: requireToPublish(
      optionalSchema,
      VALIDATION_CODE.LOCATION_REQUIRED,
      (point, { parent }) => point !== null || parent.address !== '',
    ),
    availability: createEnumSchema(AVAILABILITY),
    availableFrom: createCalendarDateSchema(),
    schedules: createEnumListSchema(SCHEDULE),
    experienceYears: createYearsSchema({ min: 0, max: LIMITS.EXPERIENCE_MAX_YEARS }),
    about: createTextSchema({ max: LIMITS.ABOUT_MAX_LENGTH }),
    skills: createSkillsSchema(),
    skillText: mixed(),
    education: createTextSchema({ max: LIMITS.EDUCATION_MAX_LENGTH }),
    languages: createEnumListSchema(SPOKEN_LANGUAGE),
    citizenship: createTextSchema({ max: LIMITS.CITIZENSHIP_MAX_LENGTH }),
    hobbies: createTextSchema({ max: LIMITS.HOBBIES_MAX_LENGTH }),
    hasLicence: createFlagSchema(),
  });
}
