import { VACANCY_STATUS } from '@podmoga/domain';
import { Button } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * The owner's buttons: the responses with their counts, and the step toward publication.
 * @param {{vacancy: import('@podmoga/domain').Vacancy, primaryAction: object | null,
 *   size?: 'small' | 'large'}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyOwnerButtons({ vacancy, primaryAction, size }) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  const { id: vacancyId, status, responseCount, newResponseCount } = vacancy;
  const countLabels = [
    t('responseCount', { count: responseCount }),
    newResponseCount > 0 && t('newResponseCount', { count: newResponseCount }),
  ];
  const showsResponses = responseCount > 0 || status === VACANCY_STATUS.PUBLISHED || !primaryAction;
  return (
    <>
      {showsResponses ? (
        <Button
          size={size}
          variant={newResponseCount > 0 ? 'primary' : 'tonal'}
          icon="people"
          label={countLabels.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('VacancyResponses', { vacancyId })}
        />
      ) : null}
      {primaryAction ? <Button size={size} variant="outline" {...primaryAction} /> : null}
    </>
  );
}
