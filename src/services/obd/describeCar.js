import { COOLANT_PIDS, SOURCE_PIDS, fuelSourcesOf, lambdaPids } from "./wantedValues.js";

const STILL_GET = "Trips still get a Driving Score and engine notes.";

/** `quality` is "measured", "estimated" or "none". */
const OUTLOOKS = {
  engine: {
    quality: "measured",
    title: "Fuel from the engine's own figure",
    message: "This car says how much fuel it is using, which is the best source there is.",
  },
  airflow: {
    quality: "measured",
    title: "Fuel worked out from air flow",
    message: "This car measures the air that its engine takes in, and fuel follows from that.",
  },
  dieselAir: {
    quality: "estimated",
    title: "Fuel worked out from air and mixture",
    message:
      "A diesel takes in more air than it burns, so this relies on the car's mixture sensor. A trip on which that reads implausibly shows no fuel.",
  },
  pressure: {
    quality: "estimated",
    title: "Fuel as an estimate",
    message:
      "This car has no air-flow sensor, so fuel is estimated from air pressure, engine speed and engine size.",
  },
  needsDisplacement: {
    quality: "estimated",
    title: "Fuel needs the engine size",
    message:
      "This car has no air-flow sensor. With its engine size, fuel can be estimated from air pressure.",
  },
  needsLambda: {
    quality: "none",
    title: "No fuel figure for this car",
    message: `A diesel's air flow overstates its fuel, and this one reports neither fuel nor mixture. ${STILL_GET}`,
  },
  noSource: {
    quality: "none",
    title: "No fuel figure for this car",
    message: `This car reports nothing from which fuel can be worked out. ${STILL_GET}`,
  },
};

const hasAny = (supportedPids, pids) => pids.some((pid) => supportedPids.includes(pid));

const outlookKind = ({ supportedPids, fuelType, displacementL }) => {
  const [source] = fuelSourcesOf(supportedPids);
  if (source === "engine") return source;
  if (!source || (source === "pressure" && !supportedPids.includes("0C"))) return "noSource";
  const isDiesel = fuelType === "diesel";
  if (isDiesel && !hasAny(supportedPids, lambdaPids(fuelType))) return "needsLambda";
  if (source === "pressure") return displacementL ? source : "needsDisplacement";
  return isDiesel ? "dieselAir" : source;
};

/** What kind of fuel figure a paired vehicle's trips will get. */
export const fuelOutlook = (vehicle) => {
  const kind = outlookKind(vehicle);
  return { kind, ...OUTLOOKS[kind] };
};

/** The values that the app can use, in a driver's words, with those that this car reports first. */
export const listReadings = ({ supportedPids, fuelType }) =>
  [
    ["Fuel use", SOURCE_PIDS.engine],
    ["Air flow", SOURCE_PIDS.airflow],
    ["Air pressure", SOURCE_PIDS.pressure],
    ["Air and fuel mixture", lambdaPids(fuelType)],
    ["Road speed", ["0D"]],
    ["Engine speed", ["0C"]],
    ["Engine load", ["04"]],
    ["Engine temperature", COOLANT_PIDS],
    ["Battery voltage", ["42"]],
  ]
    .map(([label, pids]) => ({ label, isReported: hasAny(supportedPids, pids) }))
    .sort((a, b) => b.isReported - a.isReported);
