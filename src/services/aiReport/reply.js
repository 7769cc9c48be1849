import { z } from "zod";
import { amountInWords, capital } from "../wording/amounts.js";

export const SECTION_TITLES = {
  addedFuel: "Added fuel",
  inControl: "In your control",
  notInControl: "Not in your control",
  changes: "Ranked changes",
  health: "Car health hints",
};

/** Applies `change(item, section)` to every item of a report. */
export const mapSections = (sections, change) =>
  Object.fromEntries(
    Object.keys(SECTION_TITLES).map((name) => [name, sections[name].map((item) => change(item, name))]),
  );

/** The kinds of amount that a `format` writes under the same name. */
export const FORMAT_KINDS = [
  ...["fuel", "consumption", "speed", "distance", "height", "temperature"],
  ...["duration", "percent", "rpm", "money", "count"],
];

/** How each kind of metric amount is written in the driver's units. */
const WRITERS = {
  ...Object.fromEntries(
    FORMAT_KINDS.map((kind) => [
      kind,
      ({ value, noun, plural }, format) => format[kind](value, noun, plural),
    ]),
  ),
  amount: ({ value, ...amount }, format) =>
    amountInWords({ fuelL: null, cost: null, ...amount, share: value }, format),
  // Only reports that release 1.0.0 stored have these.
  share: ({ value }, format) => (value > 0 && value < 0.005 ? "under 1%" : format.percent(value)),
  score: ({ value }) => `${Math.round(value)} out of 100`,
  earlierTrips: ({ value }, format) => format.count(value, "earlier trip"),
  stops: ({ value }, format) => format.count(value, "stop"),
  harshEvents: ({ value }, format) => format.count(value, "harsh event"),
};

const PLACEHOLDER = /\{(\w+)\}/g;
const MAX_TEXT_LENGTH = 600;
const MAX_ITEMS = 12;

export const placeholdersIn = (text) => Array.from(text.matchAll(PLACEHOLDER), (match) => match[1]);
export const withoutPlaceholders = (text) => text.replace(PLACEHOLDER, " ");

const sentence = z.string().trim().min(1).max(MAX_TEXT_LENGTH);
const amount = z
  .strictObject({
    kind: z.enum(Object.keys(WRITERS)),
    value: z.number(),
    noun: sentence.optional(),
    plural: sentence.optional(),
    fuelL: z.number().nullish(),
    cost: z.number().nullish(),
    estimated: z.boolean().optional(),
  })
  .refine(({ kind, noun }) => kind !== "count" || noun, "expected what is counted");

export const itemSchema = z
  .strictObject({
    title: sentence,
    text: sentence,
    amounts: z.record(z.string(), amount),
    caveat: sentence.optional(),
    draft: sentence.optional(),
  })
  .refine(
    ({ text, amounts }) =>
      placeholdersIn(text).every((name) => Object.keys(amounts).includes(name)) &&
      !/[{}\d]/.test(withoutPlaceholders(text)),
    "expected figures only as placeholders, each with an amount",
  )
  .refine(
    ({ text, draft }) => !draft || placeholdersIn(text).every((name) => placeholdersIn(draft).includes(name)),
    "expected only the draft's placeholders",
  );

const items = (schema) => z.array(schema).min(1).max(MAX_ITEMS);

export const sectionsSchema = z.strictObject({
  ...Object.fromEntries(Object.keys(SECTION_TITLES).map((section) => [section, items(itemSchema)])),
  health: items(itemSchema.refine(({ caveat }) => caveat, "expected a caveat")),
});

export const replySchema = z.object({ sections: sectionsSchema, model: sentence });

const SENTENCE_END = /(^|[.!?] )$/;

export const fillItem = ({ text, amounts }, format) =>
  text.replace(PLACEHOLDER, (_match, name, at) => {
    const words = WRITERS[amounts[name].kind](amounts[name], format);
    return SENTENCE_END.test(text.slice(0, at)) ? capital(words) : words;
  });
