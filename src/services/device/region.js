import { getLocales } from "expo-localization";

/** The region in the phone's own settings, such as "GB", or null. A browser takes it from its language. */
export const readRegion = () => getLocales()[0].regionCode;
