/** An answer that the client may read in full. `retryAfterS` says when asking again can help. */
export const refusal = (statusCode, message, retryAfterS) =>
  Object.assign(new Error(message), { statusCode, retryAfterS, isRefusal: true });
