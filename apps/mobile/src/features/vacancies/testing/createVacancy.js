import { buildNewVacancy, DAY_MS } from '@podmoga/domain';

/**
 * @param {object} [fields]
 * @returns {import('@podmoga/domain').Vacancy} A published vacancy `v1` of `user1` in Moscow, with
 *   20 days left.
 */
export function createVacancy(fields) {
  const nowMs = Date.now();
  return {
    ...buildNewVacancy({ employerId: 'user1', cityId: 'moscow', updatedAt: nowMs }),
    id: 'v1',
    employerName: 'Елена',
    title: 'Няня на вечер',
    category: 'nanny',
    description: 'Забирать ребёнка из сада и гулять до ужина.',
    budget: 600,
    hasAddress: true,
    status: 'published',
    publishedAt: nowMs,
    expiresAt: nowMs + 20 * DAY_MS,
    ...fields,
  };
}
