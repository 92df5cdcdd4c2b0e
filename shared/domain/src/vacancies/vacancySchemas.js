import { mixed, object } from 'yup';
import { BUDGET_UNIT, CATEGORY, SCHEDULE, VACANCY_STATUS } from '../core/enums.js';
import { LIMITS } from '../core/limits.js';
import {
  createAmountSchema,
  createCalendarDateSchema,
  createCityIdSchema,
  createEnumSchema,
  createFlagSchema,
  createIdSchema,
  createTextSchema,
  VALIDATION_CODE,
} from '../core/schemas.js';

const { PUBLISHED, PAUSED, CLOSED } = VACANCY_STATUS;

const requiredContentSchema = object({
  title: createTextSchema({ min: 1, max: LIMITS.VACANCY_TITLE_MAX_LENGTH }),
  category: createEnumSchema(CATEGORY),
  description: createTextSchema({
    min: LIMITS.VACANCY_DESCRIPTION_MIN_LENGTH,
    max: LIMITS.VACANCY_DESCRIPTION_MAX_LENGTH,
  }),
  budget: createAmountSchema().required(VALIDATION_CODE.REQUIRED),
});

/** The editor's fields as a draft, in which any of them may be empty. */
export const vacancyDraftSchema = object({
  title: createTextSchema({ max: LIMITS.VACANCY_TITLE_MAX_LENGTH }),
  category: createEnumSchema(CATEGORY).nullable().default(null),
  description: createTextSchema({ max: LIMITS.VACANCY_DESCRIPTION_MAX_LENGTH }),
  schedule: createEnumSchema(SCHEDULE).nullable().default(null),
  budget: createAmountSchema(),
  budgetUnit: createEnumSchema(BUDGET_UNIT),
  cityId: createCityIdSchema(),
  point: mixed().nullable().default(null),
  address: createTextSchema({ max: LIMITS.ADDRESS_MAX_LENGTH }),
  startDate: createCalendarDateSchema(),
  urgent: createFlagSchema(),
});

/** The editor's fields as publication requires them. */
export const completeVacancySchema = vacancyDraftSchema.shape({
  ...requiredContentSchema.fields,
  point: vacancyDraftSchema.fields.point.test(
    'location',
    VALIDATION_CODE.LOCATION_REQUIRED,
    (point, { parent }) => point !== null || parent.address !== '',
  ),
});

/**
 * @param {import('./vacancyStatus.js').Vacancy} vacancy A stored vacancy.
 * @returns {boolean} Whether `vacancy` has every field that publication requires.
 */
export function isVacancyComplete(vacancy) {
  return requiredContentSchema.isValidSync(vacancy) && (vacancy.lat !== null || vacancy.hasAddress);
}

/** Input of `createVacancyDraft`. An underscore would make the id of a response ambiguous. */
export const createVacancyDraftSchema = object({
  vacancyId: createIdSchema().matches(/^[^_]{1,64}$/, VALIDATION_CODE.INVALID),
});

/** Input of `deleteVacancy`. */
export const deleteVacancySchema = object({ vacancyId: createIdSchema() });

/** Input of `setVacancyStatus`. `hiredWorkerId` is accepted only with `closed`. */
export const setVacancyStatusSchema = object({
  vacancyId: createIdSchema(),
  status: createEnumSchema({ PUBLISHED, PAUSED, CLOSED }),
  hiredWorkerId: createIdSchema()
    .notRequired()
    .test(
      'status',
      VALIDATION_CODE.INVALID,
      (workerId, { parent }) => !workerId || parent.status === CLOSED,
    ),
});
