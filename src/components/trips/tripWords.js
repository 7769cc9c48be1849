import { format as datePattern, isThisYear, isToday, isYesterday } from "date-fns";
import { isIncomplete } from "../../services/analysis/standing.js";
import { onPhoneClock } from "../../utils/calendar.js";

/** Shaped like the quantities of `FORMATS`, so that charts treat a score and a consumption alike. */
const SCORE = Object.assign((score) => `Driving Score ${Math.round(score)}`, {
  unit: "Driving Score",
  convert: (score) => score,
  number: (score) => String(Math.round(score)),
});

export const UNFINISHED = {
  recording: {
    icon: "record-circle-outline",
    title: "Still recording",
    message: "The report appears here when the trip ends.",
  },
  processing: {
    icon: "progress-clock",
    title: "Preparing the report",
    message: "It appears here in a moment.",
  },
  failed: {
    icon: "alert-circle-outline",
    tone: "danger",
    title: "The report could not be made",
    message: "Everything that was recorded is safe. Retry to work it out again.",
  },
};

/** "Today", "Tue 5 Jan", by the clock of the place where the trip was driven. */
export const dayInWords = ({ startedAt, utcOffsetMin }, format) => {
  const ms = onPhoneClock(startedAt, utcOffsetMin);
  if (isToday(ms)) return "Today";
  if (isYesterday(ms)) return "Yesterday";
  return isThisYear(ms) ? `${datePattern(ms, "EEE")} ${format.day(ms)}` : format.date(ms);
};

/** "Today, 08:15". */
export const whenOf = (trip, format) =>
  `${dayInWords(trip, format)}, ${format.time(onPhoneClock(trip.startedAt, trip.utcOffsetMin))}`;

export const originOf = ({ demo, imported }) => (demo ? "Demo" : imported ? "Imported" : null);

export const quantityOf = (metric, format) => (metric === "lPer100" ? format.consumption : SCORE);

/**
 * The one figure that stands for a trip: its measured consumption, or else its score. A trip whose report is being
 * made again has no `explanation`, and shows its last known figure.
 */
export const leadFigureOf = (trip, explanation, format) => {
  const isScore = trip.lPer100 === null;
  const isPartial = Boolean(explanation) && isIncomplete(explanation);
  const isEstimate = !isScore && Boolean(explanation?.fuel.isEstimate);
  const quantity = quantityOf(isScore ? "drivingScore" : "lPer100", format);
  const value = isScore ? trip.drivingScore : (explanation?.fuel.lPer100 ?? trip.lPer100);
  const told = isEstimate ? `An estimated ${quantity(value)}` : quantity(value);
  return {
    isScore,
    isPartial,
    isEstimate,
    figure: quantity.number(value),
    unit: isScore ? "score" : quantity.unit,
    spoken: isPartial ? `${told} for part of the way` : told,
  };
};

export const modeLabelOf = ({ mode, mixed }) => {
  if (mode === "phone") return "Phone only";
  return mixed ? "Adapter for part of the way" : "Adapter";
};

/** Standing is called idling only where the engine was read, as in the report's sentences. */
export const idleLabelOf = (knowsEngine) => (knowsEngine ? "Idling" : "Time stopped");
