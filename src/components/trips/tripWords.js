import { format as datePattern, isThisYear, isToday, isYesterday } from "date-fns";

const DATE_PATTERNS = {
  metric: { day: "EEE d MMM", dayOfYear: "d MMM yyyy", time: "HH:mm" },
  us: { day: "EEE, MMM d", dayOfYear: "MMM d, yyyy", time: "h:mm a" },
};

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

/** "Today, 08:15", "Tue 5 Jan, 08:15". */
export const whenOf = ({ startedAt }, { units }) => {
  const { day, dayOfYear, time } = DATE_PATTERNS[units] ?? DATE_PATTERNS.metric;
  const recent = (isToday(startedAt) && "'Today'") || (isYesterday(startedAt) && "'Yesterday'");
  return datePattern(startedAt, `${recent || (isThisYear(startedAt) ? day : dayOfYear)}, ${time}`);
};

export const quantityOf = (metric, format) => (metric === "lPer100" ? format.consumption : SCORE);

/** The one figure that stands for a trip: its consumption, or else its score. */
export const leadFigureOf = (trip, format) => {
  const isScore = trip.lPer100 === null;
  const metric = isScore ? "drivingScore" : "lPer100";
  const quantity = quantityOf(metric, format);
  return {
    isScore,
    figure: quantity.number(trip[metric]),
    unit: isScore ? "score" : quantity.unit,
    spoken: quantity(trip[metric]),
  };
};

export const modeLabelOf = ({ mode, mixed }) => {
  if (mode === "phone") return "Phone only";
  return mixed ? "Adapter for part of the way" : "Adapter";
};

/** Standing is called idling only where the engine was read, as in the report's sentences. */
export const idleLabelOf = (knowsEngine) => (knowsEngine ? "Idling" : "Time stopped");

export const trendInWords = ({ trend, tripCount }) => {
  const verdict = { better: "Better than", worse: "Worse than", same: "About the same as" }[trend];
  return `${verdict} the previous ${tripCount === 1 ? "trip" : `${tripCount} trips`}`;
};
