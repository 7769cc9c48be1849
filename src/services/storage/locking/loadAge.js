const NOT_LOADED =
  "The part of the app that locks files did not load. Check your connection, then try again.";

/**
 * The library sets up its curves and post-quantum code as it loads, and no launch should wait for that. A phone has it
 * in its bundle, and a browser fetches it from the app's own address.
 */
export const loadAge = () =>
  import("age-encryption").catch((cause) => {
    throw new Error(NOT_LOADED, { cause });
  });
