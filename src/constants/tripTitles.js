/** A trip's title until the driver gives one, by the hour from which each holds. */
export const TITLES_FROM_HOUR = [
  [22, "Night drive"],
  [17, "Evening drive"],
  [12, "Afternoon drive"],
  [5, "Morning drive"],
  [0, "Night drive"],
];
