export const KMH_PER_MS = 3.6;
export const SECONDS_PER_HOUR = 3600;
export const GRAVITY_MS2 = 9.81;
/** Wheels and shafts have to be spun up as well. */
export const ROTATING_MASS = 1.03;
