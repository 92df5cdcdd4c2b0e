import { QueryBoundary, Screen, UnavailableState } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../components/editor/ProfileForm.js';
import { useMyProfile, useMyProfileAddress } from '../hooks/useWorkerProfile.js';

/**
 * Loads the signed-in worker's profile and private address, then shows the editor.
 * @returns {import('react').ReactNode}
 */
export function ProfileEditorScreen() {
  const { t } = useTranslation('profile');
  const profileQuery = useMyProfile();
  const addressQuery = useMyProfileAddress();

  if (profileQuery.data && addressQuery.data !== undefined) {
    return <ProfileForm profile={profileQuery.data} address={addressQuery.data} />;
  }
  return (
    <Screen scroll title={t('title')}>
      <QueryBoundary
        query={profileQuery.data ? addressQuery : profileQuery}
        unavailable={
          <UnavailableState
            icon="person-add-outline"
            title={t('editor.missingTitle')}
            message={t('editor.missingMessage')}
          />
        }
      />
    </Screen>
  );
}
