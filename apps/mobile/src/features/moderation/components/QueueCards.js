import { REPORT_TARGET_TYPE, VERIFICATION_ROLE } from '@podmoga/domain';
import { Avatar, Card, IconTile } from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

import { CardHeading } from './CardHeading.js';
import { CaseTags } from './CaseTags.js';

const ICON_BY_TARGET_TYPE = {
  [REPORT_TARGET_TYPE.PROFILE]: 'person',
  [REPORT_TARGET_TYPE.VACANCY]: 'briefcase',
  [REPORT_TARGET_TYPE.REVIEW]: 'star',
  [REPORT_TARGET_TYPE.REPLY]: 'arrow-undo',
  [REPORT_TARGET_TYPE.MESSAGE]: 'chatbubble',
};

/**
 * @param {{item: import('@podmoga/domain').Verification, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function VerificationCard({ item: { userId, kind, displayName, submittedAt }, onPress }) {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormat();
  const getImageUrl = useImageUrl();
  const photoUri = getImageUrl(usePublicUser(userId)?.photoUrl, { thumbnail: true });
  return (
    <Card onPress={onPress}>
      <CardHeading
        leading={<Avatar uri={photoUri} name={displayName} size={44} />}
        title={displayName}
        details={[
          t(`common:role.${VERIFICATION_ROLE[kind]}`),
          formatRelativeTime(submittedAt),
        ].join(' · ')}
      />
    </Card>
  );
}

/**
 * @param {{item: import('@podmoga/domain').ModerationCase, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function CaseCard({ item, onPress }) {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormat();
  const targetLabel = t(`target.${item.targetType}`);
  return (
    <Card onPress={onPress}>
      <CardHeading
        leading={<IconTile icon={ICON_BY_TARGET_TYPE[item.targetType]} />}
        title={item.excerpt || targetLabel}
        details={[
          targetLabel,
          t('case.reportCount', { count: item.reporterIds.length }),
          formatRelativeTime(item.decidedAt ?? item.openedAt),
        ].join(' · ')}
      />
      <CaseTags moderationCase={item} />
    </Card>
  );
}
