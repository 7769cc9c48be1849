import { wordChange, wordLastingRest, wordNextStep, wordNothingToChange, wordStretch } from "./advice.js";
import { AI_REPORT_WORDING } from "./aiReport.js";
import { ANSWERS } from "./answers.js";
import { wordCause, wordOwner } from "./causes.js";
import { wordComparison, wordHills, wordPhases, wordTimeline } from "./charts.js";
import { wordSignal, wordWarmUp } from "./engine.js";
import { wordBattery, wordCeiling, wordFuelTotal, wordScore, wordStyleCost } from "./figures.js";
import { LIMITS } from "./limits.js";
import { wordStepsFromSteady, wordStepsFromUsual } from "./steps.js";

const WORDING = {
  ...ANSWERS,
  stepsFromUsual: wordStepsFromUsual,
  stepsFromSteady: wordStepsFromSteady,
  nextStep: wordNextStep,
  nothingToChange: wordNothingToChange,
  lastingRest: wordLastingRest,
  stretch: wordStretch,
  fuelTotal: wordFuelTotal,
  cause: wordCause,
  owner: wordOwner,
  change: wordChange,
  battery: wordBattery,
  ceiling: wordCeiling,
  score: wordScore,
  styleCost: wordStyleCost,
  signal: wordSignal,
  warmUp: wordWarmUp,
  timeline: wordTimeline,
  phases: wordPhases,
  hills: wordHills,
  comparison: wordComparison,
  ...LIMITS,
  ...AI_REPORT_WORDING,
};

/**
 * A finding in whole sentences. Amounts are written by `format`, which the AI Report's server replaces with one
 * that writes placeholders.
 * @param {import("../shapes/findings.js").Finding} finding
 * @returns {import("../shapes/findings.js").Words}
 */
export const wordFinding = (finding, format) => WORDING[finding.kind](finding, format);
