import { screens as authScreens } from '../features/auth/screens.js';
import { screens as blockingScreens } from '../features/blocking/screens.js';
import { screens as chatScreens } from '../features/chat/screens.js';
import { screens as deletionScreens } from '../features/deletion/screens.js';
import { screens as favoritesScreens } from '../features/favorites/screens.js';
import { screens as interviewsScreens } from '../features/interviews/screens.js';
import { screens as moderationScreens } from '../features/moderation/screens.js';
import { screens as notificationsScreens } from '../features/notifications/screens.js';
import { screens as profileScreens } from '../features/profile/screens.js';
import { screens as responsesScreens } from '../features/responses/screens.js';
import { screens as reviewsScreens } from '../features/reviews/screens.js';
import { screens as savedSearchesScreens } from '../features/savedSearches/screens.js';
import { screens as vacanciesScreens } from '../features/vacancies/screens.js';
import { screens as verificationScreens } from '../features/verification/screens.js';

/** The screens that open above the tabs, by route name. */
export const FEATURE_SCREENS = {
  ...authScreens,
  ...blockingScreens,
  ...chatScreens,
  ...deletionScreens,
  ...favoritesScreens,
  ...interviewsScreens,
  ...moderationScreens,
  ...notificationsScreens,
  ...profileScreens,
  ...responsesScreens,
  ...reviewsScreens,
  ...savedSearchesScreens,
  ...vacanciesScreens,
  ...verificationScreens,
};
