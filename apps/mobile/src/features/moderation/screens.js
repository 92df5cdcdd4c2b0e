/** Stack screens by route name. */
export const screens = {};

/** Stack screens that are registered only for moderators. */
export const moderatorScreens = {};
