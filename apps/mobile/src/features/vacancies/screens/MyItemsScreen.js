import { ROLE } from '@podmoga/domain';
import { Chip, ChipRow, Screen } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { UpcomingInterviews } from '@podmoga/mobile/features/interviews/components/UpcomingInterviews.js';
import { MyProfileCard } from '@podmoga/mobile/features/profile/components/MyProfileCard.js';
import { MyResponseList } from '@podmoga/mobile/features/responses/components/MyResponseList.js';
import { useTranslation } from 'react-i18next';
import { MyVacancyList } from '../components/MyVacancyList.js';

/**
 * The My items tab: an employer's vacancies, or a worker's profile and responses.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function MyItemsScreen({ navigation }) {
  const { t } = useTranslation('vacancies');
  const isWorker = useSession().activeRole === ROLE.WORKER;
  const List = isWorker ? MyResponseList : MyVacancyList;

  function renderLink(routeName, icon, { label, shortLabel = label }) {
    return (
      <Chip
        icon={icon}
        // A worker has three links, which fit one line only with the short labels.
        label={isWorker ? shortLabel : label}
        aria-label={label}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  const header = (
    <>
      {isWorker ? <MyProfileCard /> : null}
      <UpcomingInterviews />
    </>
  );

  return (
    <Screen large title={t('myItems.title')}>
      <ChipRow>
        {renderLink('Favorites', 'heart-outline', { label: t('myItems.favorites') })}
        {isWorker &&
          renderLink('MyReviews', 'star-outline', {
            label: t('myItems.reviews'),
            shortLabel: t('myItems.reviewsShort'),
          })}
        {renderLink('SavedSearches', 'bookmark-outline', {
          label: t('myItems.savedSearches'),
          shortLabel: t('myItems.savedSearchesShort'),
        })}
      </ChipRow>
      <List header={header} />
    </Screen>
  );
}
