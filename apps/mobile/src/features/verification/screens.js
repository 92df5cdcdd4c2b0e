import { VerificationScreen } from './screens/VerificationScreen.js';

/** Stack screens by route name. */
export const screens = { Verification: VerificationScreen };
