import { RATINGS } from '@podmoga/domain';
import {
  Card,
  Column,
  ProgressBar,
  Row,
  Stars,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

function DistributionRow({ rating, count, totalCount }) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const label = t('summary.distribution', { rating, reviews: t('count', { count }) });
  return (
    <Row>
      <Text aria-hidden variant="caption" tone="secondary">
        {rating}
      </Text>
      <ProgressBar value={count / totalCount} label={label} tone="star" style={styles.bar} />
      <Text aria-hidden variant="caption" tone="secondary" align="right" style={styles.count}>
        {count}
      </Text>
    </Row>
  );
}

/**
 * The average and the star distribution of a worker who has at least one review.
 * @param {{worker: import('@podmoga/domain').WorkerProfile}} props
 * @returns {import('react').ReactNode}
 */
export function RatingSummary({ worker: { ratingAvg, ratingCount, ratingDistribution } }) {
  const { t } = useTranslation('reviews');
  const { formatRating } = useFormat();
  const styles = useStyles();
  const rows = RATINGS.map((rating, index) => ({ rating, count: ratingDistribution[index] }));
  return (
    <Card>
      <Row gap="lg">
        <Column gap="xs" align="center" style={styles.average}>
          <Text variant="display">{formatRating(ratingAvg)}</Text>
          <Stars value={Math.round(ratingAvg * 10) / 10} />
          <Text variant="secondary" tone="secondary" align="center">
            {t('count', { count: ratingCount })}
          </Text>
        </Column>
        <Column gap="xs" flex>
          {rows.reverse().map((row) => (
            <DistributionRow key={row.rating} {...row} totalCount={ratingCount} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  average: { maxWidth: '50%', paddingHorizontal: spacing.sm },
  bar: { flex: 1 },
  count: { minWidth: spacing.xl },
}));
