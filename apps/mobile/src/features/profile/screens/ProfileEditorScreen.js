import { QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../components/editor/ProfileForm.js';
import { useMyProfile, useMyProfileAddress } from '../hooks/useWorkerProfile.js';

/**
 * Loads the signed-in worker's profile and private address, then shows the editor. The optional
 * route param `focusField` names the form field to scroll to.
 * @param {{route: object}} props
 * @returns {import('react').ReactNode}
 */
export function ProfileEditorScreen({ route }) {
  const { t } = useTranslation('profile');
  const profileQuery = useMyProfile();
  const addressQuery = useMyProfileAddress();

  if (profileQuery.data && addressQuery.data !== undefined) {
    return (
      <ProfileForm
        profile={profileQuery.data}
        address={addressQuery.data}
        focusField={route.params?.focusField}
      />
    );
  }
  return (
    <Screen scroll title={t('title')}>
      <QueryBoundary query={profileQuery.data ? addressQuery : profileQuery} />
    </Screen>
  );
}
