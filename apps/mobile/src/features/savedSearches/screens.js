import { SavedSearchesScreen } from './screens/SavedSearchesScreen.js';

/** Stack screens by route name. */
export const screens = { SavedSearches: SavedSearchesScreen };
