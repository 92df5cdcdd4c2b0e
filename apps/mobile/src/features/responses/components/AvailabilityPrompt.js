import { AVAILABILITY } from '@podmoga/domain';
import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useMyProfile } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Asks a hired worker who is still marked as looking to update their profile, until they save it.
 * @param {{responses: import('@podmoga/domain').VacancyResponse[]}} props
 * @returns {import('react').ReactNode}
 */
export function AvailabilityPrompt({ responses }) {
  const { t } = useTranslation('responses');
  const navigation = useNavigation();
  const { data: profile } = useMyProfile();
  const isOutdated =
    profile?.availability === AVAILABILITY.LOOKING &&
    responses.some(({ hired, updatedAt }) => hired && updatedAt > profile.updatedAt);
  if (!isOutdated) return null;
  return (
    <Banner
      tone="success"
      message={t('mine.availabilityMessage')}
      action={{
        label: t('mine.updateAvailability'),
        onPress: () => navigation.navigate('ProfileEditor', { focusField: 'availability' }),
      }}
    />
  );
}
