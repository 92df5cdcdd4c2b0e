import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon, IconButton, Text } from '../components/index.js';
import { createStyles, useTheme } from '../theme/index.js';
import { Field } from './Field.js';
import { useInputStyles } from './inputStyles.js';

/**
 * @typedef {import('react-native').TextInputProps & {icon?: string, suffix?: string,
 *   trailing?: import('react').ReactNode, invalid?: boolean}} InputProps
 */

/**
 * A text input without a label. Other props go to React Native's TextInput.
 * @param {InputProps} props
 * @returns {import('react').ReactNode}
 */
export function Input({ icon, suffix, trailing, invalid, onFocus, onBlur, style, ...props }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        invalid && inputStyles.invalid,
        props.readOnly && inputStyles.disabled,
      ]}
    >
      {icon ? <Icon name={icon} tone="secondary" /> : null}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {suffix ? <Text tone="secondary">{suffix}</Text> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

/**
 * A labelled text input. `counterLimit` shows the length against a limit but, unlike `maxLength`,
 * never truncates pasted text.
 * @param {InputProps & import('./Field.js').FieldProps & {counterLimit?: number,
 *   fieldRef?: import('react').Ref<View>, fieldStyle?: object}} props
 * @returns {import('react').ReactNode}
 */
export function TextField({
  label,
  optional,
  hint,
  error,
  counterLimit,
  fieldRef,
  fieldStyle,
  ...props
}) {
  const counter = counterLimit ? `${props.value?.length ?? 0} / ${counterLimit}` : undefined;
  return (
    <Field ref={fieldRef} style={fieldStyle} {...{ label, optional, hint, error, counter }}>
      <Input aria-label={label} invalid={Boolean(error)} {...props} />
    </Field>
  );
}

/**
 * A search input with a clear button. `label` is its placeholder and its name.
 * @param {InputProps & {label: string, value: string, onChangeText: (text: string) => void}} props
 * @returns {import('react').ReactNode}
 */
export function SearchField({ label, ...props }) {
  const { t } = useTranslation('ui');
  const clearButton = (
    <IconButton
      icon="close-circle"
      tone="secondary"
      label={t('form.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      aria-label={label}
      placeholder={label}
      icon="search"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, sizes, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.md },
}));
