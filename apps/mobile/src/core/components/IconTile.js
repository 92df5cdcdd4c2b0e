import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';

/**
 * An icon on a tinted rounded square. `tint` overrides `tone`.
 * @param {{icon: string, tone?: import('../theme/themes.js').Tone,
 *   tint?: import('../theme/colors.js').Tint, size?: number, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function IconTile({ icon, tone = 'info', tint, size = 44, style }) {
  const { tones } = useTheme();
  const { background, foreground } = tint ?? tones[tone];
  const frame = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, frame, { backgroundColor: background }, style]}>
      <Icon name={icon} size={size * 0.52} color={foreground} />
    </View>
  );
}

/**
 * The tile of a job category.
 * @param {{category: string, size?: number, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function CategoryIcon({ category, ...props }) {
  const categoryStyle = useTheme().categories[category];
  return <IconTile icon={categoryStyle.icon} tint={categoryStyle} {...props} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
