import { Screen } from '@podmoga/mobile/core/components/index.js';
import { useCloseScreen } from '@podmoga/mobile/core/hooks/index.js';
import { HiddenBanner } from '@podmoga/mobile/features/moderation/components/HiddenBanner.js';
import { useTranslation } from 'react-i18next';
import { useVacancyActions } from '../hooks/useVacancyActions.js';
import { VacancyDetails } from './VacancyDetails.js';
import { VacancyMenu } from './VacancyMenu.js';
import { VacancyOwnerButtons } from './VacancyOwnerButtons.js';
import { VacancyStatusTags } from './VacancyStatusTags.js';

/**
 * The vacancy's screen for its owner.
 * @param {{vacancy: import('@podmoga/domain').Vacancy}} props
 * @returns {import('react').ReactNode}
 */
export function OwnerVacancyView({ vacancy }) {
  const { t } = useTranslation('vacancies');
  const closeScreen = useCloseScreen();
  const { primaryAction, menuActions, isPending } = useVacancyActions(vacancy, {
    onDeleted: closeScreen,
  });
  return (
    <Screen
      scroll
      title={t('detail.title')}
      actions={<VacancyMenu actions={menuActions} loading={isPending} />}
      footer={<VacancyOwnerButtons vacancy={vacancy} primaryAction={primaryAction} />}
    >
      {vacancy.hidden ? <HiddenBanner hiddenReasons={vacancy.hiddenReasons} /> : null}
      <VacancyStatusTags vacancy={vacancy} />
      <VacancyDetails vacancy={vacancy} />
    </Screen>
  );
}
