import { CATEGORY } from '@podmoga/domain';
import { Button, EmptyState, PagedList, Text } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyVacancies } from '../hooks/useVacancyQueries.js';
import { MyVacancyCard } from './MyVacancyCard.js';

const ILLUSTRATION_CATEGORIES = [CATEGORY.NANNY, CATEGORY.CARER, CATEGORY.CLEANING];

/**
 * The user's vacancies with live statuses and counts, below `header`.
 * @param {{header: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function MyVacancyList({ header }) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  const query = useMyVacancies();
  const createAction = {
    label: t('myItems.create'),
    icon: 'add',
    onPress: () => navigation.navigate('VacancyEditor'),
  };
  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={({ item }) => <MyVacancyCard vacancy={item} />}
      header={
        <>
          {header}
          {query.data?.length === 0 ? null : (
            <>
              <Button {...createAction} />
              <Text role="heading" variant="section">
                {t('myItems.vacancies')}
              </Text>
            </>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="home"
          categories={ILLUSTRATION_CATEGORIES}
          title={t('myItems.emptyTitle')}
          message={t('myItems.emptyMessage')}
          action={createAction}
        />
      }
    />
  );
}
