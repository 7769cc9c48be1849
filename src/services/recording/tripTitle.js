const TITLES_FROM_HOUR = [
  [22, "Night drive"],
  [17, "Evening drive"],
  [12, "Afternoon drive"],
  [5, "Morning drive"],
  [0, "Night drive"],
];

/** By the phone's local time at Start. */
export const defaultTripTitle = (startMs) =>
  TITLES_FROM_HOUR.find(([fromHour]) => new Date(startMs).getHours() >= fromHour)[1];
