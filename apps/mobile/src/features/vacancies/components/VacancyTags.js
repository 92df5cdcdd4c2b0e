import { getCity, getCityDate } from '@podmoga/domain';
import { Tag, TagRow } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

function hasUpcomingStartDate({ startDate, cityId }) {
  return startDate !== null && startDate >= getCityDate(getCity(cityId), Date.now());
}

/**
 * Urgency, distance, schedule and a start date that has not passed.
 * @param {{vacancy: import('@podmoga/domain').Vacancy, distanceKm?: number | null}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyTags({ vacancy, distanceKm = null }) {
  const { t } = useTranslation('vacancies');
  const { formatCalendarDate, formatDistance } = useFormat();
  const tags = [
    vacancy.urgent && { label: t('urgent'), tone: 'error', icon: 'flash' },
    distanceKm !== null && { label: formatDistance(distanceKm), tone: 'info', icon: 'location' },
    vacancy.schedule && { label: t(`common:schedule.${vacancy.schedule}`) },
    hasUpcomingStartDate(vacancy) && {
      label: t('startsOn', { date: formatCalendarDate(vacancy.startDate) }),
    },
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
