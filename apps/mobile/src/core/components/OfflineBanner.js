import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../network/index.js';
import { createStyles } from '../theme/index.js';
import { BAR_MAX_FONT_SCALE } from './fontScale.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/**
 * A full-width strip that is shown only while the device is offline.
 * @param {{message?: string, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="status" justify="center" style={[styles.strip, style]}>
      <Icon inline name="cloud-offline-outline" size={18} tone="warning" />
      <Text variant="secondary" tone="warning" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {message ?? t('offline.banner')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  strip: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningSurface,
  },
}));
