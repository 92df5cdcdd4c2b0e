import { getUpcomingStartDate } from '@podmoga/domain';
import { Tag, TagRow } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Urgency, distance, schedule and a start date that has not passed.
 * @param {{vacancy: import('@podmoga/domain').Vacancy, distanceKm?: number | null}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyTags({ vacancy, distanceKm = null }) {
  const { t } = useTranslation('vacancies');
  const { formatCalendarDate, formatDistance } = useFormat();
  const [nowMs] = useState(Date.now);
  const startDate = getUpcomingStartDate(vacancy, nowMs);
  const tags = [
    vacancy.urgent && { label: t('urgent'), tone: 'error', icon: 'flash' },
    distanceKm !== null && { label: formatDistance(distanceKm), tone: 'info', icon: 'location' },
    vacancy.schedule && { label: t(`common:schedule.${vacancy.schedule}`) },
    startDate && { label: t('startsOn', { date: formatCalendarDate(startDate) }) },
  ].filter(Boolean);
  if (tags.length === 0) return null;
  return (
    <TagRow>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </TagRow>
  );
}
