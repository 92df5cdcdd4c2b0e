import { useConfirm } from '@podmoga/mobile/core/components/index.js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Asks before the screen closes with unsent documents, which closing erases.
 * @param {boolean} hasUnsentInput
 * @returns {void}
 */
export function useConfirmLeave(hasUnsentInput) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsentInput, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
