import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme/index.js';
import { getToneColor } from './toneColor.js';

const INLINE_MAX_SCALE = 1.4;

/**
 * A decorative Ionicons glyph, hidden from screen readers. An `inline` icon stands beside text and
 * grows with the system font.
 * @param {{name: string, size?: number, tone?: string, color?: string, inline?: boolean,
 *   style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Icon({ name, size = 20, tone = 'default', color, inline = false, style }) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(theme, tone)}
      allowFontScaling={inline}
      maxFontSizeMultiplier={INLINE_MAX_SCALE}
      style={style}
    />
  );
}
