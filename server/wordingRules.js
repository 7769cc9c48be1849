import { itemSchema, placeholdersIn, withoutPlaceholders } from "../src/services/aiReport/reply.js";

const NUMBER_WORDS =
  "zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|dozen|half|halves|halved?|third|quarter|fifth|tenth|twice|doubled?|tripled?";
// A placeholder brings its own unit, and the driver's may not be the one that the model would write.
const UNIT_WORDS = "per ?cent|lit(?:re|er)|gallon|kilomet(?:re|er)|km|mile|mph|mpg|rpm|degree";
// "One", "second" and "hour" are ordinary words too: "this one", "a second look", "rush hour".
const TIME_WORDS = "second|minute|hour";
const COUNTED = `one (?:${TIME_WORDS}|stop|trip|point|time|in|out of)|an? (?:minute|hour)`;
const OWN_FIGURE = new RegExp(`[\\p{N}%°]|\\b(?:${NUMBER_WORDS}|${UNIT_WORDS}|${COUNTED})s?\\b`, "iu");
const UNIT_AFTER_PLACEHOLDER = new RegExp(`(?<=\\} )(?:${TIME_WORDS})s?\\b`, "i");

// The app ranks the findings, and may rank them otherwise tomorrow.
const RANKING =
  /\b(?:biggest|largest|greatest|costliest|smallest|worst|(?:main|top) (?:cause|reason|factor))\b/i;
const HEDGED_TWICE = /\b(?:about|around|roughly|estimated) \{amount\}/i;

/** Why `text` cannot stand for `finding`, or null when it can. */
export const faultIn = (text, finding) => {
  if (text === undefined) return "it is missing";
  const figure = withoutPlaceholders(text).match(OWN_FIGURE) ?? text.match(UNIT_AFTER_PLACEHOLDER);
  if (figure) return `"${figure[0]}" is a number or unit of your own`;
  const ranking = text.match(RANKING);
  if (ranking) return `"${ranking[0]}" ranks it, which only the app may do`;
  if (HEDGED_TWICE.test(text)) return "{amount} already says that it is approximate";
  const left = placeholdersIn(finding.text).find((name) => !placeholdersIn(text).includes(name));
  if (left) return `it leaves out {${left}}`;
  return itemSchema.safeParse({ ...finding, text }).error?.issues[0].message ?? null;
};
