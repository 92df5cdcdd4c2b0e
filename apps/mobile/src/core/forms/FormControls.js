import { StyleSheet } from 'react-native';

import { Checkbox, SwitchRow } from '../components/index.js';
import { ChipSelect } from './ChipSelect.js';
import { Field } from './Field.js';
import { TagInput } from './TagInput.js';
import { TextField } from './TextField.js';
import { useFormField } from './useFormField.js';

/**
 * @typedef {import('./Field.js').FieldProps & {name: string}} FormFieldProps
 */

/**
 * A Field around a custom control, which `children` renders from the field's state.
 * @param {FormFieldProps & {children: (field: {value: any, onChange: (value: any) => void,
 *   error?: string}) => import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function FormField({ name, children, ...fieldProps }) {
  const { value, onChange, error, fieldRef } = useFormField(name);
  return (
    <Field ref={fieldRef} error={error} {...fieldProps}>
      {children({ value, onChange, error })}
    </Field>
  );
}

/**
 * A TextField bound to a form field. The value becomes the typed string; the schema parses it.
 * @param {FormFieldProps & import('./TextField.js').InputProps} props
 * @returns {import('react').ReactNode}
 */
export function FormTextField({ name, ...props }) {
  const { value, onChange, onBlur, error, fieldRef, inputRef } = useFormField(name);
  return (
    <TextField
      ref={inputRef}
      fieldRef={fieldRef}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

/**
 * A ChipSelect bound to a form field.
 * @param {FormFieldProps & {options: object[], multiple?: boolean, clearable?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function FormChips({ name, label, optional, hint, ...props }) {
  return (
    <FormField {...{ name, label, optional, hint }}>
      {({ value, onChange }) => (
        <ChipSelect label={label} value={value} onChange={onChange} {...props} />
      )}
    </FormField>
  );
}

/**
 * A TagInput bound to a form field.
 * @param {FormFieldProps & {suggestions?: string[], placeholder?: string, maxCount?: number,
 *   maxLength?: number}} props
 * @returns {import('react').ReactNode}
 */
export function FormTagInput({ name, label, optional, hint, ...props }) {
  return (
    <FormField {...{ name, label, optional, hint }}>
      {({ value, onChange }) => (
        <TagInput label={label} value={value ?? []} onChange={onChange} {...props} />
      )}
    </FormField>
  );
}

/**
 * A switch bound to a form field.
 * @param {FormFieldProps & {icon?: string}} props
 * @returns {import('react').ReactNode}
 */
export function FormSwitch({ name, label, hint, icon }) {
  return (
    <FormField name={name}>
      {({ value, onChange }) => (
        <SwitchRow
          title={label}
          subtitle={hint}
          icon={icon}
          value={Boolean(value)}
          onValueChange={onChange}
          style={styles.switchRow}
        />
      )}
    </FormField>
  );
}

/**
 * A Checkbox bound to a form field.
 * @param {FormFieldProps & {children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function FormCheckbox({ name, hint, ...props }) {
  return (
    <FormField name={name} hint={hint} style={styles.checkboxField}>
      {({ value, onChange, error }) => (
        <Checkbox
          checked={Boolean(value)}
          onChange={onChange}
          invalid={Boolean(error)}
          {...props}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: 0 },
  checkboxField: { gap: 0 },
});
