export const FILL_UP_MARKS = "";
