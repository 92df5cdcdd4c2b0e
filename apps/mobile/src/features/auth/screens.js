/** Stack screens by route name. */
export const screens = {};
