import { View } from 'react-native';

import { createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { CategoryIcon, IconTile } from './IconTile.js';

const TOP_ANGLE = -Math.PI / 2;
const UPPER_RIGHT_ANGLE = -Math.PI / 4.5;
const TILE_BORDER_WIDTH = 4;

function getTilePosition({ index, count, size, tileSize }) {
  const step = (2 * Math.PI) / count;
  // With three tiles or more the last one is at the top, which makes the ring symmetrical.
  const angle = (count < 3 ? UPPER_RIGHT_ANGLE : TOP_ANGLE + step) + step * index;
  const centerOffset = (size - tileSize) / 2;
  const orbitRadius = size * 0.42;
  return {
    left: centerOffset + orbitRadius * Math.cos(angle),
    top: centerOffset + orbitRadius * Math.sin(angle),
  };
}

function Circle({ diameter, color, opacity }) {
  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return <View style={[shape, { position: 'absolute', backgroundColor: color, opacity }]} />;
}

/**
 * Concentric circles around an icon, with job category tiles on the outer circle. `emblem` puts
 * the icon on a primary tile.
 * @param {{icon: string, tone?: import('../theme/themes.js').Tone, categories?: string[],
 *   emblem?: boolean, size?: number, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Illustration({ icon, tone = 'info', categories = [], emblem, size = 200, style }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = tone === 'info' ? colors.primary : tones[tone].foreground;
  const circleColor = tone === 'info' ? colors.accent : color;
  const tileSize = Math.min(size * 0.26, 56);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Circle diameter={size} color={circleColor} opacity={0.05} />
      <Circle diameter={size * 0.68} color={circleColor} opacity={0.08} />
      {emblem && <Circle diameter={size * 0.38} color={circleColor} opacity={0.16} />}
      <View>
        {emblem ? (
          <IconTile
            icon={icon}
            size={size * 0.24}
            tint={{ background: colors.primary, foreground: colors.onPrimary }}
          />
        ) : (
          <Icon name={icon} size={size * 0.28} color={color} />
        )}
      </View>
      {categories.map((category, index) => (
        <View
          key={category}
          style={[
            styles.tile,
            { borderRadius: tileSize * 0.3 },
            getTilePosition({ index, count: categories.length, size, tileSize }),
          ]}
        >
          <CategoryIcon category={category} size={tileSize - 2 * TILE_BORDER_WIDTH} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  tile: {
    position: 'absolute',
    padding: TILE_BORDER_WIDTH,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
