const MAX_STRIKES = 3;
const GOOD_REPLIES_TO_FORGIVE = 20;

/**
 * Finds out whether several PIDs can share a request. Some clones forward only the first, or lose long
 * replies. The proof of that is a PID which is missing from a shared reply and then answers by itself.
 */
export const createSharingProbe = () => {
  let strikes = 0;
  let goodReplies = 0;
  let suspects = [];

  const record = (pids, values = {}) => {
    const missing = pids.filter((pid) => !(pid in values));
    if (pids.length > 1) {
      goodReplies = missing.length ? 0 : goodReplies + 1;
      if (missing.length) suspects = missing;
      if (goodReplies >= GOOD_REPLIES_TO_FORGIVE) strikes = 0;
    } else if (suspects.includes(pids[0])) {
      if (!missing.length) strikes++;
      suspects = [];
    }
  };

  return { record, works: () => strikes < MAX_STRIKES };
};
