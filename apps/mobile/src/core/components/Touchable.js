import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../theme/index.js';

/**
 * A pressable area with the platform's pressed feedback, clipped to its border radius.
 * @param {import('react-native').PressableProps} props
 * @returns {import('react').ReactNode}
 */
export function Touchable({ role = 'button', children, ...props }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role={role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
