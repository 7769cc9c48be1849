// Rewrites driveFiles/monthNames.js from Unicode's CLDR, which Node carries and from which Android takes its months.
import fs from "node:fs";
import * as locales from "date-fns/locale";
import { plainWord } from "../src/services/driveFiles/months.js";

const FILE = new URL("../src/services/driveFiles/monthNames.js", import.meta.url);
const MORE_LANGUAGES = ["ar-MA", "ar-SY", "fil", "mr", "sw", "ur"];
/** Alone and in a date, where many languages bend the word. */
const USES = [{}, { day: "numeric", year: "numeric" }];
/** What older phones write. */
const OLDER = { 2: ["mrz"] };

const languages = Intl.DateTimeFormat.supportedLocalesOf([
  ...Object.values(locales).map(({ code }) => code),
  ...MORE_LANGUAGES,
]);
const formats = languages.flatMap((language) =>
  USES.map((use) => new Intl.DateTimeFormat(language, { month: "short", calendar: "gregory", ...use })),
);

const lines = Array.from({ length: 12 }, (_, month) => {
  const words = formats
    .map((format) => format.formatToParts(new Date(2021, month, 15)).find(({ type }) => type === "month"))
    .map(({ value }) => plainWord(value))
    .filter((word) => !/\p{Nd}/u.test(word));
  return `  "${[...new Set([...words, ...(OLDER[month] ?? [])])].sort().join(" ")}",\n`;
});

const top = "// Written by scripts/writeMonthNames.js from Unicode's CLDR: how phones shorten each month.";
fs.writeFileSync(FILE, `${top}\nexport const MONTH_NAMES = [\n${lines.join("")}];\n`);
