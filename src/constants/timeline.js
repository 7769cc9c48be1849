/** A trip this long is told in hours, on its timeline's axis and in the words for its moments. */
export const HOURS_FROM_S = 3 * 3600;
