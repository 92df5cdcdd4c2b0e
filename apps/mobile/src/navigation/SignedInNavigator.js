import { useSession } from '../core/session/index.js';
import { ChatQueueProvider } from '../features/chat/ChatQueueProvider.js';
import { moderatorScreens } from '../features/moderation/screens.js';
import { PushProvider } from '../features/notifications/PushProvider.js';
import { HomeTabs } from './HomeTabs.js';
import { FEATURE_SCREENS } from './screens.js';
import { ScreenStack } from './ScreenStack.js';

const USER_SCREENS = { Home: HomeTabs, ...FEATURE_SCREENS };
const MODERATOR_SCREENS = { ...USER_SCREENS, ...moderatorScreens };

/**
 * The tabs and every screen above them, for a user who has a role.
 * @returns {import('react').ReactElement}
 */
export function SignedInNavigator() {
  const { isModerator } = useSession();
  return (
    <ChatQueueProvider>
      <PushProvider>
        <ScreenStack screens={isModerator ? MODERATOR_SCREENS : USER_SCREENS} />
      </PushProvider>
    </ChatQueueProvider>
  );
}
