import { paragraph } from "./amounts.js";
import { wordScore } from "./figures.js";

/** A check that found something has its own hint, and so no sentence here. */
const CHECKED = {
  warmUp: {
    fine: "The engine warmed up in a normal amount of driving.",
    unknown:
      "The warm-up was not judged, since that takes coolant readings from a cold start until it is warm.",
  },
  idle: {
    fine: "The warm engine settled at a normal idle.",
    unknown:
      "The idle was not judged, since that takes a warm engine standing for a while, with its speed and coolant both read.",
  },
};

const NOT_CHECKED = {
  unread: "This trip has no readings of engine speed or coolant, so nothing about the car was checked.",
  hybrid: "A hybrid runs its engine to its own plan, so its idle and warm-up are not judged.",
};

const checksInWords = ({ skipped, warmUp, idle }) =>
  NOT_CHECKED[skipped] ??
  (paragraph(CHECKED.warmUp[warmUp], CHECKED.idle[idle]) || "Only the warm-up and the idle were judged.");

/** What only the AI Report says in words, since the Trip Report has a chart or a ring for it. */
export const AI_REPORT_WORDING = {
  scored: (finding, format) => {
    const { title, text } = wordScore(finding, format);
    return { title, text: paragraph(`You scored ${format.count(finding.score, "point")}.`, text) };
  },
  recentAverage: ({ metric, average, tripCount }, { consumption, count }) => ({
    title: "Recent trips",
    text: `Your average over ${count(tripCount, "earlier trip")} is ${
      metric === "lPer100" ? consumption(average) : count(Math.round(average), "point")
    }.`,
  }),
  causesUnknown: () => ({ title: "Not known", text: "This trip's fuel cannot be split into causes." }),
  engineChecks: (checks) => ({
    title: "What was checked",
    text: checksInWords(checks),
    caveat:
      "A trip's engine speed and coolant say little about a car's condition. Any fault codes and low voltage are in the Trip Report.",
  }),
};
