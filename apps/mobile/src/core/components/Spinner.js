import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/index.js';

/**
 * The platform's activity indicator in the primary colour.
 * @param {import('react-native').ActivityIndicatorProps} props
 * @returns {import('react').ReactNode}
 */
export function Spinner(props) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors.primary} {...props} />;
}
