import { engineDrive, simulatedVehicle } from "../../../test/engines.js";
import { createLiveFuel } from "./liveFuel.js";

/** What the screen would show in each second. */
const shown = (rows, fuelType) => {
  const live = createLiveFuel();
  return rows.map((row) => {
    live.add(row.t, row, row.gpsSpeedKmh);
    return live.rateLh(row, simulatedVehicle(fuelType));
  });
};
const SETTLED_S = 150;

test.each(["petrol", "diesel", "hybrid"])(
  "a sound %s car shows its own rate from the first second",
  (fuelType) => {
    const rows = engineDrive(undefined, { fuelType });
    expect(shown(rows, fuelType)).toEqual(rows.map(({ trueLh }) => trueLh));
  },
);

test.each([
  ["stuck low", () => 0.2],
  ["stuck at a likely size", () => 4],
  ["ten times too high", (lh) => 10 * lh],
  ["twice the air's", (lh) => 2 * lh],
])("a rate that is %s soon gives way to air flow, for good", (_, wrong) => {
  const rows = engineDrive(({ fuelRateLh }) => ({ fuelRateLh: wrong(fuelRateLh) }));
  const off = shown(rows).filter((lh, t) => t > SETTLED_S && !(Math.abs(lh - rows[t].trueLh) < 0.02));
  expect(off).toEqual([]);
});

test("a dead pressure sensor soon shows nothing", () => {
  const rows = engineDrive(() => ({ fuelRateLh: null, mafGs: null, mapKpa: 100 }));
  expect(new Set(shown(rows).slice(SETTLED_S))).toEqual(new Set([null]));
});

test("a diesel's mis-scaled lambda shows nothing, even in the seconds in which it looks right", () => {
  const fault = ({ t }) => ({ fuelRateLh: null, lambda: t % 5 === 4 ? 1.4 : 0.25 });
  expect(new Set(shown(engineDrive(fault, { fuelType: "diesel" }), "diesel"))).toEqual(new Set([null]));
});

test("the ethanol share sets the blend", () => {
  const [petrol, blend] = [null, 78].map((ethanolPct) =>
    shown(engineDrive(() => ({ fuelRateLh: null, ethanolPct }))),
  );
  expect(blend[0] / petrol[0]).toBeCloseTo(1.371);
});

test("an LPG car whose rate counts petrol shows litres of LPG", () => {
  const rows = engineDrive(() => ({ mafGs: null, mapKpa: null }));
  expect(shown(rows, "lpg")).toEqual(rows.map(({ trueLh }) => expect.closeTo(1.296 * trueLh, 1)));
});
