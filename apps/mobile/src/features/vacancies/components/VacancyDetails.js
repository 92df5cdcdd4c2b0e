import { CATEGORY, getCity } from '@podmoga/domain';
import {
  Avatar,
  Card,
  CategoryIcon,
  Column,
  Row,
  Section,
  Text,
  VerifiedBadge,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';
import { VacancyTags } from './VacancyTags.js';

function EmployerCard({ vacancy: { employerName, verified } }) {
  const { t } = useTranslation('vacancies');
  return (
    <Card>
      <Row gap="md">
        <Avatar round name={employerName} />
        <Column gap="xs" flex>
          <Text variant="cardTitle">{employerName}</Text>
          {verified ? <VerifiedBadge labelled label={t('detail.verified')} /> : null}
        </Column>
      </Row>
    </Card>
  );
}

/**
 * Everything that a worker reads about a vacancy. The editor's preview shows the same.
 * @param {{vacancy: import('@podmoga/domain').Vacancy, distanceKm?: number | null}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyDetails({ vacancy, distanceKm }) {
  const { t } = useTranslation('vacancies');
  const { formatCityName, formatPay, formatRelativeTime } = useFormat();
  const { title, description, budget, currency, budgetUnit, cityId, publishedAt } = vacancy;
  const byline = [formatCityName(getCity(cityId)), publishedAt && formatRelativeTime(publishedAt)];
  const category = vacancy.category ?? CATEGORY.OTHER;
  return (
    <>
      <Column>
        <Row gap="md">
          <CategoryIcon category={category} size={48} />
          <Column gap="none" flex>
            <Text variant="bodyStrong">{t(`common:category.${category}`)}</Text>
            <Text variant="secondary" tone="secondary">
              {byline.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {title || t('untitled')}
          </Text>
          {budget === null ? null : (
            <Text variant="section" tone="primary">
              {formatPay(budget, currency, budgetUnit)}
            </Text>
          )}
        </Column>
        <VacancyTags vacancy={vacancy} distanceKm={distanceKm} />
      </Column>
      <Section title={t('detail.description')}>
        <Text selectable>{description}</Text>
      </Section>
      <Section title={t('detail.employer')}>
        <EmployerCard vacancy={vacancy} />
      </Section>
    </>
  );
}
