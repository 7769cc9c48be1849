import { PART_LABELS } from "../../src/constants/phases.js";
import { describeTrip } from "../../src/services/analysis/describeTrip.js";
import { describeStanding } from "../../src/services/analysis/steady/describeSteady.js";
import { pick } from "../../src/services/storage/sql.js";
import { TRIP_FIGURES } from "../../src/services/storage/tripRows.js";

const LABEL_WIDTH = 22;
const BAR_WIDTH = 30;

export const steadyBinsOf = (curve) =>
  (curve?.bins ?? []).map((bin) => pick(bin, ["fromKmh", "seconds", "lPer100"]));

/** A stored report, as `--json` prints it. */
export const tripJson = (file, stored, format, carCurve) => {
  const { trip, phases, report } = stored;
  const { headline, sentences } = describeTrip(stored, format, carCurve);
  return {
    file,
    ...pick(trip, ["id", "vehicleId", "title", "state", ...TRIP_FIGURES]),
    startedAt: new Date(trip.startedAt),
    endedAt: new Date(trip.endedAt),
    endedBy: trip.endedBy === "stop" ? "stop" : "parked",
    phases,
    steadyBins: steadyBinsOf(report.steady),
    sentences: [headline, ...sentences],
  };
};

/** As the app shows it: round in the driver's unit, and a range where speeds tie. */
export const bestSpeedText = (curve, format) => describeStanding({ curve }, format);

const row = (label, text) => `  ${label.padEnd(LABEL_WIDTH)}${text}`;
const bullet = (text) => `  - ${text}`;
const section = (title, lines) => (lines.length ? ["", title, ...lines] : []);

const figureRows = ({ trip, report: { steady } }, format) =>
  [
    ["Distance", trip.distanceKm, format.distance],
    ["Duration", trip.durationS, format.duration],
    ["Fuel used", trip.fuelUsedL, format.fuel],
    ["Consumption", trip.lPer100, format.consumption],
    ["Driving Score", trip.drivingScore, (score) => `${score} of 100`],
    ["Style cost", trip.styleCostL, (litres) => `${format.fuel(litres)} (estimate)`],
    ["Stops", trip.stopCount, String],
    [trip.mode === "adapter" ? "Idling" : "Time stopped", trip.idleS, format.duration],
    ["Top speed", trip.maxSpeedKmh, format.speed],
    ["Climb", trip.climbM, format.height],
    ["Best steady speed", trip.bestSteadyKmh, () => bestSpeedText(steady, format)],
  ].flatMap(([label, value, show]) => (value === null ? [] : row(label, show(value))));

const breakdownRows = ({ basis, breakdown }, format) => {
  const amountOf = (part) => (basis === "fuel" ? (part.fuelL ?? 0) : part.seconds);
  const total = breakdown.reduce((sum, part) => sum + amountOf(part), 0);
  return breakdown.map((part) => {
    const share = amountOf(part) / total || 0;
    const amounts = [
      format.percent(share),
      format.duration(part.seconds),
      basis === "fuel" ? format.fuel(part.fuelL) : "",
    ];
    const bar = "█".repeat(Math.round(share * BAR_WIDTH));
    return row(
      PART_LABELS[part.part],
      `${amounts.map((amount) => amount.padEnd(11)).join("")}${bar}`,
    ).trimEnd();
  });
};

export const steadyText = (title, curve, format) =>
  section(
    title,
    steadyBinsOf(curve).map(({ fromKmh, seconds, lPer100 }) =>
      row(
        `From ${format.speed(fromKmh)}`,
        `${format.consumption(lPer100).padEnd(16)}${format.duration(seconds)}`,
      ),
    ),
  );

/** A stored report, for a person to read. */
export const tripText = (file, stored, format, carCurve) => {
  const { trip, report } = stored;
  const { headline, sentences, takeaways, notes, engineNotes } = describeTrip(stored, format, carCurve);
  const mode = trip.mode === "adapter" ? "with an adapter" : "phone only";
  return [
    `${file} (${mode}, ${trip.endedBy === "stop" ? "stopped at the end of the file" : "ended by itself"})`,
    headline,
    "",
    ...figureRows(stored, format),
    ...section("What happened", sentences.map(bullet)),
    ...section(`Where the ${report.basis} went`, breakdownRows(report, format)),
    ...section("The charts", Object.values(takeaways).filter(Boolean).map(bullet)),
    ...steadyText("Steady speeds", report.steady, format),
    ...section(
      "Engine",
      engineNotes.map(({ text, caveat }) => bullet([text, caveat].filter(Boolean).join(" "))),
    ),
    ...section(
      "About these figures",
      notes.map(({ text }) => bullet(text)),
    ),
  ].join("\n");
};
