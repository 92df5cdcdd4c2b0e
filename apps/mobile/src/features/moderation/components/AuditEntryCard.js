import { AUDIT_ACTION } from '@podmoga/domain';
import { Card, IconTile, Tag, TagRow } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

import { CardHeading } from './CardHeading.js';

const APPEARANCE_BY_ACTION = {
  [AUDIT_ACTION.APPROVE_VERIFICATION]: { icon: 'shield-checkmark', tone: 'success' },
  [AUDIT_ACTION.REJECT_VERIFICATION]: { icon: 'close-circle', tone: 'warning' },
  [AUDIT_ACTION.AUTO_HIDE_CONTENT]: { icon: 'eye-off', tone: 'warning' },
  [AUDIT_ACTION.HIDE_CONTENT]: { icon: 'eye-off', tone: 'error' },
  [AUDIT_ACTION.RESTORE_CONTENT]: { icon: 'eye', tone: 'success' },
  [AUDIT_ACTION.BLOCK_USER]: { icon: 'ban', tone: 'error' },
  [AUDIT_ACTION.UNBLOCK_USER]: { icon: 'lock-open', tone: 'success' },
  [AUDIT_ACTION.GRANT_MODERATOR]: { icon: 'key', tone: 'info' },
  [AUDIT_ACTION.REVOKE_MODERATOR]: { icon: 'key', tone: 'warning' },
};

function formatName(t, name) {
  return name === null ? t('common:deletedUser') : name || t('users.unnamed');
}

function formatActor(t, { action, moderatorId, moderatorName }) {
  if (moderatorId) return t('audit.moderator', { name: formatName(t, moderatorName) });
  return action === AUDIT_ACTION.AUTO_HIDE_CONTENT ? t('audit.automatic') : t('audit.operator');
}

/**
 * One action: what was done, to whose account, by whom and when.
 * @param {{entry: import('../services/auditService.js').NamedAuditEntry, showsTarget: boolean,
 *   onPress?: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function AuditEntryCard({ entry, showsTarget, onPress }) {
  const { t } = useTranslation('moderation');
  const { formatDate, formatTime } = useFormat();
  const { action, targetName, reason, createdAt } = entry;
  const lines = [
    showsTarget && formatName(t, targetName),
    formatActor(t, entry),
    `${formatDate(createdAt)}, ${formatTime(createdAt)}`,
  ];
  return (
    <Card onPress={onPress}>
      <CardHeading
        leading={<IconTile {...APPEARANCE_BY_ACTION[action]} />}
        title={t(`audit.action.${action}`)}
        details={lines.filter(Boolean).join('\n')}
        chevron={Boolean(onPress)}
      />
      {reason ? (
        <TagRow>
          <Tag label={t(`verification:rejection.${reason}.title`)} />
        </TagRow>
      ) : null}
    </Card>
  );
}
