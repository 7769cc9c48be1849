import { Weekday, getCalendars } from "expo-localization";

/** As `utils/calendar.js` numbers it. iOS and Android both count from 1 for Sunday, and follow the driver's own setting. */
export const readFirstWeekday = () => getCalendars()[0].firstWeekday - Weekday.SUNDAY;
