import {
  Avatar,
  Column,
  IconButton,
  Row,
  Text,
  useDisclosure,
  VerifiedBadge,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMyProfile } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';
import { useTranslation } from 'react-i18next';
import { useOwnPublicUser } from '../hooks/useOwnPublicUser.js';
import { NameSheet } from './NameSheet.js';

/**
 * The user's photo, name, role and badge, with the button that edits the name.
 * @returns {import('react').ReactElement}
 */
export function AccountHeader() {
  const { t } = useTranslation('account');
  const { user, city, activeRole } = useSession();
  const { formatCityName } = useFormat();
  const getImageUrl = useImageUrl();
  const publicUser = useOwnPublicUser();
  const { open, sheetProps } = useDisclosure();
  const isVerified = Boolean(publicUser?.verified);
  // `publicUser` has no photo until the profile is first published.
  const photoUri = getImageUrl(useMyProfile().data?.photoUrl, { thumbnail: true });

  return (
    <>
      <Row gap="md">
        <Avatar uri={photoUri} name={user.displayName} size={72} />
        <Column gap="xs" flex>
          <Text variant="section" numberOfLines={3}>
            {user.displayName}
          </Text>
          <Text variant="secondary" tone="secondary">
            {`${t(`common:role.${activeRole}`)} · ${formatCityName(city)}`}
          </Text>
          {isVerified && (
            <Row>
              <VerifiedBadge labelled />
            </Row>
          )}
        </Column>
        <IconButton variant="bordered" icon="pencil" label={t('name.edit')} onPress={open} />
      </Row>
      <NameSheet isVerified={isVerified} {...sheetProps} />
    </>
  );
}
