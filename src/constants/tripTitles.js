/** A trip's title until the driver gives one, by the hour from which each holds. */
export const TITLES_FROM_HOUR = [
  [22, "Night drive"],
  [17, "Evening drive"],
  [12, "Afternoon drive"],
  [5, "Morning drive"],
  [0, "Night drive"],
];

export const isAutomaticTitle = (title) => TITLES_FROM_HOUR.some(([, automatic]) => title === automatic);

/** What a trip is called: a title that the driver typed, else its journey's name, else its automatic title. */
export const titleOf = ({ title, journeyName }) =>
  journeyName && isAutomaticTitle(title) ? journeyName : title;
