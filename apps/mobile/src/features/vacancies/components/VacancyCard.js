import { LISTING_TYPE } from '@podmoga/domain';
import { Card, Row, Tag, Text, VerifiedBadge } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { FavoriteButton } from '@podmoga/mobile/features/favorites/components/FavoriteButton.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VacancyHeading } from './VacancyHeading.js';
import { VacancyTags } from './VacancyTags.js';

/**
 * A published vacancy in a list or on the map.
 * @param {{vacancy: import('@podmoga/domain').Vacancy, distanceKm?: number | null,
 *   hasResponded?: boolean, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyCard({ vacancy, distanceKm, hasResponded = false, onPress }) {
  const { t } = useTranslation('vacancies');
  const { formatRelativeTime } = useFormat();
  return (
    <Card
      onPress={onPress}
      corner={<FavoriteButton listingType={LISTING_TYPE.VACANCY} listing={vacancy} />}
    >
      <VacancyHeading vacancy={vacancy} hasCorner />
      <VacancyTags vacancy={vacancy} distanceKm={distanceKm} />
      <Row wrap justify="space-between">
        <Row gap="xs" style={styles.byline}>
          <Text variant="secondary" tone="secondary" numberOfLines={1}>
            {vacancy.employerName}
          </Text>
          {vacancy.verified ? <VerifiedBadge /> : null}
          <Text variant="secondary" tone="secondary" style={styles.time}>
            · {formatRelativeTime(vacancy.publishedAt)}
          </Text>
        </Row>
        {hasResponded ? <Tag tone="success" icon="checkmark" label={t('responded')} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ byline: { maxWidth: '100%' }, time: { flexShrink: 0 } });
