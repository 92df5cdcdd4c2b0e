import {
  AVAILABILITY,
  CATEGORY,
  getDaysSinceActive,
  getFutureAvailableDate,
  getSkillLabel,
  getWorkerAge,
} from '@podmoga/domain';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const RECENT_ACTIVITY_MAX_DAYS = 30;

/**
 * A worker's facts as text. A fact that the worker has not given is `null`.
 * @typedef {object} WorkerLabels
 * @property {string} nameWithAge
 * @property {string} categories
 * @property {string | null} experience
 * @property {string | null} activity
 * @property {string} availability
 * @property {string | null} availableFrom
 * @property {string[]} schedules
 * @property {string[]} specialties Children's ages, subjects and skills.
 */

function joinCategories(t, categories) {
  return Object.values(CATEGORY)
    .filter((category) => categories.includes(category))
    .map((category) => t(`common:category.${category}`))
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}

function describeActivity(t, dayCount) {
  if (dayCount === null) return null;
  if (dayCount === 0) return t('activity.today');
  if (dayCount === 1) return t('activity.yesterday');
  return dayCount > RECENT_ACTIVITY_MAX_DAYS
    ? t('activity.longAgo')
    : t('activity.daysAgo', { count: dayCount });
}

function describeExperience(t, yearCount) {
  if (yearCount === null) return null;
  return yearCount === 0 ? t('underOneYear') : t('years', { count: yearCount });
}

/**
 * @param {import('@podmoga/domain').WorkerProfile} worker
 * @returns {WorkerLabels}
 */
export function useWorkerLabels(worker) {
  const { t, i18n } = useTranslation('profile');
  const { formatCalendarDate } = useFormat();
  const [nowMs] = useState(Date.now);
  const availableDate =
    worker.availability !== AVAILABILITY.NOT_LOOKING && getFutureAvailableDate(worker, nowMs);
  const specialties = [
    ...worker.childAgeGroups.map((group) => t(`childAges.${group}`)),
    ...worker.tutorSubjects.map((subject) => t(`common:tutorSubject.${subject}`)),
    ...worker.skills.map((skill) => getSkillLabel(skill, i18n.language)),
  ];

  return {
    nameWithAge: [worker.displayName, getWorkerAge(worker, nowMs)].filter(Boolean).join(', '),
    categories: joinCategories(t, worker.categories),
    experience: describeExperience(t, worker.experienceYears),
    activity: describeActivity(t, getDaysSinceActive(worker, nowMs)),
    availability: t(`common:availability.${worker.availability}`),
    availableFrom: availableDate
      ? t('availableFrom', { date: formatCalendarDate(availableDate) })
      : null,
    schedules: worker.schedules.map((schedule) => t(`common:schedule.${schedule}`)),
    specialties: [...new Set(specialties)],
  };
}
