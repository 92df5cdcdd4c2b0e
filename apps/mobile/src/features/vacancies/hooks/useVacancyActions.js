import { getVacancyAction, VACANCY_ACTION, VACANCY_STATUS } from '@podmoga/domain';
import { useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteVacancy, useSetVacancyStatus } from './useVacancyMutations.js';

const { DRAFT, PUBLISHED, PAUSED, CLOSED } = VACANCY_STATUS;

const ICON_BY_ACTION = {
  [VACANCY_ACTION.RENEW]: 'time-outline',
  [VACANCY_ACTION.RESUME]: 'play-outline',
  [VACANCY_ACTION.REPUBLISH]: 'refresh',
  [VACANCY_ACTION.PAUSE]: 'pause-outline',
  [VACANCY_ACTION.CLOSE]: 'checkmark-done',
};

/**
 * What the owner can do with `vacancy`, as props for buttons and menus.
 * @param {import('@podmoga/domain').Vacancy} vacancy
 * @param {{onDeleted?: () => void}} [options]
 * @returns {{primaryAction: object | null, menuActions: (object | null | false)[], isPending: boolean}}
 *   `primaryAction` leads to publication.
 */
export function useVacancyActions(vacancy, { onDeleted } = {}) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const nowMs = useCurrentTime();
  const statusChange = useSetVacancyStatus();
  const deletion = useDeleteVacancy();
  const vacancyId = vacancy.id;
  const openScreen = (routeName) => navigation.navigate(routeName, { vacancyId });

  async function changeStatus(status, action) {
    try {
      await statusChange.mutateAsync({ vacancyId, status });
      toast.show(t(`done.${action}`));
    } catch (error) {
      toast.showError(error);
    }
  }

  async function closeVacancy(status, action) {
    if (vacancy.responseCount > 0) {
      openScreen('CloseVacancy');
      return;
    }
    const isConfirmed = await confirm({
      title: t('closing.title'),
      message: t('closing.message'),
      confirmLabel: t('action.close'),
    });
    if (isConfirmed) await changeStatus(status, action);
  }

  async function deleteVacancy() {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { title: vacancy.title || t('untitled') }),
      confirmLabel: t('common:action.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync(vacancyId);
      toast.show(t('done.delete'));
      onDeleted?.();
    } catch (error) {
      toast.showError(error);
    }
  }

  function createStatusAction(status, runAction = changeStatus) {
    const action = getVacancyAction(vacancy, status, nowMs);
    if (!action) return null;
    const onPress = () => runAction(status, action);
    return { label: t(`action.${action}`), icon: ICON_BY_ACTION[action], onPress };
  }

  const editAction = {
    label: t('common:action.edit'),
    icon: 'create-outline',
    onPress: () => openScreen('VacancyEditor'),
  };
  const isDraft = vacancy.status === DRAFT;
  // A draft is published from the editor's preview.
  const primaryAction = isDraft
    ? { ...editAction, label: t('action.continueDraft') }
    : createStatusAction(PUBLISHED);

  return {
    primaryAction: vacancy.hidden ? null : primaryAction,
    menuActions: [
      editAction,
      !isDraft && {
        label: t('action.findWorkers'),
        icon: 'people-outline',
        onPress: () => openScreen('MatchingWorkers'),
      },
      createStatusAction(PAUSED),
      createStatusAction(CLOSED, closeVacancy),
      {
        label: t('common:action.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: deleteVacancy,
      },
    ],
    isPending: statusChange.isPending || deletion.isPending,
  };
}
