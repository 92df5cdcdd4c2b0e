import { ActionSheet, IconButton, useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * A button that opens the actions of a vacancy.
 * @param {{actions: (object | null | false)[], loading?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyMenu({ actions, loading = false }) {
  const { t } = useTranslation('vacancies');
  const { open, sheetProps } = useDisclosure();
  const label = t('action.menu');
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} loading={loading} onPress={open} />
      <ActionSheet title={label} actions={actions} {...sheetProps} />
    </>
  );
}
