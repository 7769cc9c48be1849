/** The library sets up its curves and post-quantum code as it loads. No launch should wait for that. */
export const loadAge = () => import("age-encryption");
