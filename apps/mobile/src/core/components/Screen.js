import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme/index.js';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale.js';
import { OfflineBanner } from './OfflineBanner.js';
import { ScreenHeader } from './ScreenHeader.js';
import { ScrollContainer } from './ScrollContainer.js';

const BottomInsetContext = createContext(0);

/**
 * Returns the part of the bottom safe area that neither a tab bar nor the Screen's footer covers.
 * A list adds it to its bottom padding.
 * @returns {number}
 */
export function useBottomInset() {
  return use(BottomInsetContext);
}

function Footer({ bottomInset, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  return (
    <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

function ScrollingBody({ footer, banner, bottomInset, contentStyle, children, ...props }) {
  const { spacing } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredHeight = footer ? Math.max(footerHeight - bottomInset, 0) : 0;
  return (
    <>
      <ScrollContainer
        component={KeyboardAwareScrollView}
        bottomOffset={coveredHeight + spacing.xxxl}
        contentStyle={[{ paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }, contentStyle]}
        {...props}
      >
        {children}
      </ScrollContainer>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {banner}
        {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ footer, banner, bottomInset, contentStyle, children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.body}
    >
      <View style={[styles.body, contentStyle]}>
        <BottomInsetContext value={footer ? 0 : bottomInset}>{children}</BottomInsetContext>
      </View>
      {banner}
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

/**
 * The frame of every screen: safe areas, header, body, offline strip, and a footer that stays
 * above the keyboard. Outside the tabs it has a back button, unless `onBack` is null.
 * @param {{title?: import('react').ReactNode, subtitle?: string, overline?: import('react').ReactNode,
 *   actions?: import('react').ReactNode, large?: boolean, onBack?: (() => void) | null,
 *   scroll?: boolean, footer?: import('react').ReactNode, offlineBanner?: boolean,
 *   refreshControl?: import('react').ReactElement, contentStyle?: object,
 *   children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function Screen({
  title,
  subtitle,
  overline,
  actions,
  large = false,
  onBack,
  scroll = false,
  offlineBanner = true,
  ...bodyProps
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const defaultOnBack = !isInTab && navigation?.canGoBack() ? () => navigation.goBack() : null;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const Body = scroll ? ScrollingBody : FixedBody;
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const bannerStyle = !bodyProps.footer && { paddingBottom: spacing.sm + bottomInset };

  return (
    <View style={[styles.screen, padding]}>
      <ScreenHeader
        {...{ title, subtitle, overline, actions, large }}
        onBack={onBack === undefined ? defaultOnBack : onBack}
      />
      <Body
        bottomInset={bottomInset}
        banner={offlineBanner && <OfflineBanner style={bannerStyle} />}
        {...bodyProps}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
