/** Russian texts. */
export const ru = {};
