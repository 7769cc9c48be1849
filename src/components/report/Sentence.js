import { AppText } from "../AppText.js";

const SPACE_BEFORE_UNIT = /(\d) (?=(?:km|mi|mph|mpg|L|gal|h|min|s|m|ft|°[CF]|rpm|V)\b)/g;

export const withUnitsAttached = (text) => text.replace(SPACE_BEFORE_UNIT, "$1\u00A0");

/** Running text in which a figure and its unit stay on one line. */
export const Sentence = ({ text, ...props }) => <AppText {...props}>{withUnitsAttached(text)}</AppText>;
