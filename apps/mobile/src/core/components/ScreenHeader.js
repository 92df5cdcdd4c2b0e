import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/**
 * The header of a Screen. A `title` that is not a string is rendered as it is.
 * @param {{title?: import('react').ReactNode, subtitle?: string, overline?: import('react').ReactNode,
 *   actions?: import('react').ReactNode, large?: boolean, onBack?: (() => void) | null}} props
 * @returns {import('react').ReactNode}
 */
export function ScreenHeader({ title, subtitle, overline, actions, large, onBack }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  if (!title && !actions && !onBack) {
    return null;
  }
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <Row gap="xs" style={[styles.header, onBack && styles.withBack, large && styles.large]}>
        {onBack ? <IconButton icon="chevron-back" label={t('back')} onPress={onBack} /> : null}
        <View style={styles.titles}>
          {overline}
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={large ? 'title' : 'cardTitle'}
              bold
              style={!large && styles.title}
              numberOfLines={2}
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text variant="secondary" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Row gap={large ? 'sm' : 'none'}>{actions}</Row>
      </Row>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  withBack: { paddingLeft: 2 },
  large: { minHeight: 64, paddingRight: spacing.screen, paddingTop: spacing.sm },
  titles: { flex: 1 },
  title: { fontSize: 18 },
}));
