import { View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { useIsLargeFont } from './fontScale.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A checkbox named by `label`. `children` replace the visible label and may hold TextLinks.
 * @param {{label: string, checked: boolean, onChange: (checked: boolean) => void,
 *   children?: import('react').ReactNode, invalid?: boolean, disabled?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function Checkbox({ label, checked, onChange, children, invalid, disabled }) {
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const toggleChecked = () => onChange(!checked);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        disabled={disabled}
        onPress={toggleChecked}
        style={styles.target}
      >
        <View style={[styles.box, invalid && styles.invalid, checked && styles.checked]}>
          {checked && <Icon name="checkmark" size={18} tone="onPrimary" />}
        </View>
      </Touchable>
      <Text
        role="none"
        variant="secondary"
        suppressHighlighting
        onPress={disabled ? undefined : toggleChecked}
        style={[styles.label, isLargeFont && styles.largeLabel]}
      >
        {children ?? label}
      </Text>
    </View>
  );
}

const BOX_SIZE = 22;

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: (BOX_SIZE - sizes.touchTarget) / 2,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.error },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flex: 1, paddingVertical: spacing.md },
  largeLabel: { paddingVertical: spacing.xs },
}));
