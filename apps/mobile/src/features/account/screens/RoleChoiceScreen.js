import { Screen } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * @returns {import('react').ReactElement}
 */
export function RoleChoiceScreen() {
  const { t } = useTranslation('common');
  return <Screen large title={t('tab.Account')} />;
}
