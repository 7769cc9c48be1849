import { z } from "zod";
import { countOf } from "../../utils/format.js";

export const SECTION_TITLES = {
  addedFuel: "Added fuel",
  inControl: "In your control",
  notInControl: "Not in your control",
  changes: "Ranked changes",
  health: "Car health hints",
};

/** How each kind of metric amount is written in the driver's units. */
const WRITERS = {
  fuel: (value, format) => format.fuel(value),
  consumption: (value, format) => format.consumption(value),
  speed: (value, format) => format.speed(value),
  temperature: (value, format) => format.temperature(value),
  duration: (value, format) => format.duration(value),
  share: (value, format) => (value > 0 && value < 0.005 ? "under 1%" : format.percent(value)),
  rpm: (value) => `${Math.round(value)} rpm`,
  score: (value) => `${Math.round(value)} out of 100`,
  earlierTrips: (value) => countOf(value, "earlier trip"),
  stops: (value) => countOf(value, "stop"),
  harshEvents: (value) => countOf(value, "harsh event"),
};

const PLACEHOLDER = /\{(\w+)\}/g;
const MAX_TEXT_LENGTH = 600;
const MAX_ITEMS = 12;

export const placeholdersIn = (text) => Array.from(text.matchAll(PLACEHOLDER), (match) => match[1]);
export const withoutPlaceholders = (text) => text.replace(PLACEHOLDER, " ");

const sentence = z.string().trim().min(1).max(MAX_TEXT_LENGTH);
const amount = z.strictObject({ kind: z.enum(Object.keys(WRITERS)), value: z.number() });

export const itemSchema = z
  .strictObject({
    title: sentence,
    text: sentence,
    amounts: z.record(z.string(), amount),
    caveat: sentence.optional(),
  })
  .refine(
    ({ text, amounts }) =>
      placeholdersIn(text).every((name) => Object.keys(amounts).includes(name)) &&
      !/[{}\d]/.test(withoutPlaceholders(text)),
    "expected figures only as placeholders, each with an amount",
  );

const items = (schema) => z.array(schema).min(1).max(MAX_ITEMS);

export const sectionsSchema = z.strictObject({
  ...Object.fromEntries(Object.keys(SECTION_TITLES).map((section) => [section, items(itemSchema)])),
  health: items(itemSchema.refine(({ caveat }) => caveat, "expected a caveat")),
});

export const replySchema = z.object({ sections: sectionsSchema, model: sentence });

export const fillItem = ({ text, amounts }, format) =>
  text.replace(PLACEHOLDER, (_match, name) => WRITERS[amounts[name].kind](amounts[name].value, format));
