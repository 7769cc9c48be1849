/** A page cannot open the browser's settings. */
export const openSystemSettings = null;
