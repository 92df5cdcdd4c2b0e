import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme/index.js';
import { BaseModal } from './BaseModal.js';
import { FeedbackOutlet } from './FeedbackProvider.js';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { ScrollContainer } from './ScrollContainer.js';
import { Text } from './Text.js';

/**
 * A bottom sheet as tall as its content, above the keyboard.
 * @param {{visible: boolean, onClose: () => void, title: string, onHidden?: () => void,
 *   actions?: import('react').ReactNode, footer?: import('react').ReactNode, scroll?: boolean,
 *   padded?: boolean, fullHeight?: boolean, children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function Sheet({
  visible,
  onClose,
  onHidden,
  title,
  actions,
  footer,
  scroll = true,
  padded = true,
  fullHeight = false,
  children,
}) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  // A shorter sheet rises with the keyboard. This one only shrinks, and iOS then leaves the
  // focused field under the footer.
  const scrollProps = fullHeight && {
    component: KeyboardAwareScrollView,
    bottomOffset: sizes.control + spacing.xl + spacing.xxxl,
  };

  return (
    <BaseModal
      visible={visible}
      onClose={onClose}
      onHidden={onHidden}
      label={title}
      animationIn="slideInUp"
      animationOut="slideOutDown"
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}
      >
        <View style={[styles.sheet, fullHeight && styles.fill, { paddingBottom: insets.bottom }]}>
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
            <Row gap="xs" style={styles.header}>
              <Text role="heading" variant="section" style={styles.fill}>
                {title}
              </Text>
              {actions}
              <IconButton icon="close" tone="secondary" label={t('close')} onPress={onClose} />
            </Row>
          </MaxFontScaleContext>
          {scroll ? (
            <ScrollContainer contentStyle={!padded && styles.unpadded} {...scrollProps}>
              {children}
            </ScrollContainer>
          ) : (
            <View style={styles.fixedBody}>{children}</View>
          )}
          {footer ? (
            <View style={styles.footer}>
              <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <FeedbackOutlet />
    </BaseModal>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: {
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  unpadded: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  fixedBody: { flexGrow: 1, flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
