import { VACANCY_STATUS } from '@podmoga/domain';
import { Card } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useVacancyActions } from '../hooks/useVacancyActions.js';
import { VacancyHeading } from './VacancyHeading.js';
import { VacancyMenu } from './VacancyMenu.js';
import { VacancyOwnerButtons } from './VacancyOwnerButtons.js';
import { VacancyStatusTags } from './VacancyStatusTags.js';

/**
 * A vacancy in its owner's list.
 * @param {{vacancy: import('@podmoga/domain').Vacancy}} props
 * @returns {import('react').ReactNode}
 */
export function MyVacancyCard({ vacancy }) {
  const navigation = useNavigation();
  const { primaryAction, menuActions, isPending } = useVacancyActions(vacancy);
  const routeName = vacancy.status === VACANCY_STATUS.DRAFT ? 'VacancyEditor' : 'VacancyDetail';
  return (
    <Card
      onPress={() => navigation.navigate(routeName, { vacancyId: vacancy.id })}
      corner={<VacancyMenu actions={menuActions} loading={isPending} />}
      footer={<VacancyOwnerButtons vacancy={vacancy} primaryAction={primaryAction} size="small" />}
    >
      <VacancyHeading vacancy={vacancy} hasCorner />
      <VacancyStatusTags vacancy={vacancy} />
    </Card>
  );
}
