/** How many times the larger of two positive amounts holds the smaller. */
export const factorBetween = (a, b) => Math.max(a / b, b / a);
