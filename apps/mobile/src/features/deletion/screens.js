import { DeleteAccountScreen } from './screens/DeleteAccountScreen.js';

/** Stack screens by route name. */
export const screens = { DeleteAccount: DeleteAccountScreen };
