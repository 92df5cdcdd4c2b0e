import { SEARCH_ORIGIN } from '@podmoga/domain';

/** The icon of each `SEARCH_ORIGIN`. */
export const ORIGIN_ICONS = {
  [SEARCH_ORIGIN.DEVICE]: 'navigate',
  [SEARCH_ORIGIN.HOME]: 'home',
  [SEARCH_ORIGIN.MAP_POINT]: 'location',
  [SEARCH_ORIGIN.CITY_CENTER]: 'business',
};
