import { View } from 'react-native';

import { RadioRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * @typedef {{value: any, label: string, description?: string, icon?: string,
 *   disabled?: boolean}} Option
 */

/**
 * A sheet that selects one option and closes.
 * @param {{visible: boolean, onClose: () => void, title: string, options: Option[], value: any,
 *   onChange: (value: any) => void, onHidden?: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  function selectOption(option) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet padded={false} {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
