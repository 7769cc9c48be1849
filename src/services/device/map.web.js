/** A browser has no map: react-native-maps blanks the page when it is imported. */
export const mapProvider = () => null;
