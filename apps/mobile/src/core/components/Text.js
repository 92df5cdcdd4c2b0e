import { use } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/index.js';
import { MaxFontScaleContext } from './fontScale.js';
import { getToneColor } from './toneColor.js';

const MAX_FONT_SCALE = 2;
// As in both platforms' own type scales, headings grow less than body text but stay larger.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.5, section: 1.7, cardTitle: 1.9 };

/**
 * Text in one of the theme's type styles. Other props go to React Native's Text.
 * @param {import('react-native').TextProps & {variant?: string, tone?: string, color?: string,
 *   align?: 'left' | 'center' | 'right', bold?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function Text({
  variant = 'body',
  tone = 'default',
  color,
  align,
  bold,
  maxFontSizeMultiplier = MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE,
  'aria-live': liveRegion,
  style,
  ...props
}) {
  const theme = useTheme();
  return (
    <NativeText
      // React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, use(MaxFontScaleContext))}
      style={[
        theme.typography[variant],
        { color: color ?? getToneColor(theme, tone), textAlign: align, flexShrink: 1 },
        bold && { fontWeight: '700' },
        style,
      ]}
      {...props}
    />
  );
}

/**
 * A link inside running text.
 * @param {{onPress: () => void, variant?: string, children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function TextLink({ variant = 'label', ...props }) {
  return <Text role="link" variant={variant} tone="primary" {...props} />;
}
