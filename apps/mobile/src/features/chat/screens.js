import { ChatThreadScreen } from './screens/ChatThreadScreen.js';

/** Stack screens by route name. */
export const screens = { ChatThread: ChatThreadScreen };
