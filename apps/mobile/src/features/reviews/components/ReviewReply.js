import { REPORT_TARGET_TYPE } from '@podmoga/domain';
import { Column, Row, Text } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { HiddenBanner } from '@podmoga/mobile/features/moderation/components/HiddenBanner.js';
import { useTranslation } from 'react-i18next';

import { ReportButton } from './ReportButton.js';

/**
 * The worker's reply to `review`, which anyone else can report. In place of a hidden reply, the
 * worker sees the reason.
 * @param {{review: import('@podmoga/domain').Review}} props
 * @returns {import('react').ReactNode}
 */
export function ReviewReply({ review: { id, reply, replyHiddenReasons = [], workerId } }) {
  const { t } = useTranslation('reviews');
  const isOwn = useSession().userId === workerId;
  const styles = useStyles();
  if (replyHiddenReasons.length > 0 && isOwn) {
    return (
      <Column gap="xs">
        <Text variant="label">{t('card.ownReply')}</Text>
        <HiddenBanner hiddenReasons={replyHiddenReasons} />
      </Column>
    );
  }
  if (!reply) return null;
  return (
    <Row gap="none" align="flex-start" style={styles.reply}>
      <Column flex gap="none" style={styles.text}>
        <Text variant="label">{isOwn ? t('card.ownReply') : t('card.reply')}</Text>
        <Text variant="secondary">{reply}</Text>
      </Column>
      {!isOwn && (
        <ReportButton
          targetType={REPORT_TARGET_TYPE.REPLY}
          reviewId={id}
          label={t('card.reportReply')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  reply: { borderRadius: radius.sm, backgroundColor: colors.input },
  text: { padding: spacing.md },
}));
