import { Chip, ChipRow } from '../components/index.js';

/**
 * Chips that choose one value, or with `multiple` an array of values. With `clearable`, pressing
 * the chosen chip of a single choice sets the value to null.
 * @param {{options: import('../components/OptionSheet.js').Option[], value: any,
 *   onChange: (value: any) => void, label?: string, multiple?: boolean,
 *   clearable?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function ChipSelect({ options, value, onChange, label, multiple, clearable }) {
  const selectedValues = multiple ? (value ?? []) : [value];

  function getNextValue(optionValue, isSelected) {
    if (!multiple) {
      return isSelected && clearable ? null : optionValue;
    }
    return isSelected
      ? selectedValues.filter((selectedValue) => selectedValue !== optionValue)
      : [...selectedValues, optionValue];
  }

  return (
    <ChipRow wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={multiple && isSelected ? 'checkmark' : option.icon}
            selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(getNextValue(option.value, isSelected))}
          />
        );
      })}
    </ChipRow>
  );
}
