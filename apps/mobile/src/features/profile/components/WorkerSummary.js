import { BUDGET_UNIT } from '@podmoga/domain';
import {
  Avatar,
  Column,
  Icon,
  Row,
  Text,
  useIsLargeFont,
  VerifiedBadge,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkerLabels } from '../hooks/useWorkerLabels.js';

function RatingSummary({ worker: { ratingAvg, ratingCount } }) {
  const { t } = useTranslation('profile');
  const { formatRating } = useFormat();
  return (
    <Row gap="sm">
      {ratingCount > 0 && (
        <Row gap="xs">
          <Icon inline name="star" size={14} tone="star" />
          <Text variant="label" bold>
            {formatRating(ratingAvg)}
          </Text>
        </Row>
      )}
      <Text variant="secondary" tone="secondary">
        {ratingCount > 0 ? t('reviewCount', { count: ratingCount }) : t('noReviews')}
      </Text>
    </Row>
  );
}

function WorkerFacts({ worker, labels }) {
  const { t } = useTranslation('profile');
  const { formatPay } = useFormat();
  const experience = labels.experience && t('experienceOf', { years: labels.experience });
  return (
    <Column gap="xs">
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
  );
}

/**
 * The top of a card: a worker's photo, name, categories, rating and rate. With a large font only
 * the name stays beside the photo.
 * @param {{worker: import('@podmoga/domain').WorkerProfile}} props
 * @returns {import('react').ReactNode}
 */
export function WorkerSummary({ worker }) {
  const getImageUrl = useImageUrl();
  const isLargeFont = useIsLargeFont();
  const labels = useWorkerLabels(worker);
  const facts = <WorkerFacts worker={worker} labels={labels} />;
  return (
    <Column gap="sm">
      <Row gap="md" align={isLargeFont ? 'center' : 'flex-start'}>
        <Avatar
          uri={getImageUrl(worker.photoUrl, { thumbnail: true })}
          name={worker.displayName}
          size={isLargeFont ? 56 : 72}
        />
        <Column gap="xs" flex>
          <Row gap="xs" style={styles.name}>
            <Text variant="cardTitle" numberOfLines={2}>
              {labels.nameWithAge}
            </Text>
            {worker.verified && <VerifiedBadge />}
          </Row>
          {!isLargeFont && facts}
        </Column>
      </Row>
      {isLargeFont && facts}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the heart in the card's corner.
  name: { paddingRight: 32 },
  figures: { rowGap: 0 },
});
