import { WelcomeScreen } from './screens/WelcomeScreen.js';

/** Stack screens by route name. */
export const screens = {};

/** The stack of a signed-out user; it opens on the first one. */
export const signedOutScreens = { Welcome: WelcomeScreen };
