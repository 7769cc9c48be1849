import { sum } from "d3-array";
import { describeBestChange } from "./wording/advice.js";
import { describeCause, describeLeadingCause } from "./wording/causes.js";
import { describeEngine } from "./wording/engineNotes.js";
import { WHOLE_FUEL_SHARE, describeLimits } from "./wording/notes.js";
import { describeCharts } from "./wording/takeaways.js";

/** A cause gets a sentence from this share of the fuel and this amount, and only the largest few do. */
const NOTABLE = { share: 0.04, fuelL: 0.005, count: 3 };
/** With no cause this large, the news is that the trip was steady. */
const LEADING_SHARE = 0.07;
const NOTABLE_ELECTRIC_SHARE = 0.05;

const createContext = ({ trip, report, signals }, format) => {
  const seconds = (...parts) =>
    sum(report.breakdown, (total) => (parts.includes(total.part) ? total.seconds : 0));
  const isEstimate = report.added.modelled || report.fuel.source === "pressure";
  const theMeasuredFuel = trip.fuelShare < WHOLE_FUEL_SHARE ? "the measured fuel" : "the fuel";
  return {
    trip,
    report,
    signals,
    format,
    standingS: seconds("idle", "stopped", "engineOff"),
    knowsEngine: seconds("idle", "engineOff") > seconds("stopped"),
    isEstimate,
    mostlyMissing: trip.gapS > trip.durationS / 2,
    litres: (fuelL) => `${isEstimate ? "an estimated" : "about"} ${format.fuel(fuelL)}`,
    theMeasuredFuel,
    theFuel: report.added.modelled ? "the fuel" : theMeasuredFuel,
  };
};

const baseShare = ({ causes, totalL }) => Math.max(0, 1 - sum(causes, ({ fuelL }) => fuelL) / totalL);

const steadyOpening = ({ trip, report: { added }, mostlyMissing, theFuel, format }, notable) => {
  if (trip.fuelUsedL === 0)
    return { headline: "No fuel was burnt on this trip.", sentence: "The engine stayed off all the way." };
  if (mostlyMissing)
    return {
      headline: `Only ${format.duration(trip.durationS - trip.gapS)} of this ${format.duration(trip.durationS)} trip was recorded.`,
      sentence: "That is too little to say where the fuel went.",
    };
  const share = added.totalL ? format.percent(baseShare(added)) : "all";
  return {
    headline: `A steady trip: ${added.modelled ? "an estimated" : "about"} ${share} of ${theFuel} went on simply covering the ${format.distance(trip.distanceKm)}.`,
    sentence:
      !notable.length &&
      "Braking, waiting and high speed are what usually add to that, and there was little of any.",
  };
};

const battery = ({ report: { electricShare }, format }) =>
  electricShare >= NOTABLE_ELECTRIC_SHARE &&
  `The car covered ${format.percent(electricShare)} of the distance with its engine off, on the battery or rolling.`;

const ceiling = ({ report: { fuel }, format }) =>
  fuel.ceilingL !== null &&
  `The air that the engine took in could have burnt ${format.fuel(fuel.ceilingL)} at most. A diesel always has air to spare, so the real amount was well below that.`;

/**
 * A stored report in plain words. The headline names what mattered most; the sentences explain it,
 * go on to the lesser causes, and end with the one change that would save most. With the vehicle's
 * `carCurve`, easing off is priced as the steady-speed card prices it.
 */
export const describeTrip = (stored, format, carCurve) => {
  const context = createContext(stored, format);
  const { causes, totalL } = stored.report.added;
  const notable = causes
    .filter(({ fuelL }) => fuelL >= Math.max(NOTABLE.fuelL, NOTABLE.share * totalL))
    .slice(0, NOTABLE.count);
  const leading = notable[0]?.fuelL >= LEADING_SHARE * totalL ? notable.shift() : null;
  const { headline, sentence } = leading
    ? describeLeadingCause(leading, context)
    : steadyOpening(context, notable);

  return {
    headline,
    sentences: [
      sentence,
      ...notable.map((cause) => describeCause(cause, context)),
      battery(context),
      ceiling(context),
      describeBestChange({ ...context, carCurve }),
    ].filter(Boolean),
    takeaways: describeCharts(context),
    notes: describeLimits(context),
    engineNotes: describeEngine(context),
    knowsEngine: context.knowsEngine,
  };
};
