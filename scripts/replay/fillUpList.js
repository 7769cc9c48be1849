import { greatest } from "d3-array";
import { readList } from "../../src/services/driveFiles/fillUpLists/readList.js";
import { LIST_NEEDS } from "../../src/services/driveFiles/readLog.js";
import { previewList, saveList } from "../../src/services/recording/importFillUps.js";
import {
  foundInWords,
  questionInWords,
  readingInWords,
  remarksByReason,
} from "../../src/services/wording/fillUpLists.js";
import { createFormat } from "../../src/utils/format.js";
import { CURRENCY_CODES } from "../../src/utils/regions.js";

const guessInWords = (question) => {
  const { text, options } = questionInWords(question);
  const [taken, ...others] = options.map(({ label }) => `"${label}"`);
  return `The app would ask: ${text} Taken as ${taken}, and not ${others.join(" or ")}.`;
};

/** Those that a bare sign may mean, and those that the list names by their code. */
const currenciesOf = ({ columns, rows }) => {
  const stated = [...Object.values(columns), ...rows.map((row) => row.stated)];
  const named = new Set(stated.map(({ currency }) => currency?.toUpperCase()));
  return new Set(["EUR", "USD", "GBP", ...CURRENCY_CODES.filter((code) => named.has(code))]);
};

/**
 * Saves another app's list as the app's import does, with the likeliest answers, and says how it was read. Gives the
 * currency that prices most of it, which stands for the one in Settings.
 */
export const importList = async (storage, text, { file, vehicle, units }) => {
  const list = readList(text);
  if (!list) throw new Error(`${LIST_NEEDS} Replay's own has an after_drive column in place of dates.`);
  const nowMs = Date.now();
  const previewWith = (answers, format) => previewList(list, { vehicle, format, nowMs, here: [], answers });
  const format = greatest(
    [...currenciesOf(list)].map((code) => createFormat(units, code)),
    (each) => -previewWith({}, each).unpriced.length,
  );
  const preview = previewWith({}, format);
  const [car, next] = preview.questions.find(({ kind }) => kind === "car")?.options ?? [];
  if (next && previewWith({ car: next }, format).fillUps.length >= preview.fillUps.length)
    throw new Error(
      `Neither of the cars "${car}" and "${next}" is the likelier. Leave only one in the file.`,
    );
  const remarks = Object.entries({
    skipped: preview.skipped,
    "kept without a cost": preview.unpriced,
  }).flatMap(([fate, rows]) =>
    remarksByReason(rows, format).map(({ rows, reason }) => `${rows} ${fate}. ${reason}`),
  );
  if (!preview.fillUps.length) throw new Error([foundInWords(preview, format), ...remarks].join("\n"));
  const found = `${foundInWords(preview, format)} ${readingInWords(preview, format)}`;
  for (const said of [...preview.questions.map(guessInWords), found, ...remarks])
    console.error(`${file}: ${said}`);
  await saveList(storage, vehicle.id, preview.fillUps, nowMs);
  return format.money.currency.code;
};
