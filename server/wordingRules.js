import { itemSchema, placeholdersIn, withoutPlaceholders } from "../src/services/aiReport/reply.js";

const NUMBER_WORDS =
  "zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|dozen|half|halves|halved?|third|quarter|fifth|tenth|twice|doubled?|tripled?";
// A placeholder brings its own unit, and the driver's may not be the one that the model would write.
const UNIT_WORDS =
  "per ?cent|lit(?:re|er)|gallon|kilomet(?:re|er)|km|mile|mph|mpg|rpm|degree|second|minute|hour";
const OWN_FIGURE = new RegExp(`[\\p{N}%°]|\\b(?:${NUMBER_WORDS}|${UNIT_WORDS})s?\\b`, "iu");

/** Why `text` cannot stand for `finding`, or null when it can. */
export const faultIn = (text, { section, ...finding }) => {
  if (text === undefined) return "it is missing";
  const figure = withoutPlaceholders(text).match(OWN_FIGURE);
  if (figure) return `"${figure[0]}" is a number or unit of your own`;
  const left = placeholdersIn(finding.text).find((name) => !placeholdersIn(text).includes(name));
  if (left) return `it leaves out {${left}}`;
  return itemSchema.safeParse({ ...finding, text }).error?.issues[0].message ?? null;
};
