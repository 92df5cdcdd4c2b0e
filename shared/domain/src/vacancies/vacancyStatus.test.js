import { DAY_MS } from '../core/limits.js';
import {
  getUpcomingStartDate,
  getVacancyAction,
  getVacancyRemainingDays,
  isVacancyOpen,
} from './vacancyStatus.js';

const NOW_MS = Date.UTC(2027, 0, 15);

function buildVacancy(status, remainingDays = 10) {
  return { status, hidden: false, expiresAt: NOW_MS + remainingDays * DAY_MS };
}

describe('getVacancyAction', () => {
  test.each([
    ['draft', 'published', 'publish'],
    ['draft', 'paused', null],
    ['draft', 'closed', null],
    ['published', 'published', null],
    ['published', 'paused', 'pause'],
    ['published', 'closed', 'close'],
    ['paused', 'published', 'resume'],
    ['paused', 'closed', 'close'],
    ['closed', 'published', 'republish'],
    ['closed', 'paused', null],
  ])('from %s to %s is %s', (fromStatus, toStatus, expectedAction) => {
    expect(getVacancyAction(buildVacancy(fromStatus), toStatus, NOW_MS)).toBe(expectedAction);
  });

  test('allows renewal in the last 3 days', () => {
    expect(getVacancyAction(buildVacancy('published', 3), 'published', NOW_MS)).toBe('renew');
  });

  test('treats a paused vacancy past expiresAt as closed', () => {
    expect(getVacancyAction(buildVacancy('paused', 0), 'published', NOW_MS)).toBe('republish');
  });
});

test.each([
  ['published', buildVacancy('published'), true],
  ['paused', buildVacancy('paused'), false],
  ['expired', buildVacancy('published', 0), false],
  ['hidden', { ...buildVacancy('published'), hidden: true }, false],
])('isVacancyOpen for a %s vacancy', (_name, vacancy, expected) => {
  expect(isVacancyOpen(vacancy, NOW_MS)).toBe(expected);
});

test.each([
  [0.1, 1],
  [29.9, 30],
  [30.1, 30],
])('getVacancyRemainingDays shows %d days as %d', (days, expectedDays) => {
  expect(getVacancyRemainingDays(buildVacancy('published', days), NOW_MS)).toBe(expectedDays);
});

describe('getUpcomingStartDate', () => {
  const LATE_EVENING_MS = Date.UTC(2027, 0, 15, 20);

  test.each([
    ['2027-01-15', 'moscow', '2027-01-15'],
    ['2027-01-15', 'almaty', null],
    [null, 'moscow', null],
  ])('gives for %s in %s at 20:00 UTC on that day: %s', (startDate, cityId, expectedDate) => {
    expect(getUpcomingStartDate({ startDate, cityId }, LATE_EVENING_MS)).toBe(expectedDate);
  });
});
