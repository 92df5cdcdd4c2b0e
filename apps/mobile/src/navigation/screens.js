import { screens as accountScreens } from '../features/account/screens.js';
import { screens as authScreens } from '../features/auth/screens.js';
import { screens as blockingScreens } from '../features/blocking/screens.js';
import { screens as chatScreens } from '../features/chat/screens.js';
import { screens as deletionScreens } from '../features/deletion/screens.js';
import { screens as favoritesScreens } from '../features/favorites/screens.js';
import { screens as imagesScreens } from '../features/images/screens.js';
import { screens as interviewsScreens } from '../features/interviews/screens.js';
import { screens as locationScreens } from '../features/location/screens.js';
import { screens as mapScreens } from '../features/map/screens.js';
import { screens as moderationScreens } from '../features/moderation/screens.js';
import { screens as notificationsScreens } from '../features/notifications/screens.js';
import { screens as payGuidesScreens } from '../features/payGuides/screens.js';
import { screens as profileScreens } from '../features/profile/screens.js';
import { screens as responsesScreens } from '../features/responses/screens.js';
import { screens as reviewsScreens } from '../features/reviews/screens.js';
import { screens as safetyScreens } from '../features/safety/screens.js';
import { screens as savedSearchesScreens } from '../features/savedSearches/screens.js';
import { screens as searchScreens } from '../features/search/screens.js';
import { screens as vacanciesScreens } from '../features/vacancies/screens.js';
import { screens as verificationScreens } from '../features/verification/screens.js';

/** The screens that open above the tabs, by route name. */
export const FEATURE_SCREENS = {
  ...accountScreens,
  ...authScreens,
  ...blockingScreens,
  ...chatScreens,
  ...deletionScreens,
  ...favoritesScreens,
  ...imagesScreens,
  ...interviewsScreens,
  ...locationScreens,
  ...mapScreens,
  ...moderationScreens,
  ...notificationsScreens,
  ...payGuidesScreens,
  ...profileScreens,
  ...responsesScreens,
  ...reviewsScreens,
  ...safetyScreens,
  ...savedSearchesScreens,
  ...searchScreens,
  ...vacanciesScreens,
  ...verificationScreens,
};
