import { sum } from "d3-array";
import * as fc from "fast-check";
import { PETROL_CAR, analyse, drive, expectWithin, hop, steady, withEngine } from "../../../test/drives.js";
import { historyOf } from "../../../test/series.js";
import { reportOfLast } from "../../../test/stories.js";
import { FORMATS } from "../../utils/format.js";
import { toColumns, RECORDED_CHANNELS } from "../shapes/channels.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { analyseTrip } from "./analyseTrip.js";
import { storyOf } from "../wording/storyOf.js";
import { measureSeries } from "./measureSeries.js";

const vehicles = fc.record({
  fuelType: fc.constantFrom("petrol", "diesel", "hybrid"),
  massClass: fc.constantFrom("small", "medium", "large"),
  displacementL: fc.constantFrom(null, 0.6, 8),
});
const values = fc.oneof(
  fc.constantFrom(null, 0, -1, 1, 2, 255, 1e6),
  fc.double({ min: -50, max: 250, noNaN: true }),
);
/** Over some seconds, one field is stuck at a value, or whole samples are missing. */
const faults = fc.record({
  field: fc.constantFrom("t", ...RECORDED_CHANNELS),
  from: fc.nat(500),
  seconds: fc.constantFrom(1, 2, 5, 12, 90, 1000),
  value: values,
});
const damagedDrives = fc
  .record({ seed: fc.nat(1000), phone: fc.boolean(), damage: fc.array(faults, { maxLength: 12 }) })
  .map(({ seed, phone, damage }) =>
    damage.reduce(
      (samples, { field, from, seconds, value }) =>
        samples.flatMap((sample) => {
          if (sample.t < from || sample.t >= from + seconds) return sample;
          return field === "t" ? [] : { ...sample, [field]: value };
        }),
      samplesFromDrive(simulateDrive({ seed, durationS: 600 }), { phone }),
    ),
  );
const arbitrarySamples = fc
  .array(
    fc.record({
      stepS: fc.constantFrom(1, 1, 1, 3, 9, 40),
      ...Object.fromEntries(RECORDED_CHANNELS.map((field) => [field, values])),
    }),
    { maxLength: 120, size: "max" },
  )
  .map((rows) => {
    let t = 0;
    return rows.map(({ stepS, ...fields }) => ({ t: (t += stepS), ...fields }));
  });

const unusableValues = (result) => {
  const found = [];
  JSON.stringify(result, (key, value) => {
    if (value === undefined || (typeof value === "number" && !Number.isFinite(value))) found.push(key);
    return value;
  });
  return found;
};

const expectCoherent = ({ fuel, added, usual, changes, stretches }) => {
  expect(unusableValues({ fuel, added, changes, stretches, usual })).toEqual([]);
  if (fuel.rangeL) expectWithin(fuel.totalL, fuel.rangeL[0] - 1e-9, fuel.rangeL[1] + 1e-9);
  if (!added) return expect([usual, ...changes, ...stretches]).toEqual([null]);
  expect(added.steadyL + sum(added.causes, ({ fuelL }) => fuelL) + added.restL).toBeCloseTo(fuel.totalL, 6);
  expect(sum(added.causes, ({ fuelL }) => Math.max(0, fuelL))).toBeLessThanOrEqual(fuel.totalL + 1e-9);
  expect(added.steadyL).toBeGreaterThanOrEqual(-1e-9);
  for (const { kind, fuelL } of added.causes) {
    expect(sum(changes, ({ cause, savedL }) => cause === kind && savedL)).toBeLessThanOrEqual(
      Math.abs(fuelL),
    );
    expect(sum(stretches, (one) => one.kind === kind && one.fuelL)).toBeLessThanOrEqual(
      Math.abs(fuelL) + 1e-9,
    );
  }
  if (usual)
    expect(usual).toMatchObject({
      differenceLPer100: expect.closeTo(0, 6),
      restLPer100: expect.closeTo(0, 6),
    });
};

const expectSound = async (samples, vehicle) => {
  const result = await analyse(samples, vehicle);
  if (!result) return;
  const { figures, phases, report, series } = result;
  expect(unusableValues(result)).toEqual([]);
  for (const values of Object.values(series)) expect(values).toHaveLength(figures.durationS);

  expect(sum(phases, ({ seconds }) => seconds) + figures.gapS).toBe(figures.durationS);
  expect(sum(report.breakdown, ({ seconds }) => seconds)).toBe(figures.durationS);
  expect(sum(phases, ({ fuelL }) => fuelL) + figures.gapFuelL).toBeCloseTo(figures.fuelUsedL ?? 0, 6);
  expect(figures.drivingScore + sum(Object.values(report.deductions))).toBe(100);
  expect(figures.styleCostL).toBeGreaterThanOrEqual(0);
  expect((await measureSeries(series, vehicle)).sums.causes).toEqual(result.sums.causes);
  expectCoherent(historyOf([result, result], { vehicle: { ...vehicle, pricePerL: 2 } }).last);

  for (const format of Object.values(FORMATS)) {
    const story = storyOf(reportOfLast([result], { vehicle }), format);
    const words = Object.values(story).flatMap((findings) =>
      findings.map(({ title, text }) => `${title} ${text}`),
    );
    expect(story.answer).toHaveLength(1);
    expect(words.join(" ")).not.toMatch(/NaN|undefined|null|Infinity|false|– /);
  }
};

test("a drive with any faults gives totals that add up and words that read cleanly", () =>
  fc.assert(fc.asyncProperty(damagedDrives, vehicles, expectSound), { seed: 7, numRuns: 150 }));

test("arbitrary samples never throw or give NaN", () =>
  fc.assert(fc.asyncProperty(arbitrarySamples, vehicles, expectSound), { seed: 7, numRuns: 150 }));

test("a simulated car's fuel and distance come out as they went in", async () => {
  const rows = simulateDrive({ seed: 5 });
  const { figures } = await analyse(samplesFromDrive(rows));
  expect(figures.fuelUsedL / (sum(rows, (row) => row.fuelRateLh) / 3600)).toBeCloseTo(1, 2);
  expect(figures.distanceKm / (sum(rows, (row) => row.gpsSpeedKmh) / 3600)).toBeCloseTo(1, 1);
});

test("a long trip pauses often, and its report and route stay small", async () => {
  const samples = toColumns(samplesFromDrive(simulateDrive({ seed: 2, durationS: 4 * 3600 })));
  const pause = jest.fn();
  const { report, route } = await analyseTrip({ samples, vehicle: PETROL_CAR, faultCodes: [] }, { pause });
  expect(pause.mock.calls.length).toBeGreaterThan(20);
  expect(report.timeline.speedKmh.length).toBeLessThanOrEqual(240);
  expect(route.lat.length).toBeLessThanOrEqual(300);
  expect(JSON.stringify({ report, route }).length).toBeLessThan(16_000);
});

test("stops close together share a pin", async () => {
  const light = steady(0, 20);
  const queue = [...light, 5, 10, 15, 10, 5, ...light];
  const { route, figures } = await analyse(
    drive([...hop(60, 200), ...light, ...hop(60, 200), ...queue, ...hop(60, 200)]),
  );
  expect(figures.stopCount).toBe(3);
  expect(route.pins.map(({ kind, count }) => [kind, count])).toEqual([
    ["stop", 1],
    ["stop", 2],
  ]);
});

test("fault codes and a lasting low voltage are signals, but a dip at a restart is not", async () => {
  const signalsOf = async (voltage, codes) =>
    (
      await analyse(
        drive(
          hop(50, 200),
          withEngine(({ t }) => ({ rpm: 1500, voltageV: t % 20 ? null : voltage(t) })),
        ),
        {},
        codes,
      )
    ).signals;
  const codes = [
    { t: 4, code: "P0420" },
    { t: 9, code: "P0171" },
  ];
  expect(await signalsOf(() => 11.6, codes)).toEqual([
    { kind: "dtc_present", t: 4, value: "P0171, P0420" },
    { kind: "low_voltage", t: 0, value: "11.6" },
  ]);
  expect(await signalsOf((t) => (t === 100 ? 9.5 : 14.1))).toEqual([]);
});
