import { CATEGORY } from '../core/index.js';

// In the order of suggestion: what publishing requires, then what families look at most. Hobbies,
// citizenship, a licence and certificates are left out, so that every worker can reach 100%.
const STEPS = [
  { field: 'photoUrl', weight: 4 },
  { field: 'birthYear', weight: 1 },
  { field: 'categories', weight: 3 },
  { field: 'point', weight: 3 },
  { field: 'hourlyRate', weight: 2 },
  { field: 'tutorSubjects', weight: 1, category: CATEGORY.TUTOR },
  { field: 'childAgeGroups', weight: 1, category: CATEGORY.NANNY },
  { field: 'schedules', weight: 1 },
  { field: 'experienceYears', weight: 1 },
  { field: 'about', weight: 2 },
  { field: 'skills', weight: 1 },
  { field: 'education', weight: 1 },
  { field: 'languages', weight: 1 },
];

function isFilled(value) {
  return String(value ?? '').trim() !== '';
}

function sumWeights(steps) {
  return steps.reduce((sum, step) => sum + step.weight, 0);
}

/**
 * @param {object} profile A stored profile, or the editor's values with `lat` and `hasAddress`.
 * @returns {{percent: number, nextField: string | null}} `nextField` is the most useful empty
 *   field, with `point` for the pin or address; `null` at 100%.
 */
export function getProfileCompleteness(profile) {
  const values = { ...profile, point: profile.hasAddress || profile.lat };
  const steps = STEPS.filter(({ category }) => !category || profile.categories.includes(category));
  const remainingSteps = steps.filter(({ field }) => !isFilled(values[field]));
  return {
    percent: Math.round(100 * (1 - sumWeights(remainingSteps) / sumWeights(steps))),
    nextField: remainingSteps[0]?.field ?? null,
  };
}
