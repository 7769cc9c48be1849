/** Fuel use climbs steeply above this. */
export const FAST_KMH = 100;
export const EASE_OFF_KMH = 10;
/** The one easing-off rule: a step that a driver will take, and never below the speed at which it stops mattering. */
export const easedKmh = (kmh) => Math.max(FAST_KMH, kmh - EASE_OFF_KMH);

/** Below this for longer than slowing to a stop and pulling away takes, the car is crawling. */
export const CRAWL_KMH = 25;
export const SHORTEST_CRAWL_S = 40;
/** What a crawl is priced against. */
export const TOWN_KMH = 50;

/** No light stays red for longer, so the rest of a standstill is a wait in which the engine could be off. */
export const LONGEST_LIGHT_S = 120;
/** Belting up and manoeuvring, before the drive or after it. */
export const SETTLING_S = 30;

/** Whose doing each cause is. */
export const CAUSE_OWNERS = {
  uneven: "driver",
  speed: "driver",
  waiting: "driver",
  stops: "road",
  crawling: "road",
  hills: "road",
  cold: "road",
};
