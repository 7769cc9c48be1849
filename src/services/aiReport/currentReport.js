import { limitFindings } from "../analysis/findings/limitFindings.js";
import { wordFinding } from "../wording/wordFinding.js";
import { draftOf } from "./drafts.js";
import { outlineOf } from "./outline.js";
import { fillItem, mapSections } from "./reply.js";

/**
 * @typedef {object} ShownReport An AI Report as it is read.
 * @property {Object<string, (import("../shapes/findings.js").Words & { isReworded?: boolean })[]>} sections
 * @property {import("../shapes/findings.js").Words[]} limits How far to trust its figures.
 */

/**
 * The model's words stand only for the very sentences that it was given. Any that the app has added after them,
 * such as a cost, follow in the app's own.
 */
const reword = (finding, written, format) => {
  const own = draftOf(finding);
  const fitting = written.find(({ draft }) => draft && own.draft?.startsWith(draft));
  const words = wordFinding(finding, format);
  if (!fitting) return words;
  const text = fitting.text + own.draft.slice(fitting.draft.length);
  return { ...words, text: fillItem({ text, amounts: own.amounts }, format), isReworded: true };
};

/**
 * A stored AI Report brought up to date with its trip's loaded report. The server knew nothing of the car's history,
 * the pump or any later correction, so every item, amount and rank comes from the Trip Report, and only words from it.
 * @returns {ShownReport}
 */
export const currentReportOf = (sections, stored, format) => {
  const { recent } = stored.explanation;
  const outline = outlineOf(stored, recent && { ...recent, tripCount: recent.earlier.length });
  return {
    sections: mapSections(outline, (finding, section) => reword(finding, sections[section], format)),
    limits: limitFindings(stored).map((limit) => wordFinding(limit, format)),
  };
};

/**
 * A stored AI Report with the server's own amounts and order, which may no longer be the Trip Report's.
 * @returns {ShownReport}
 */
export const writtenReportOf = (sections, format) => ({
  sections: mapSections(sections, (item) => ({ ...item, text: fillItem(item, format) })),
  limits: [],
});
