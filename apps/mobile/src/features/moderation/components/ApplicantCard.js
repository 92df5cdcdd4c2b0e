import { VERIFICATION_ROLE } from '@podmoga/domain';
import { Avatar, Card, Column, Row, StatRow, Text } from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

/**
 * The profile photo and the submitted facts, which the moderator compares with the documents.
 * @param {{verification: import('@podmoga/domain').Verification}} props
 * @returns {import('react').ReactNode}
 */
export function ApplicantCard({ verification }) {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormat();
  const { userId, kind, displayName, birthYear, passportMasked, submittedAt } = verification;
  const getImageUrl = useImageUrl();
  const photoUri = getImageUrl(usePublicUser(userId)?.photoUrl);
  return (
    <Card>
      <Row gap="md">
        <Avatar uri={photoUri} name={displayName} size={88} />
        <Column gap="xs" flex>
          <Text role="heading" variant="section">
            {displayName}
          </Text>
          <Text variant="secondary" tone="secondary">
            {`${t(`common:role.${VERIFICATION_ROLE[kind]}`)} · ${formatRelativeTime(submittedAt)}`}
          </Text>
        </Column>
      </Row>
      {passportMasked && (
        <StatRow
          items={[
            { value: String(birthYear), label: t('applicant.birthYear') },
            { value: passportMasked, label: t('applicant.lastDigits') },
          ]}
        />
      )}
    </Card>
  );
}
