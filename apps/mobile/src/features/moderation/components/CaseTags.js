import { HIDDEN_REASON, REPORT_DECISION } from '@podmoga/domain';
import { Tag, TagRow } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * The state of a case's target, and the reasons for which it was reported.
 * @param {{moderationCase: import('@podmoga/domain').ModerationCase}} props
 * @returns {import('react').ReactNode}
 */
export function CaseTags({ moderationCase: { hiddenReason, decision, reasons } }) {
  const { t } = useTranslation('moderation');
  return (
    <TagRow>
      {hiddenReason === HIDDEN_REASON.REPORTS && (
        <Tag tone="warning" icon="eye-off" label={t('hidden.reportsTitle')} />
      )}
      {hiddenReason === HIDDEN_REASON.MODERATOR && (
        <Tag tone="error" icon="eye-off" label={t('hidden.moderatorTitle')} />
      )}
      {decision === REPORT_DECISION.RESTORE && (
        <Tag tone="success" icon="checkmark" label={t('case.dismissed')} />
      )}
      {reasons.map((reason) => (
        <Tag key={reason} label={t(`reason.${reason}`)} />
      ))}
    </TagRow>
  );
}
