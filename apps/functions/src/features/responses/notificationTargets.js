import { ROLE } from '@podmoga/domain';

/** The notification target of the worker's list of responses. */
export const MY_RESPONSES_TARGET = {
  role: ROLE.WORKER,
  screen: 'Home',
  params: { screen: 'MyItems' },
};

/**
 * @param {string} vacancyId
 * @returns {object} The notification target of the employer's list of responses to `vacancyId`.
 */
export function getVacancyResponsesTarget(vacancyId) {
  return { role: ROLE.EMPLOYER, screen: 'VacancyResponses', params: { vacancyId } };
}
