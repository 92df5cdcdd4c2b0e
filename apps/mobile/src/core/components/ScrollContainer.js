import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, useTheme } from '../theme/index.js';

/** Holds a function that scrolls the enclosing ScrollContainer to a view, or null outside one. */
export const ScrollToViewContext = createContext(null);

/**
 * The padded, scrolling body of a screen or a sheet. Other props go to the scroll view.
 * @param {import('react-native').ScrollViewProps & {component?: import('react').ElementType,
 *   contentStyle?: object}} props
 * @returns {import('react').ReactNode}
 */
export function ScrollContainer({
  component: Component = ScrollView,
  contentStyle,
  children,
  ...props
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback(
    (view) => {
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(top - spacing.xl, 0) });
      });
    },
    [spacing],
  );

  return (
    <Component
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </Component>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
