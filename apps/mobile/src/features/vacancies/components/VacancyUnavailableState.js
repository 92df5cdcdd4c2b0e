import { UnavailableState } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Stands for a vacancy that the user can no longer read.
 * @returns {import('react').ReactNode}
 */
export function VacancyUnavailableState() {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  return (
    <UnavailableState
      title={t('detail.unavailableTitle')}
      message={t('detail.unavailableMessage')}
      action={{ label: t('detail.leave'), onPress: () => navigation.goBack() }}
    />
  );
}
