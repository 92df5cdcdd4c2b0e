import { REPORT_TARGET_TYPE } from '@podmoga/domain';
import {
  Card,
  Column,
  Row,
  Skeleton,
  Stars,
  Tag,
  TagRow,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import {
  getPublicUserName,
  usePublicUser,
  useSession,
} from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

import { ReportButton } from './ReportButton.js';
import { ReviewReply } from './ReviewReply.js';

function ReviewHeading({ review }) {
  const { t } = useTranslation('reviews');
  const { formatDate } = useFormat();
  const styles = useStyles();
  const author = usePublicUser(review.authorId);
  return (
    <Column gap="xs" style={styles.heading}>
      {author === undefined ? (
        <Skeleton width={96} height={22} />
      ) : (
        <Text variant="bodyStrong" tone={author ? 'default' : 'secondary'}>
          {getPublicUserName(t, author)}
        </Text>
      )}
      <Row wrap>
        <Stars value={review.rating} />
        <Text variant="secondary" tone="secondary">
          {formatDate(review.createdAt)}
        </Text>
      </Row>
    </Column>
  );
}

function ReviewMarks({ review: { wasHired, hadInterview } }) {
  const { t } = useTranslation('reviews');
  if (!wasHired && !hadInterview) return null;
  return (
    <TagRow>
      {wasHired && <Tag tone="success" icon="home" label={t('card.wasHired')} />}
      {hadInterview && <Tag tone="info" icon="calendar" label={t('card.hadInterview')} />}
    </TagRow>
  );
}

/**
 * A review with its marks and the worker's reply. Anyone but the author can report it.
 * @param {{review: import('@podmoga/domain').Review, footer?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function ReviewCard({ review, footer }) {
  const { t } = useTranslation('reviews');
  const { userId } = useSession();
  const reportButton = (
    <ReportButton
      targetType={REPORT_TARGET_TYPE.REVIEW}
      reviewId={review.id}
      label={t('card.report')}
    />
  );
  return (
    <Card role="article" corner={review.authorId !== userId && reportButton} footer={footer}>
      <ReviewHeading review={review} />
      <ReviewMarks review={review} />
      <Text>{review.text}</Text>
      <ReviewReply review={review} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { paddingRight: spacing.xxl } }));
