import { CodeEntryScreen } from './screens/CodeEntryScreen.js';
import { LegalDocumentScreen } from './screens/LegalDocumentScreen.js';
import { LinkContactScreen } from './screens/LinkContactScreen.js';
import { WelcomeScreen } from './screens/WelcomeScreen.js';

/** Stack screens by route name. */
export const screens = { LegalDocument: LegalDocumentScreen, LinkContact: LinkContactScreen };

/** The stack of a signed-out user; it opens on the first one. */
export const signedOutScreens = {
  Welcome: WelcomeScreen,
  CodeEntry: CodeEntryScreen,
  LegalDocument: LegalDocumentScreen,
};
