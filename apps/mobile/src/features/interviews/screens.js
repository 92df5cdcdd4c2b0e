import { InterviewInvitationScreen } from './screens/InterviewInvitationScreen.js';
import { InterviewsScreen } from './screens/InterviewsScreen.js';

/** Stack screens by route name. */
export const screens = {
  InterviewInvitation: InterviewInvitationScreen,
  Interviews: InterviewsScreen,
};
