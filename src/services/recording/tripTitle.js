import { TITLES_FROM_HOUR } from "../../constants/tripTitles.js";

/** By the phone's local time at Start. */
export const defaultTripTitle = (startMs) =>
  TITLES_FROM_HOUR.find(([fromHour]) => new Date(startMs).getHours() >= fromHour)[1];
