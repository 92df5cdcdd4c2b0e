import { Children, Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { createStyles } from '../theme/index.js';
import { Card } from './Card.js';
import { Divider } from './Divider.js';
import { useIsLargeFont } from './fontScale.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function RowContent({ icon, leading, title, subtitle, value, destructive }) {
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  return (
    <>
      {leading}
      {icon ? <Icon name={icon} size={22} tone={destructive ? 'error' : 'primary'} /> : null}
      <Column gap="none" flex>
        <Text tone={destructive ? 'error' : 'default'}>{title}</Text>
        {subtitle ? (
          <Text variant="secondary" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeFont ? <Text tone="secondary">{value}</Text> : null}
      </Column>
      {value && !isLargeFont ? (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
}

/**
 * One row of a list or a menu. It is a button when `onPress` is given.
 * @param {{title: string, subtitle?: string, icon?: string, leading?: import('react').ReactNode,
 *   value?: string, trailing?: import('react').ReactNode, onPress?: () => void, chevron?: boolean,
 *   destructive?: boolean, disabled?: boolean, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  destructive = false,
  chevron = Boolean(onPress) && !destructive,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress ? { onPress, disabled } : {};
  return (
    <Container style={[styles.row, disabled && styles.disabled, style]} {...pressProps} {...props}>
      <RowContent {...{ icon, leading, title, subtitle, value, destructive }} />
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} tone="secondary" style={styles.chevron} />}
    </Container>
  );
}

/**
 * A row that selects one option of several.
 * @param {{title: string, selected: boolean, onPress: () => void, subtitle?: string,
 *   icon?: string, leading?: import('react').ReactNode, disabled?: boolean, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function RadioRow({ selected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      chevron={false}
      trailing={
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          tone={selected ? 'primary' : 'outline'}
        />
      }
      {...props}
    />
  );
}

/**
 * A row with a switch. Pressing the text also toggles it.
 * @param {{title: string, value: boolean, onValueChange: (value: boolean) => void,
 *   subtitle?: string, icon?: string, disabled?: boolean, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function SwitchRow({ title, subtitle, icon, value, onValueChange, disabled, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.switchRow, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={[styles.row, styles.switchLabel]}
      >
        <RowContent icon={icon} title={title} subtitle={subtitle} />
      </Pressable>
      {/* React Native's Switch ignores `aria-label`. */}
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
      />
    </View>
  );
}

/**
 * A card of rows with dividers between them.
 * @param {{title?: string, children?: import('react').ReactNode, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function ListGroup({ title, children, style }) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={style}>
      {title ? (
        <Text role="heading" variant="label" tone="secondary">
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  switchRow: { paddingVertical: 0 },
  switchLabel: { flex: 1, paddingHorizontal: 0 },
  disabled: { opacity: 0.5 },
  value: { maxWidth: '52%' },
  chevron: { marginHorizontal: -spacing.xs },
  divider: { marginLeft: spacing.lg },
}));
