import { noonOf } from "../../utils/calendar.js";
import { paragraph } from "./amounts.js";

const IMPROVING = "You are improving: your own driving costs less than in the weeks before";
const SLIPPING = "Your own driving costs more than in the weeks before";
const OTHER_ROADS = "The roads ran at another pace, so your own driving is not compared.";

/** By the driver's trend, then the fuel's. */
const COURSES = {
  better: {
    better: (size) => `${IMPROVING}, and fuel use is down ${size}.`,
    same: () => `${IMPROVING}, though other causes kept fuel use level.`,
    worse: (size) => `${IMPROVING}, though other causes put fuel use up ${size}.`,
  },
  same: {
    better: (size) =>
      `Fuel use is down ${size} on the weeks before, while your own driving is much the same.`,
    same: () => "Fuel use and your own driving are much as in the weeks before.",
    worse: (size) => `Fuel use is up ${size} on the weeks before, but your own driving is much the same.`,
  },
  worse: {
    better: (size) => `${SLIPPING}, though other causes brought fuel use down ${size}.`,
    same: () => `${SLIPPING}, though other causes kept fuel use level.`,
    worse: (size) => `${SLIPPING}, and fuel use is up ${size}.`,
  },
  otherRoads: {
    better: (size) => `Fuel use is down ${size} on the weeks before. ${OTHER_ROADS}`,
    same: () => `Fuel use is much as in the weeks before. ${OTHER_ROADS}`,
    worse: (size) => `Fuel use is up ${size} on the weeks before. ${OTHER_ROADS}`,
  },
};

/** The one sentence on how it is going. */
export const courseInWords = (course, format) => {
  if (!course)
    return "Once two weeks each have a few trips that can be compared, this will say how it is going.";
  const share = Math.abs(course.fuelShare);
  return COURSES[course.driver][course.fuel](share > 1 ? "over 100%" : format.percent(share));
};

/** Less than this would be written as nothing. */
const LEAST_L = 0.005;

const hasEstimate = ({ estimatedL }) => estimatedL >= LEAST_L;

/** A period's figures as text. `fuel` and `cost` are null where they may not be shown, or are not known. */
export const figuresOfPeriod = ({ km, measuredL, estimatedL, cost }, showsLitres, format) => ({
  distance: format.distance(km),
  fuel: showsLitres ? format.fuel(measuredL + estimatedL) : null,
  cost: showsLitres && cost !== null ? format.money(cost) : null,
  isEstimate: hasEstimate({ estimatedL }),
});

/** "84.0 km · about 5.90 L · €10.62". */
export const periodInBrief = (period, showsLitres, format) => {
  if (!period.tripCount) return "no trips";
  const { distance, fuel, cost, isEstimate } = figuresOfPeriod(
    period,
    showsLitres && !period.pendingCount,
    format,
  );
  return [distance, fuel && (isEstimate ? `about ${fuel}` : fuel), cost].filter(Boolean).join(" · ");
};

const sourcesInWords = ({ measuredL, estimatedL }, format) => {
  if (!hasEstimate({ estimatedL })) return measuredL > 0 && "All of the fuel was measured.";
  if (!measuredL) return "All of the fuel is estimated.";
  return `${format.fuel(measuredL)} was measured, and ${format.fuel(estimatedL)} is estimated.`;
};

/** What a period's litres rest on. */
export const basisInWords = (period, showsLitres, format) =>
  paragraph(
    showsLitres && sourcesInWords(period, format),
    period.pendingCount > 0 &&
      `The fuel leaves out ${format.count(period.pendingCount, "trip")} whose report is not up to date.`,
  );

const NOT_KNOWN_YET =
  "Fuel and cost appear once the car is known, from two full fill-ups with the trips between them recorded, or from a trip with an adapter.";
const NO_PRICE_YET = "Enter what you paid for a fill-up, or a fuel price on the vehicle, to see the cost.";

/** Why Progress shows no fuel or no cost, and what to do about it. Null when it shows both. */
export const whatIsMissing = ({ showsLitres, week }) => {
  if (!showsLitres) return NOT_KNOWN_YET;
  return week.now.cost === null ? NO_PRICE_YET : null;
};

/** The leading `figure` and its `unit`: the latest consumption, where it may be shown. */
export const latelyInWords = ({ lately, showsLitres }, format) => {
  if (!lately || !showsLitres) return {};
  const { number, unit } = format.consumption;
  const since = `${unit} since ${format.day(noonOf(lately.fromDay))}`;
  const basis = lately.measuredL ? "partly estimated" : "estimated";
  return { figure: number(lately.lPer100), unit: hasEstimate(lately) ? `${since}, ${basis}` : since };
};

export const OWN_PART =
  "Your own part is the fuel added by uneven speed, high speed and long waits with the engine on. Traffic, hills and cold starts are left out.";

export const weekName = ({ fromDay }, format) => `Week of ${format.day(noonOf(fromDay))}`;

/** The latest week with a trip in one line, as long as that is this week or the last. */
export const weekInBrief = ({ week: { now, before }, showsLitres }, format) =>
  now.tripCount || !before.tripCount
    ? `This week: ${periodInBrief(now, showsLitres, format)}`
    : `Last week: ${periodInBrief(before, showsLitres, format)}`;

export const isMostlyEstimated = ({ measuredL, estimatedL }) => estimatedL > measuredL;

/** One week of the chart. `consumption` words a consumption as the chart shows it. */
export const weekInWords = (week, consumption, format) => {
  const name = weekName(week, format);
  if (week.lPer100 === null) return `${name}: too little driving for a figure.`;
  const figure = `${isMostlyEstimated(week) ? "an estimated " : ""}${consumption(week.lPer100)}`;
  return `${name}: ${figure} over ${format.distance(week.km)}. Your own part was about ${format.fuelPer100(week.driverLPer100)}.`;
};
