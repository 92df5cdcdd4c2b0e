/** English texts. */
export const en = {};
