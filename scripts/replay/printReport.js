import { PART_LABELS } from "../../src/constants/phases.js";
import { pick } from "../../src/services/storage/sql.js";
import { TRIP_FIGURES } from "../../src/services/storage/tripRows.js";
import { paragraph } from "../../src/services/wording/amounts.js";
import { CAUSE_LABELS } from "../../src/services/wording/causes.js";
import { fuelInBrief } from "../../src/services/wording/figures.js";
import { describeGear, bestSpeedInBrief } from "../../src/services/wording/steady.js";
import { storyOf } from "../../src/services/wording/storyOf.js";

const LABEL_WIDTH = 27;
const BAR_WIDTH = 30;
const ENDINGS = { stop: "stopped", parked: "ended by itself", interrupted: "cut short" };

export const steadyBinsOf = (curve) =>
  (curve?.bins ?? []).map((bin) => pick(bin, ["fromKmh", "seconds", "lPer100"]));

const textsOf = (findings) => findings.map(({ text, detail }) => paragraph(text, detail));

const usualJson = (usual) =>
  usual && {
    ...pick(usual, ["by", "tripIds", "differenceLPer100", "restLPer100"]),
    causes: usual.causes.map((cause) => pick(cause, ["kind", "lPer100"])),
  };

/** A loaded report, as `--json` prints it. Its litres are true to the pump. */
export const tripJson = (file, stored, format) => {
  const { trip, route, explanation } = stored;
  const { fuel, charts } = explanation;
  const story = storyOf(stored, format);
  const isEstimated = fuel.source === null;
  return {
    file,
    ...pick(trip, ["id", "vehicleId", "title", "state", ...TRIP_FIGURES]),
    startedAt: new Date(trip.startedAt),
    endedAt: new Date(trip.endedAt),
    endedBy: trip.endedBy === "stop" ? "stop" : "parked",
    standing: explanation.standing,
    fuelUsedL: fuel.measuredL,
    lPer100: isEstimated ? null : fuel.lPer100,
    gapFuelL: charts.gapFuelL,
    styleCostL: explanation.styleCostL,
    estimatedFuelL: isEstimated ? fuel.totalL : null,
    estimateRangeL: isEstimated ? fuel.rangeL : null,
    wholeFuelL: fuel.totalL,
    cost: fuel.cost,
    phases: charts.phases,
    steadyBins: steadyBinsOf(charts.steady),
    journey: trip.journeyId,
    way: trip.wayId,
    usual: usualJson(explanation.usual),
    stretches: explanation.stretches.map((stretch) => pick(stretch, ["fromS", "toS", "kind", "fuelL"])),
    hasRoute: Boolean(route),
    sentences: [
      story.answer[0].title,
      ...textsOf([...story.answer, ...story.cause, ...story.aside, ...story.nextStep, ...story.hint]),
    ],
  };
};

/** As the app shows it: a range where speeds tie. */
export const bestSpeedText = (curve, format) => bestSpeedInBrief({ curve }, format);

const row = (label, text) => `  ${label.padEnd(LABEL_WIDTH - 1)} ${text}`;
const bullet = (text) => `  - ${text}`;
const section = (title, lines) => (lines.length ? ["", title, ...lines] : []);

const figureRows = ({ trip, explanation }, { total: [total], score: [score] }, format) => {
  const fuel = fuelInBrief(total, format);
  const about = (write) => (value) => (total.estimated ? `about ${write(value)}` : write(value));
  return [
    ["Distance", trip.distanceKm, format.distance],
    ["Duration", trip.durationS, format.duration],
    [fuel?.label, fuel, () => fuel.figure],
    ["Consumption", total.lPer100, about(format.consumption)],
    ["Cost", total.cost, format.money],
    ["Driving Score", score.score, (points) => `${points} of 100`],
    [CAUSE_LABELS.uneven, score.styleCostL, (litres) => `${format.fuel(litres)} (estimate)`],
    ["Stops", trip.stopCount, String],
    [score.knowsEngine ? "Idling" : "Time stopped", trip.idleS, format.duration],
    ["Top speed", trip.maxSpeedKmh, format.speed],
    ["Climb", trip.climbM, format.height],
    ["Best steady speed", trip.bestSteadyKmh, () => bestSpeedText(explanation.charts.steady, format)],
  ].flatMap(([label, value, show]) => (value === null ? [] : row(label, show(value))));
};

const stepRows = ({ from, to, groups }) =>
  [
    from,
    ...groups.flatMap((group) =>
      group.label
        ? [group, ...group.rows.map((step) => ({ ...step, label: `  ${step.label}` }))]
        : group.rows,
    ),
    to,
  ].map(({ label, figure }) => row(label, figure).trimEnd());

const sliceRows = ({ basis, slices }, format) =>
  slices.map(({ part, size, share }) => {
    const amounts = [format.percent(share), basis === "fuel" ? format.fuel(size) : format.duration(size)];
    const bar = "█".repeat(Math.round(share * BAR_WIDTH));
    return row(PART_LABELS[part], `${amounts.map((amount) => amount.padEnd(11)).join("")}${bar}`).trimEnd();
  });

const bullets = (...findings) =>
  findings.map(({ text, detail, caveat }) => bullet(paragraph(text, detail, caveat)));
const ownSections = (findings) => findings.flatMap((finding) => section(finding.title, bullets(finding)));

const gearLines = ({ gear }, format) => {
  if (!gear) return [];
  const { title, text } = describeGear(gear, format);
  return [bullet(`${title}. ${text}`)];
};

export const steadyText = (title, curve, format) =>
  section(title, [
    ...curve.bins.map(({ kmh, seconds, lPer100, electric }) =>
      row(
        `At ${format.speed(kmh)}`,
        `${format.consumption(lPer100).padEnd(16)}${format.duration(seconds)}${electric ? ", mostly electric" : ""}`,
      ),
    ),
    ...gearLines(curve, format),
  ]);

/** A loaded report, for a person to read. It tells the screen's story in the screen's order. */
export const tripText = (file, stored, format) => {
  const { trip, explanation } = stored;
  const story = storyOf(stored, format);
  const [[answer], [phases]] = [story.answer, story.phases];
  const mode = trip.mode === "adapter" ? "with an adapter" : "phone only";
  return [
    `${file} (${mode}, ${ENDINGS[trip.endedBy] ?? ENDINGS.stop})`,
    answer.title,
    paragraph(answer.text, answer.detail),
    "",
    ...figureRows(stored, story, format),
    ...story.steps.flatMap(({ title, chart }) => section(title, stepRows(chart))),
    ...ownSections([...story.nextStep, ...story.hint]),
    ...section("Where your driving cost most", bullets(...story.stretch)),
    ...section(phases.title, sliceRows(phases, format)),
    ...section("The charts", bullets(...story.timeline, phases, ...story.hills, ...story.comparison)),
    ...section("In plain words", bullets(...story.cause, ...story.aside, ...story.score)),
    ...steadyText("Steady speeds", explanation.charts.steady, format),
    ...section("Engine", bullets(...story.engine)),
    ...section(
      "About these figures",
      story.limit.map(({ title, text }) => bullet(`${title}. ${text}`)),
    ),
  ].join("\n");
};
