import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme/index.js';

/**
 * The platform's activity indicator in the primary colour. Other props go to a View around it,
 * because React Native's ActivityIndicator ignores `aria-*` props.
 * @param {import('react-native').ViewProps & {color?: string}} props
 * @returns {import('react').ReactNode}
 */
export function Spinner({ color, ...props }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} {...props}>
      <ActivityIndicator aria-hidden color={color ?? colors.primary} />
    </View>
  );
}
