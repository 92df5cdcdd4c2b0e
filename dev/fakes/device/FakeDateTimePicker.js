import { Button, Sheet } from '@podmoga/mobile/core/components/index.js';
import { useTheme } from '@podmoga/mobile/core/theme/index.js';
import { useState } from 'react';

/**
 * The browser's date or time input, labelled with `title`, in the app's sheet.
 * @param {import('@podmoga/mobile/core/adapters/types.js').DateTimePickerProps} props
 * @returns {import('react').ReactElement}
 */
export function FakeDateTimePicker({
  mode,
  value,
  min,
  max,
  title,
  confirmLabel,
  onConfirm,
  onCancel,
}) {
  const { colors, radius, spacing, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  const isInRange = selectedValue !== '' && !(selectedValue < min) && !(selectedValue > max);

  return (
    <Sheet visible title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={selectedValue}
        min={min}
        max={max}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: radius.sm,
          background: colors.input,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '500 20px Roboto, system-ui, sans-serif',
        }}
      />
      <Button label={confirmLabel} disabled={!isInRange} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}
