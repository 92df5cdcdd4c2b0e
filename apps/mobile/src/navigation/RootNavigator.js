import { ROLE } from '@podmoga/domain';
import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../core/session/index.js';
import { useNavigationTheme } from '../core/theme/index.js';
import { AccountLoadingScreen } from '../features/account/screens/AccountLoadingScreen.js';
import { RoleChoiceScreen } from '../features/account/screens/RoleChoiceScreen.js';
import { signedOutScreens } from '../features/auth/screens.js';
import { useUnregisterSignedOutDevice } from '../features/notifications/hooks/useUnregisterSignedOutDevice.js';
import { useDeleteSignedOutPictures } from '../features/verification/hooks/useDeleteSignedOutPictures.js';
import { ScreenStack } from './ScreenStack.js';
import { SignedInNavigator } from './SignedInNavigator.js';

const NEW_WORKER_STATE = { routes: [{ name: 'Home' }, { name: 'ProfileEditor' }] };

/**
 * Shows sign-in, the role choice or the app, as the session requires.
 * @returns {import('react').ReactElement}
 */
export function RootNavigator() {
  const { userId, user, activeRole } = useSession();
  const theme = useNavigationTheme();
  const [hasShownRoleChoice, setHasShownRoleChoice] = useState(false);
  useUnregisterSignedOutDevice();
  useDeleteSignedOutPictures();

  if (!userId) {
    return (
      <NavigationContainer theme={theme}>
        <ScreenStack screens={signedOutScreens} />
      </NavigationContainer>
    );
  }
  if (!user) return <AccountLoadingScreen />;
  if (!activeRole) {
    if (!hasShownRoleChoice) setHasShownRoleChoice(true);
    return <RoleChoiceScreen />;
  }
  const isNewWorker = hasShownRoleChoice && activeRole === ROLE.WORKER;
  return (
    <NavigationContainer theme={theme} initialState={isNewWorker ? NEW_WORKER_STATE : undefined}>
      <SignedInNavigator />
    </NavigationContainer>
  );
}
