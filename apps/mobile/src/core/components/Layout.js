import { View } from 'react-native';

import { useTheme } from '../theme/index.js';

/**
 * @typedef {import('react-native').ViewProps & {gap?: string, align?: string, justify?: string,
 *   flex?: boolean}} LayoutProps `gap` is a key of `theme.spacing`, or `none`.
 */

/**
 * Stacks its children vertically.
 * @param {LayoutProps} props
 * @returns {import('react').ReactNode}
 */
export function Column({ gap = 'md', align, justify, flex, style, ...props }) {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && { flex: 1 }, style]} {...props} />;
}

/**
 * Lays its children out horizontally.
 * @param {LayoutProps & {wrap?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
