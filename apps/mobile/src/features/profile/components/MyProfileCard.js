import { AVAILABILITY } from '@podmoga/domain';
import {
  Avatar,
  Button,
  Card,
  Column,
  IconTile,
  OptionSheet,
  QueryBoundary,
  Row,
  SkeletonList,
  Tag,
  Text,
  useDisclosure,
  useToast,
  VerifiedBadge,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { SelectField, useEnumOptions } from '@podmoga/mobile/core/forms/index.js';
import { HiddenBanner } from '@podmoga/mobile/features/moderation/components/HiddenBanner.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWorkerLabels } from '../hooks/useWorkerLabels.js';
import { useMyProfile, useUpdateProfile } from '../hooks/useWorkerProfile.js';
import { CompletenessMeter } from './CompletenessMeter.js';

function ProfileInvitation({ onOpenEditor }) {
  const { t } = useTranslation('profile');
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon="person-add" size={52} />
        <Column gap="xs" flex>
          <Text role="heading" variant="cardTitle">
            {t('myCard.emptyTitle')}
          </Text>
          <Text variant="secondary" tone="secondary">
            {t('myCard.emptyMessage')}
          </Text>
        </Column>
      </Row>
      <Button label={t('myCard.fillIn')} onPress={onOpenEditor} />
    </Card>
  );
}

function StatusTag({ profile }) {
  const { t } = useTranslation('profile');
  if (profile.hidden) return <Tag tone="error" icon="eye-off" label={t('status.hidden')} />;
  return profile.published ? (
    <Tag tone="success" icon="eye" label={t('status.published')} />
  ) : (
    <Tag tone="warning" icon="eye-off" label={t('status.unpublished')} />
  );
}

function AvailabilitySelect({ profile }) {
  const { t } = useTranslation('profile');
  const toast = useToast();
  const labels = useWorkerLabels(profile);
  const options = useEnumOptions(AVAILABILITY, 'availability');
  const { open, sheetProps } = useDisclosure();
  const { mutate: updateProfile } = useUpdateProfile();
  return (
    <>
      <SelectField
        label={t('fields.availability')}
        value={labels.availability}
        hint={labels.availableFrom}
        onPress={open}
      />
      <OptionSheet
        title={t('fields.availability')}
        options={options}
        value={profile.availability}
        onChange={(availability) =>
          updateProfile({ availability }, { onError: (error) => toast.showError(error) })
        }
        {...sheetProps}
      />
    </>
  );
}

function ProfileSummary({ profile, onOpenEditor, onOpenProfile }) {
  const { t } = useTranslation('profile');
  const getImageUrl = useImageUrl();
  return (
    <Card>
      <Row gap="md">
        <Avatar
          uri={getImageUrl(profile.photoUrl, { thumbnail: true })}
          name={profile.displayName}
          size={56}
        />
        <Column gap="xs" flex>
          <Row gap="xs">
            <Text role="heading" variant="cardTitle">
              {t('myCard.title')}
            </Text>
            {profile.verified && <VerifiedBadge />}
          </Row>
          <StatusTag profile={profile} />
        </Column>
      </Row>
      <HiddenBanner hiddenReasons={profile.hiddenReasons} />
      <CompletenessMeter profile={profile} onPressStep={onOpenEditor} />
      {profile.published ? (
        <>
          <AvailabilitySelect profile={profile} />
          <Row>
            <Button
              flex
              size="small"
              variant="outline"
              label={t('preview')}
              onPress={onOpenProfile}
            />
            <Button
              flex
              size="small"
              variant="tonal"
              label={t('common:action.edit')}
              aria-label={t('edit')}
              onPress={onOpenEditor}
            />
          </Row>
        </>
      ) : (
        <Button label={t('myCard.continue')} onPress={onOpenEditor} />
      )}
    </Card>
  );
}

/**
 * The signed-in worker's profile status, or an invitation to fill the profile in.
 * @returns {import('react').ReactNode}
 */
export function MyProfileCard() {
  const navigation = useNavigation();
  const openEditor = (focusField) => navigation.navigate('ProfileEditor', { focusField });
  return (
    <QueryBoundary compact query={useMyProfile()} skeleton={<SkeletonList count={1} />}>
      {(profile) =>
        profile.photoUrl || profile.categories.length > 0 ? (
          <ProfileSummary
            profile={profile}
            onOpenEditor={openEditor}
            onOpenProfile={() => navigation.navigate('WorkerProfile', { workerId: profile.id })}
          />
        ) : (
          <ProfileInvitation onOpenEditor={openEditor} />
        )
      }
    </QueryBoundary>
  );
}
