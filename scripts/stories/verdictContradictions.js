// Where a report's answer disagrees with its chart, its next step or the list.
import { max, sum } from "d3-array";
import { numberIn, rowsOf, said, shown } from "./reading.js";

/** How an answer may speak of each bar. */
const MENTIONS = {
  uneven: /even pace|smoother|Surging|Speeding up only/,
  speed: /high speed|above \d|fast stretches/i,
  waiting: /wait/i,
  stops: /stop-and-go|Slowing/i,
  crawling: /crawl/i,
  hills: /hill|climbed|slopes/i,
  cold: /(cold|warmer) engine|Warming up/i,
  pace: /(faster|slower) roads|road speed/i,
  way: /a way that is|another way/i,
  ends: /recording/,
  rest: /cannot see|than the driving explains/,
};
/** An answer may pass over a chart whose bars are all under this share of the fuel. */
const SMALL_BAR_SHARE = 0.055;
const BLAME =
  /own driving (added (?!next to)|took [^.]* more)|^(Surging and braking|High speed|Long waits) added|from (.* and )?(a less even pace|high speed|long waits)/;
const PRAISE = /own driving (saved|took [^.]* less)|Keep it up/;
/** Below this no road was a fast one. */
const TOWN_TOP_KMH = 80;

const verdictIn = ({ title }) => {
  if (/^About (your usual|as much) fuel|, but (within the normal range|the recording is)/.test(title))
    return "same";
  if (/ more (fuel )?(for the distance )?than|^Several times/.test(title)) return "worse";
  return / less (fuel )?(for the distance )?than/.test(title) ? "better" : null;
};

const listedOf = ({ rows }, tripId) => rows.find(({ id }) => id === tripId).explanation;

export const VERDICT_RULES = {
  "the answer skips its chart's largest bar": ({ story }) => {
    const [[answer], [steps]] = [story.answer, story.steps];
    if (!steps || /^(Only|Fuel was measured for only)/.test(answer.title)) return [];
    if (max(steps.steps, ({ share }) => Math.abs(share)) < SMALL_BAR_SHARE) return [];
    const sizeOf = ({ figure }) => Math.abs(numberIn(figure));
    const largest = rowsOf(story).filter((row, _, all) => sizeOf(row) === max(all, sizeOf));
    return largest.length && !largest.some(({ cause }) => MENTIONS[cause].test(shown(answer)))
      ? [`${largest[0].label} against "${said(answer)}"`]
      : [];
  },

  "a large difference has no figure": ({ story }) =>
    /^About/.test(story.answer[0].title) &&
    Math.abs(sum(rowsOf(story), ({ figure }) => numberIn(figure))) > 100 * SMALL_BAR_SHARE
      ? [story.answer[0].title]
      : [],

  "blame stands above word that all is well": ({ story: { answer, nextStep } }) =>
    BLAME.test(said(answer[0])) && /Nothing to change|Keep it up/.test(nextStep[0]?.title)
      ? [`${said(answer[0])} ${nextStep[0].title}`]
      : [],

  "the next step and the answer disagree about the driver": ({ story }) =>
    /own driving was as usual/.test(story.answer[0].text)
      ? story.nextStep.filter((step) => /than usual/.test(said(step))).map(said)
      : [],

  "the driver is praised for what was never at stake": ({ story, stored: { trip, report } }) => {
    const wasAtStake = {
      uneven: true,
      speed: trip.maxSpeedKmh >= TOWN_TOP_KMH,
      waiting:
        report.breakdown.some(({ part }) => part === "engineOff") ||
        story.cause.some(({ cause }) => cause === "waiting"),
    };
    const own = story.steps[0]?.chart.groups.find(({ owner }) => owner === "driver").rows ?? [];
    const words = [...story.answer, ...story.nextStep].map(said).join(" ");
    return PRAISE.test(words) && own.some(({ cause, size }) => size < 0 && !wasAtStake[cause]) ? [words] : [];
  },

  "praise has no bar of the driver's under it": ({ story }) => {
    const words = [...story.answer, ...story.nextStep].map(said).join(" ");
    const own = story.steps[0]?.chart.groups.find(({ owner }) => owner === "driver").rows ?? [];
    return PRAISE.test(words) && !(sum(own, ({ size }) => size) < 0) ? [words] : [];
  },

  "the next step's link opens another stretch than the first, or than its own": ({ story }) =>
    story.nextStep
      .filter(
        ({ stretch, detail }) =>
          stretch && (stretch.number !== 1 || !detail.endsWith(story.stretch[0]?.text.split(" That")[0])),
      )
      .map(said),

  "the list and the report give different verdicts or figures": ({ story, stored }) => {
    const { usual, fuel } = listedOf(stored, stored.trip.id);
    const [[answer], [{ lPer100 }]] = [story.answer, story.total];
    const isAtOdds =
      verdictIn(answer) !== (usual?.trend ?? null) || (lPer100 ?? fuel.lPer100) !== fuel.lPer100;
    return isAtOdds ? [`${usual?.trend} against "${answer.title}"`] : [];
  },
};
