import { FavoritesScreen } from './screens/FavoritesScreen.js';

/** Stack screens by route name. */
export const screens = { Favorites: FavoritesScreen };
