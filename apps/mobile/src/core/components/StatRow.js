import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const MIN_COLUMN_WIDTH = 88;

/**
 * Up to four figures side by side; two per line when the screen is narrow or the font is large.
 * @param {{items: {value: string, label: string, icon?: string, iconTone?: string}[]}} props
 * @returns {import('react').ReactNode}
 */
export function StatRow({ items }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine = width / items.length >= MIN_COLUMN_WIDTH * fontScale;
  const columnCount = fitsOneLine ? items.length : 2;
  return (
    <Card padded={false} contentStyle={[styles.content, !fitsOneLine && styles.wrapped]}>
      {items.map(({ value, label, icon, iconTone = 'star' }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.item,
            !fitsOneLine && styles.half,
            index % columnCount > 0 && styles.divided,
          ]}
        >
          <Row gap="xs">
            {icon ? <Icon inline name={icon} size={16} tone={iconTone} /> : null}
            <Text variant="cardTitle" bold align="center">
              {value}
            </Text>
          </Row>
          <Text tone="secondary" align="center" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flexDirection: 'row', paddingVertical: spacing.md },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.md },
  half: { flexBasis: '50%' },
  item: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  label: { fontSize: 13, lineHeight: 18 },
}));
