import { ProfileEditorScreen } from './screens/ProfileEditorScreen.js';
import { WorkerProfileScreen } from './screens/WorkerProfileScreen.js';

/** Stack screens by route name. */
export const screens = { ProfileEditor: ProfileEditorScreen, WorkerProfile: WorkerProfileScreen };
