import { BUDGET_UNIT, CATEGORY, SCHEDULE } from '@podmoga/domain';

const { HOUR, SHIFT, DAY, MONTH } = BUDGET_UNIT;
const { FULL_TIME, PART_TIME, SHIFTS, ROTATION, SIDE_JOB, TEMPORARY } = SCHEDULE;

/** Templates by category. Each `id` has a title and a description in the `templates` texts. */
export const VACANCY_TEMPLATES = {
  [CATEGORY.NANNY]: [
    { id: 'eveningNanny', schedule: PART_TIME, budgetUnit: HOUR },
    { id: 'fullTimeNanny', schedule: FULL_TIME, budgetUnit: MONTH },
  ],
  [CATEGORY.CLEANING]: [
    { id: 'weeklyCleaning', schedule: SIDE_JOB, budgetUnit: HOUR },
    { id: 'deepCleaning', schedule: TEMPORARY, budgetUnit: DAY },
  ],
  [CATEGORY.TUTOR]: [
    { id: 'schoolTutor', schedule: SIDE_JOB, budgetUnit: HOUR },
    { id: 'examTutor', schedule: SIDE_JOB, budgetUnit: HOUR },
  ],
  [CATEGORY.CARER]: [
    { id: 'daytimeCarer', schedule: SHIFTS, budgetUnit: SHIFT },
    { id: 'liveInCarer', schedule: ROTATION, budgetUnit: DAY },
  ],
  [CATEGORY.HOUSEKEEPER]: [{ id: 'housekeeper', schedule: PART_TIME, budgetUnit: DAY }],
  [CATEGORY.COOK]: [{ id: 'familyCook', schedule: PART_TIME, budgetUnit: SHIFT }],
  [CATEGORY.DRIVER]: [{ id: 'familyDriver', schedule: FULL_TIME, budgetUnit: MONTH }],
  [CATEGORY.OTHER]: [{ id: 'errands', schedule: SIDE_JOB, budgetUnit: HOUR }],
};
