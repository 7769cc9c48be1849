import { daysInWeek } from "date-fns/constants";
import { getLocales } from "expo-localization";
import { WEEKDAY } from "../../utils/calendar.js";

/**
 * expo-localization seeks `weekInfo` where no browser has it, and so gives null. `Intl` counts from 1 for Monday to 7
 * for Sunday. Firefox has no `getWeekInfo`.
 */
export const readFirstWeekday = () =>
  (new Intl.Locale(getLocales()[0].languageTag).getWeekInfo?.().firstDay ?? WEEKDAY.monday) % daysInWeek;
