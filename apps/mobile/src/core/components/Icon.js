import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme/index.js';
import { getToneColor } from './toneColor.js';

/**
 * A decorative Ionicons glyph, hidden from screen readers.
 * @param {{name: string, size?: number, tone?: string, color?: string, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Icon({ name, size = 20, tone = 'default', color, style }) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(theme, tone)}
      style={style}
    />
  );
}
