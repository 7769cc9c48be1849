export const FUEL_WORD = "";
