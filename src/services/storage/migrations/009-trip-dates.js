export const TRIP_DATES = "";
