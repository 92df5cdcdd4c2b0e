import { isVacancyOpen, LISTING_TYPE, REPORT_TARGET_TYPE, ROLE } from '@podmoga/domain';
import { Banner, Button, Screen } from '@podmoga/mobile/core/components/index.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { FavoriteButton } from '@podmoga/mobile/features/favorites/components/FavoriteButton.js';
import { MyResponseSummary } from '@podmoga/mobile/features/responses/components/MyResponseSummary.js';
import { useMyResponse } from '@podmoga/mobile/features/responses/hooks/useResponseQueries.js';
import { useListingDistance } from '@podmoga/mobile/features/search/hooks/useListingDistance.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { VacancyDetails } from './VacancyDetails.js';
import { VacancyMenu } from './VacancyMenu.js';

/**
 * The vacancy's screen for everyone but its owner.
 * @param {{vacancy: import('@podmoga/domain').Vacancy}} props
 * @returns {import('react').ReactNode}
 */
export function PublicVacancyView({ vacancy }) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  const { user } = useSession();
  const { isBlocked, getBlockAction } = useBlockedUsers();
  const nowMs = useCurrentTime();
  const distanceKm = useListingDistance(vacancy);
  const responseQuery = useMyResponse(vacancy.id);
  const response = responseQuery.data;

  function getRestrictionText() {
    if (!isVacancyOpen(vacancy, nowMs)) return t('detail.notOpen');
    if (isBlocked(vacancy.employerId)) return t('detail.blocked');
    return user.roles.includes(ROLE.WORKER) ? null : t('detail.workerRoleRequired');
  }
  const restrictionText = getRestrictionText();

  const menuActions = [
    {
      label: t('common:action.report'),
      icon: 'flag-outline',
      onPress: () =>
        navigation.navigate('CreateReport', {
          targetType: REPORT_TARGET_TYPE.VACANCY,
          targetId: vacancy.id,
        }),
    },
    getBlockAction(vacancy.employerId),
  ];

  const footer = response ? (
    <Button disabled icon="checkmark" label={t('responses:alreadyResponded')} />
  ) : (
    <Button
      label={t('responses:respond')}
      disabled={restrictionText !== null}
      loading={responseQuery.isLoading}
      onPress={() => navigation.navigate('ResponseEditor', { vacancyId: vacancy.id })}
    />
  );

  return (
    <Screen
      scroll
      title={t('detail.title')}
      actions={
        <>
          <FavoriteButton listingType={LISTING_TYPE.VACANCY} listing={vacancy} />
          <VacancyMenu actions={menuActions} />
        </>
      }
      footer={footer}
    >
      {restrictionText ? <Banner tone="warning" message={restrictionText} /> : null}
      <VacancyDetails vacancy={vacancy} distanceKm={distanceKm} />
      {response ? <MyResponseSummary response={response} /> : null}
    </Screen>
  );
}
