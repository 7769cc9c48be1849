import { readList } from "../../src/services/driveFiles/fillUpLists/readList.js";
import { LIST_NEEDS } from "../../src/services/driveFiles/readLog.js";
import { previewList, saveList } from "../../src/services/recording/importFillUps.js";
import {
  foundInWords,
  questionInWords,
  readingInWords,
  remarksByReason,
} from "../../src/services/wording/fillUpLists.js";

const guessInWords = (question) => {
  const { text, options } = questionInWords(question);
  const [taken, ...others] = options.map(({ label }) => `"${label}"`);
  return `The app would ask: ${text} Taken as ${taken}, and not ${others.join(" or ")}.`;
};

/** Saves another app's list as the app's import does, with the likeliest answers, and says how it was read. */
export const importList = async (storage, text, { file, vehicle, format }) => {
  const list = readList(text);
  if (!list) throw new Error(`${LIST_NEEDS} Replay's own has an after_drive column in place of dates.`);
  const nowMs = Date.now();
  const previewWith = (answers) => previewList(list, { vehicle, format, nowMs, here: [], answers });
  const preview = previewWith({});
  const [car, next] = preview.questions.find(({ kind }) => kind === "car")?.options ?? [];
  if (next && previewWith({ car: next }).fillUps.length >= preview.fillUps.length)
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
};
