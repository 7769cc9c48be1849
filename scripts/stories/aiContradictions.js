// Reads an AI Report beside its Trip Report and its payload, and names each place where they disagree.
import { sum } from "d3-array";
import { draftsOf } from "../../server/draftsOf.js";
import { currentReportOf } from "../../src/services/aiReport/currentReport.js";
import { loadPayload } from "../../src/services/aiReport/payload.js";
import { payloadSchema } from "../../src/services/aiReport/payloadSchema.js";
import { mapSections, sectionsSchema } from "../../src/services/aiReport/reply.js";

const MODELS_MARK = "Reworded: ";

/** The trip's payload, and the sections that the server would answer with, as they would be stored. */
export const writeAiReport = async (storage, tripId) => {
  const payload = payloadSchema.parse(await loadPayload(storage, tripId));
  const worded = mapSections(await draftsOf(payload), (item) =>
    item.draft ? { ...item, text: MODELS_MARK + item.text } : item,
  );
  return { payload, sections: sectionsSchema.parse(JSON.parse(JSON.stringify(worded))) };
};

const said = ({ title, text }) => `${title}: ${text.replace(MODELS_MARK, "")}`;
const allSaid = ({ sections }) => Object.values(sections).flat().map(said);
const unless = (agrees, texts) => (agrees ? [] : [texts.join(" ")]);
const same = (ours, theirs) => unless(ours.map(said).join() === theirs.map(said).join(), ours.map(said));
const wasRead = (values) => values.some((value) => value !== null);

export const AI_RULES = {
  "the AI Report has a broken figure": ({ ai }) =>
    allSaid(ai).filter((text) => /NaN|undefined|null|Infinity|–|[{}<>]/.test(text)),

  "the AI Report has another total, or other causes": ({ ai, story }) =>
    same(
      ai.sections.addedFuel.filter(({ title }) => title !== "Recent trips"),
      [...story.total, ...(story.owner.length ? story.cause : story.answer)],
    ),

  "the AI Report ranks or prices the changes otherwise": ({ ai, story }) =>
    story.nextStep.length
      ? same(ai.sections.changes, story.change.length ? story.change : story.nextStep)
      : [],

  "the AI Report shares the blame otherwise": ({ ai: { sections }, story }) =>
    story.owner.length ? same([sections.inControl[0], ...sections.notInControl], story.owner) : [],

  "the AI Report has another score or average": ({ ai, story, stored, format }) => {
    const { metric, average } = story.comparison[0];
    const usual = metric === "lPer100" ? format.consumption(average) : `${Math.round(average)} point`;
    const text = allSaid(ai).join(" ");
    const hasUsual = metric ? text.includes(` is ${usual}`) : !text.includes("Your average");
    return unless(hasUsual && text.includes(`You scored ${stored.trip.drivingScore} point`), [text]);
  },

  "the AI Report's score and its losses do not add up": ({ ai }) => {
    const { text } = ai.sections.inControl[1];
    return unless(sum(text.match(/\d+(?= point)/g)) === 100, [text]);
  },

  "the AI Report claims what no reading showed": ({ ai, stored }) => {
    const { rpm, coolantC } = stored.aiReport.payload.perSecond;
    return allSaid(ai).filter(
      (text) =>
        (!wasRead(coolantC) && /normal|High idle|warm-up:/.test(text)) ||
        (!wasRead(rpm) && /normal idle|High idle/.test(text)) ||
        (stored.trip.mode === "phone" && /engine (on|running)|idling/.test(text)),
    );
  },
};

export const readAiReport = (stored, format) => currentReportOf(stored.aiReport.sections, stored, format);
