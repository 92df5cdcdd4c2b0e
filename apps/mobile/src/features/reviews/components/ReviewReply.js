import { Column, Text } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

/**
 * The worker's reply to `review`; nothing when there is none.
 * @param {{review: import('@podmoga/domain').Review}} props
 * @returns {import('react').ReactNode}
 */
export function ReviewReply({ review: { reply, workerId } }) {
  const { t } = useTranslation('reviews');
  const { userId } = useSession();
  const styles = useStyles();
  if (reply === null) return null;
  return (
    <Column gap="none" style={styles.reply}>
      <Text variant="label">{workerId === userId ? t('card.ownReply') : t('card.reply')}</Text>
      <Text variant="secondary">{reply}</Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  reply: { padding: spacing.md, borderRadius: radius.sm, backgroundColor: colors.input },
}));
