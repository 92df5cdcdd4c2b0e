import {
  ACTIVE_VACANCY_STATUSES,
  getEffectiveVacancyStatus,
  getVacancyRemainingDays,
  VACANCY_CLOSE_REASON,
  VACANCY_RENEWAL_WINDOW_MS,
  VACANCY_STATUS,
} from '@podmoga/domain';
import { Tag, TagRow } from '@podmoga/mobile/core/components/index.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { useTranslation } from 'react-i18next';

const TAG_PROPS_BY_STATE = {
  [VACANCY_STATUS.DRAFT]: { tone: 'neutral', icon: 'create-outline' },
  [VACANCY_STATUS.PUBLISHED]: { tone: 'success', icon: 'eye-outline' },
  [VACANCY_STATUS.PAUSED]: { tone: 'warning', icon: 'pause' },
  [VACANCY_STATUS.CLOSED]: { tone: 'neutral', icon: 'lock-closed-outline' },
  [VACANCY_CLOSE_REASON.EXPIRED]: { tone: 'neutral', icon: 'time-outline' },
  [VACANCY_CLOSE_REASON.HIRED]: { tone: 'info', icon: 'checkmark-circle' },
  hidden: { tone: 'error', icon: 'eye-off-outline' },
};

function getDisplayState({ hidden, closeReason }, status) {
  if (hidden) return 'hidden';
  if (status !== VACANCY_STATUS.CLOSED || closeReason === VACANCY_CLOSE_REASON.OWNER) return status;
  // `closeReason` is null between `expiresAt` and the next run of `expireVacancies`.
  return closeReason ?? VACANCY_CLOSE_REASON.EXPIRED;
}

/**
 * The status and the days left, for the owner.
 * @param {{vacancy: import('@podmoga/domain').Vacancy}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyStatusTags({ vacancy }) {
  const { t } = useTranslation('vacancies');
  const nowMs = useCurrentTime();
  const status = getEffectiveVacancyStatus(vacancy, nowMs);
  const state = getDisplayState(vacancy, status);
  return (
    <TagRow>
      <Tag label={t(`status.${state}`)} {...TAG_PROPS_BY_STATE[state]} />
      {ACTIVE_VACANCY_STATUSES.includes(status) ? (
        <Tag
          tone={vacancy.expiresAt - nowMs <= VACANCY_RENEWAL_WINDOW_MS ? 'warning' : 'neutral'}
          label={t('remainingDays', { count: getVacancyRemainingDays(vacancy, nowMs) })}
        />
      ) : null}
    </TagRow>
  );
}
