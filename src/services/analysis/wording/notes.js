/** Shorter gaps and smaller shortfalls do not change how the figures should be read. */
const NOTABLE_GAP_S = 30;
export const WHOLE_FUEL_SHARE = 0.95;

const WHY_NO_FUEL = {
  phone:
    "The phone cannot measure fuel, so amounts are estimates for a typical car of this size. A Bluetooth LE adapter measures your own.",
  noSource:
    "This car gave the adapter no fuel data, so amounts are estimates for a typical car of this size.",
  needsLambda:
    "This diesel reports the air that it takes in but not how much of it is burnt, so its fuel cannot be measured. Amounts are estimates for a typical car of this size.",
  needsDisplacement:
    "This car's fuel can be worked out only from its engine size. Add that under Vehicles and later trips will show it; until then, amounts are estimates.",
};

const gaps = ({ trip, format }) =>
  trip.gapS >= NOTABLE_GAP_S && {
    kind: "gaps",
    text: `${format.duration(trip.gapS)} of this trip had no signal, so ${Math.floor((1 - trip.gapS / trip.durationS) * 100)}% was recorded. The rest is left out of the phases and the score. If it was not a tunnel, the phone's battery saving may have paused recording: let this app run unrestricted.`,
  };

const coverage = ({ trip, report, format }) => {
  if (trip.fuelUsedL === null)
    return (
      trip.mixed && {
        kind: "mixed",
        text: "The adapter was lost on the way, and the phone recorded the rest.",
      }
    );
  if (!trip.mixed && trip.fuelShare >= WHOLE_FUEL_SHARE) return null;
  if (format.percent(trip.fuelShare) === format.percent(1))
    return {
      kind: "mixed",
      text: "The adapter was lost for part of the way, and that part's fuel is not counted.",
    };
  const cause = trip.mixed
    ? "The adapter was lost on the way"
    : "The car gave no fuel data for part of the way";
  const rest = report.added.modelled ? " What each cause cost is estimated for the whole trip." : "";
  return {
    kind: trip.mixed ? "mixed" : "partialFuel",
    text: `${cause}, so fuel used and consumption cover ${format.percent(trip.fuelShare)} of the distance.${rest}`,
  };
};

const source = ({ report: { fuel } }) => {
  if (fuel.missing)
    return { kind: fuel.missing === "phone" ? "estimate" : "noFuel", text: WHY_NO_FUEL[fuel.missing] };
  return (
    fuel.source === "pressure" && {
      kind: "estimate",
      text: "This car does not report its fuel, so it is estimated from the engine's size, speed and air pressure. It is good for comparing trips, but may differ from the pump.",
    }
  );
};

/** How far to trust the figures. */
export const describeLimits = (context) =>
  [gaps(context), coverage(context), source(context)].filter(Boolean);
