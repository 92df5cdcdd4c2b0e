import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '../components/index.js';
import { Field } from './Field.js';
import { useInputStyles } from './inputStyles.js';

/**
 * A field that shows the chosen `value` as text and opens a sheet or a picker when pressed.
 * @param {import('./Field.js').FieldProps & {value?: string | null, onPress: () => void,
 *   onClear?: () => void, placeholder?: string, icon?: string, disabled?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function SelectField({
  value,
  onPress,
  onClear,
  placeholder,
  icon,
  disabled,
  ...fieldProps
}) {
  const { t } = useTranslation('ui');
  const inputStyles = useInputStyles();
  const text = value || placeholder || t('form.select');
  const isClearable = Boolean(value && onClear);
  return (
    <Field {...fieldProps}>
      <View style={styles.control}>
        <Touchable
          aria-label={fieldProps.label ? `${fieldProps.label}: ${text}` : text}
          disabled={disabled}
          onPress={onPress}
          style={[
            inputStyles.box,
            fieldProps.error && inputStyles.invalid,
            disabled && inputStyles.disabled,
          ]}
        >
          {icon ? <Icon name={icon} tone="secondary" /> : null}
          <Text tone={value ? 'default' : 'secondary'} style={styles.value}>
            {text}
          </Text>
          <Icon name="chevron-down" size={18} tone={isClearable ? 'transparent' : 'secondary'} />
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            label={t('form.clear')}
            onPress={onClear}
            style={styles.clear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  clear: { position: 'absolute', right: 2 },
  value: { flex: 1, paddingVertical: 8 },
});
