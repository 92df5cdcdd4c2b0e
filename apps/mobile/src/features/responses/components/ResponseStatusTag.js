import { RESPONSE_STATUS } from '@podmoga/domain';
import { Tag } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

const TAG_PROPS_BY_STATE = {
  [RESPONSE_STATUS.SENT]: { tone: 'info', icon: 'mail-outline' },
  [RESPONSE_STATUS.VIEWED]: { tone: 'neutral', icon: 'eye-outline' },
  [RESPONSE_STATUS.SHORTLISTED]: { tone: 'warning', icon: 'bookmark' },
  [RESPONSE_STATUS.INVITED]: { tone: 'success', icon: 'calendar' },
  [RESPONSE_STATUS.DECLINED]: { tone: 'error', icon: 'close' },
  [RESPONSE_STATUS.WITHDRAWN]: { tone: 'neutral', icon: 'arrow-undo' },
  hired: { tone: 'success', icon: 'checkmark-circle' },
};

/**
 * The status of a response, in the words of the `role` that reads it.
 * @param {{response: import('@podmoga/domain').VacancyResponse, role: string}} props
 * @returns {import('react').ReactNode}
 */
export function ResponseStatusTag({ response, role }) {
  const { t } = useTranslation('responses');
  const state = response.hired ? 'hired' : response.status;
  return <Tag label={t(`status.${role}.${state}`)} {...TAG_PROPS_BY_STATE[state]} />;
}
