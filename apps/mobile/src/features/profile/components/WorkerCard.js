import { AVAILABILITY, BUDGET_UNIT, LISTING_TYPE } from '@podmoga/domain';
import {
  Avatar,
  Card,
  Column,
  Icon,
  Row,
  Tag,
  TagRow,
  Text,
  VerifiedBadge,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { FavoriteButton } from '@podmoga/mobile/features/favorites/components/FavoriteButton.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkerLabels } from '../hooks/useWorkerLabels.js';

const MAX_FACT_TAG_COUNT = 2;

function RatingSummary({ worker: { ratingAvg, ratingCount } }) {
  const { t } = useTranslation('profile');
  const { formatRating } = useFormat();
  return (
    <Row gap="xs">
      {ratingCount > 0 && (
        <>
          <Icon name="star" size={14} tone="star" />
          <Text variant="label" bold>
            {formatRating(ratingAvg)}
          </Text>
        </>
      )}
      <Text variant="secondary" tone="secondary">
        {ratingCount > 0 ? t('reviewCount', { count: ratingCount }) : t('noReviews')}
      </Text>
    </Row>
  );
}

/**
 * A worker in a list or over the map.
 * @param {object} props
 * @param {import('@podmoga/domain').WorkerProfile} props.worker
 * @param {number | null} [props.distanceKm]
 * @param {() => void} props.onPress
 * @returns {import('react').ReactNode}
 */
export function WorkerCard({ worker, distanceKm = null, onPress }) {
  const { t } = useTranslation('profile');
  const { formatDistance, formatPay } = useFormat();
  const getImageUrl = useImageUrl();
  const labels = useWorkerLabels(worker);
  const experience = labels.experience && t('experienceOf', { years: labels.experience });
  const availabilityNote =
    worker.availability === AVAILABILITY.LOOKING ? labels.availableFrom : labels.availability;
  const facts = [...new Set([availabilityNote, labels.schedules[0], ...labels.specialties])]
    .filter(Boolean)
    .slice(0, MAX_FACT_TAG_COUNT);
  const isNotLooking = worker.availability === AVAILABILITY.NOT_LOOKING;

  return (
    <Card
      onPress={onPress}
      corner={<FavoriteButton listingType={LISTING_TYPE.WORKER} listingId={worker.id} />}
    >
      <Row gap="md" align="flex-start">
        <Avatar
          uri={getImageUrl(worker.photoUrl, { thumbnail: true })}
          name={worker.displayName}
          size={72}
        />
        <Column gap="xs" flex>
          <Row gap="xs" style={styles.name}>
            <Text variant="cardTitle" numberOfLines={2}>
              {labels.nameWithAge}
            </Text>
            {worker.verified && <VerifiedBadge />}
          </Row>
          <Text variant="secondary" tone="secondary" numberOfLines={2}>
            {[labels.categories, experience].filter(Boolean).join(' · ')}
          </Text>
          <Row wrap justify="space-between" style={styles.figures}>
            <RatingSummary worker={worker} />
            {worker.hourlyRate !== null && (
              <Text variant="bodyStrong" bold>
                {formatPay(worker.hourlyRate, worker.currency, BUDGET_UNIT.HOUR, 'short')}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      {(distanceKm !== null || facts.length > 0) && (
        <TagRow>
          {distanceKm !== null && (
            <Tag tone="info" icon="location" label={formatDistance(distanceKm)} />
          )}
          {facts.map((fact) => (
            <Tag
              key={fact}
              label={fact}
              tone={isNotLooking && fact === availabilityNote ? 'warning' : 'neutral'}
            />
          ))}
        </TagRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the heart in the card's corner.
  name: { paddingRight: 32 },
  figures: { rowGap: 0 },
});
