import { range, sum } from "d3-array";
import { openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { ROADS, addDrive, roadThrough } from "../../../test/diaries.js";
import { expectWithin } from "../../../test/drives.js";
import { forgetJourney } from "../storage/journeys/upkeep.js";
import { reviseTrips } from "../storage/tripRows.js";
import { loadPage, loadReport } from "./loadReport.js";
import { refreshReports } from "./refresh.js";

// prettier-ignore
const OTHER_ROADS = {
  toAunt: roadThrough([[0, 0], [0, -1], [-4, -2, 100], [-5, -2]]),
  acrossTown: roadThrough([[0, 0], [0, 2, 40], [-2, 2, 40], [-2, 4, 40]]),
  toCoast: roadThrough([[0, 0], [1, 0], [15, -9, 100]]),
  toWorkByLanes: roadThrough([[0, 0], [1, 0], [1, -1, 40], [3, -1, 40], [6, -1, 40], [6, 1, 40]]),
  toCorner: roadThrough([[0, 0], [0.8, 0, 40]]),
};

let storage, dispose, vehicle, day;
beforeEach(async () => {
  ({ storage, dispose } = openScratchStorage());
  const car = { name: "Golf", fuelType: "petrol", massClass: "medium", pricePerL: 2 };
  vehicle = await storage.vehicles.add(car);
  day = 0;
});
afterEach(() => dispose());

const drive = (road, options) => addDrive(storage, vehicle, road, { day: day++, ...options });
/** Gives their ids, newest first. */
const driveAll = async (roads, options) => {
  const ids = [];
  for (const road of roads) ids.unshift(await drive(road, options));
  return ids;
};
const times = (count, ...roads) => range(count).flatMap(() => roads);

/** The report's explanation, once the list is seen to agree with it and the parts to add up. */
const explained = async (id) => {
  storage.connection.announce();
  const { explanation } = await loadReport(storage, id);
  const { usual } = explanation;
  const row = (await loadPage(storage, { limit: 100 })).find((trip) => trip.id === id);
  expect({ usual }).toMatchObject({ usual: row.explanation.usual });
  if (usual)
    expect(sum(usual.causes, (c) => c.lPer100) + usual.restLPer100).toBeCloseTo(usual.differenceLPer100);
  return explanation;
};
const usualOf = async (road, options) => (await explained(await drive(road, options))).usual;
const causeOf = ({ causes }, kind) => causes.find((cause) => cause.kind === kind);
const driversShareOf = ({ causes, usualLPer100 }) =>
  sum(causes, ({ owner, lPer100 }) => (owner === "driver" ? Math.abs(lPer100) : 0)) / usualLPer100;

/** With one seed the lights and the driver are the same every day. */
const AS_EVER = { seed: 1 };
const byOtherApp = (rows) =>
  rows.map(({ fuelRateLh, mafGs, mapKpa, ...row }) => ({ ...row, otherAppFuelLh: fuelRateLh }));
const partlyMeasured = (rows) =>
  rows.map(({ fuelRateLh, mafGs, mapKpa, ...row }) => (row.tS < 120 ? { ...row, fuelRateLh, mafGs } : row));

describe("which trips are the usual", () => {
  test("the last five of the journey, however many others lie between", async () => {
    const commutes = await driveAll(times(6, ROADS.toWork), AS_EVER);
    await driveAll([...times(13, ROADS.errand), ROADS.home]);
    const { usual, recent } = await explained(await drive(ROADS.toWork, AS_EVER));
    expect(usual).toMatchObject({ by: "journey", tripIds: commutes.slice(0, 5), trend: "same" });
    expect(usual.differenceL).toBeCloseTo(0, 6);
    expect(recent).toMatchObject({ earlier: { length: 5 }, otherRoadCount: 5 });
  });

  test("one earlier trip of the journey counts for more than any that are only like it", async () => {
    const first = await drive(ROADS.toWork);
    await driveAll(times(3, ROADS.home));
    const usual = await usualOf(ROADS.toWork);
    expect(usual).toMatchObject({ by: "journey", tripIds: [first] });
    expect(usual.scatterLPer100 / usual.usualLPer100).toBeCloseTo(0.075, 6);
  });

  test.each([
    ["had another fuel source", { alter: byOtherApp }],
    ["were partly measured", { alter: partlyMeasured }],
    ["had no adapter", { phone: true }],
  ])("trips like it, if those of its journey %s", async (_, options) => {
    const home = await drive(ROADS.home);
    await driveAll(times(2, ROADS.toWork), options);
    expect(await usualOf(ROADS.toWork)).toMatchObject({ by: "alike", tripIds: [home], way: null });
  });

  test("those of a like pace where there are such, and else those of a like length", async () => {
    const commute = await drive(ROADS.toWork);
    expect((await usualOf(OTHER_ROADS.acrossTown)).tripIds).toEqual([commute]);
    await driveAll(times(12, OTHER_ROADS.acrossTown));
    expect(await usualOf(OTHER_ROADS.toAunt)).toMatchObject({ by: "alike", tripIds: [commute] });
  });

  test("none for a trip that is over twice or under half as long as all before it, or under 1 km", async () => {
    await drive(ROADS.toWork);
    for (const road of [OTHER_ROADS.toCoast, ROADS.errand, ...times(2, OTHER_ROADS.toCorner)])
      expect(await usualOf(road)).toBeNull();
  });

  test("a detour does not flatter the days after it, and a way that has become the habit is the usual", async () => {
    const commutes = await driveAll(times(2, ROADS.toWork), AS_EVER);
    const detour = await drive(ROADS.toWorkByNorth);
    expect(await usualOf(ROADS.toWork, AS_EVER)).toMatchObject({ tripIds: commutes, trend: "same" });
    const detours = await driveAll(times(3, ROADS.toWorkByNorth));
    expect(await usualOf(ROADS.toWorkByNorth)).toMatchObject({
      tripIds: [...detours, detour],
      way: { isOther: false },
    });
  });
});

test.each([3, 5, 8])("of two ways that are driven in turn %i times, the costlier is told", async (count) => {
  const [north, direct] = await driveAll(times(count, ROADS.toWork, ROADS.toWorkByNorth), AS_EVER);
  expect((await explained(north)).usual).toMatchObject({
    trend: "worse",
    way: { isOther: true },
    isWayToAvoid: true,
  });
  expect((await explained(direct)).usual).toMatchObject({ trend: "same", way: { isOther: false } });
});

test.each([
  ["leaner", ROADS.toWorkByNorth, ROADS.toWork, times(5, "better")],
  ["costlier", ROADS.toWork, ROADS.toWorkByNorth, times(6, "worse")],
])("a %s way that is taken for good becomes the usual", async (_, before, after, told) => {
  await driveAll(times(8, before), AS_EVER);
  for (const trend of [...told, "same"]) expect((await usualOf(after, AS_EVER)).trend).toBe(trend);
});

test("where no way was taken twice, the usual is all of them, and none is one to go back to", async () => {
  const ids = await driveAll([ROADS.toWorkByNorth, ROADS.toWork], AS_EVER);
  expect(await usualOf(OTHER_ROADS.toWorkByLanes, AS_EVER)).toMatchObject({
    tripIds: ids,
    isWayToAvoid: false,
  });
});

test("five days of roadworks do not make the old way another one", async () => {
  const commutes = await driveAll(times(5, ROADS.toWork));
  await driveAll(times(5, ROADS.toWorkByNorth));
  expect(await usualOf(ROADS.toWork)).toMatchObject({ tripIds: commutes, way: { isOther: false } });
});

describe.each([false, true])("on a journey (phone alone: %s)", (phone) => {
  const after = async (usualRoad, road, options) => {
    await driveAll(times(5, usualRoad), { phone, ...AS_EVER, ...options, alter: undefined });
    return explained(await drive(road, { phone, ...AS_EVER, ...options }));
  };

  test.each([
    ["a longer way", ROADS.toWork, ROADS.toWorkByNorth, "worse"],
    ["a shorter way", ROADS.toWorkByNorth, ROADS.toWork, "better"],
    ["a way through the lanes", ROADS.toWork, OTHER_ROADS.toWorkByLanes, "worse"],
  ])("%s is the cause, and the driving is as usual", async (_, usualRoad, road, trend) => {
    const { usual } = await after(usualRoad, road);
    expect(usual).toMatchObject({ by: "journey", trend, way: { isOther: true } });
    expect(usual.way.extraKm).toBeCloseTo((road.lengthM - usualRoad.lengthM) / 1000, 0);
    expect(usual.causes[0]).toMatchObject({ kind: "way", owner: "road" });
    expect(driversShareOf(usual)).toBeLessThan(0.02);
  });

  test.each([
    ["more", ROADS.toWorkByNorth],
    ["no", OTHER_ROADS.toWorkByLanes],
  ])("one who always speeds is neither blamed nor praised for a way with %s fast road", async (_, road) => {
    const { usual } = await after(ROADS.toWork, road, { isHurried: true });
    const { lPer100, measure, usualMeasure } = causeOf(usual, "speed");
    expect(Math.abs(measure.seconds - usualMeasure.seconds)).toBeGreaterThan(45);
    expect(lPer100 / usual.usualLPer100).toBeCloseTo(0, 2);
  });

  test.each([
    ["commute", ROADS.toWork, 85],
    ["cold errand", ROADS.errand, 0],
  ])("a recording of the %s that begins 300 m late earns no verdict", async (_, road, startCoolantC) => {
    const alter = (rows) => rows.slice(rows.findIndex(({ lon }) => Math.abs(lon - rows[0].lon) > 0.0043));
    const { usual } = await after(road, road, { alter, startCoolantC });
    expect(usual).toMatchObject({ trend: "same", way: { isOther: false } });
    expectWithin(usual.way.extraKm, -0.35, -0.25);
    expect(usual.differenceLPer100).toBeLessThan(-usual.scatterLPer100);
    expectWithin(causeOf(usual, "way").lPer100 / usual.differenceLPer100, 0.85, 1.2);
  });
});

test("a bad day is not put down to the earlier recordings having been shorter", async () => {
  const road = OTHER_ROADS.toCoast;
  const cutShort = (rows) => rows.filter(({ lon }) => lon > rows[0].lon + 0.0115);
  await driveAll(times(5, road), { ...AS_EVER, alter: cutShort });
  const usual = await usualOf(road, burning(1.05));
  expectWithin(usual.way.extraKm, 0.7, 0.9);
  expect(usual).toMatchObject({ trend: "worse", way: { isOther: false } });
});

test("a journey's difference is in the trips' own litres and stops", async () => {
  const [earlier] = await driveAll(times(2, ROADS.toWork), AS_EVER);
  const { usual, fuel } = await explained(await drive(ROADS.toWorkByNorth, AS_EVER));
  const before = await loadReport(storage, earlier);
  const moreL = fuel.totalL - before.explanation.fuel.totalL;
  expect(usual).toMatchObject({
    usualL: expect.closeTo(before.explanation.fuel.totalL, 3),
    differenceL: expect.closeTo(moreL, 3),
    usualDurationS: before.trip.durationS,
  });
  expect(causeOf(usual, "stops").usualMeasure.count).toBeCloseTo(before.trip.stopCount, 6);
});

test("a car that is known only by its class has no difference in litres", async () => {
  await drive(ROADS.toWork, { phone: true });
  const usual = await usualOf(ROADS.toWorkByNorth, { phone: true });
  expect(usual).toMatchObject({ trend: "worse", usualL: null, differenceL: null });
});

describe("high speed on another way", () => {
  // prettier-ignore
  const byMotorway = (kmh) => roadThrough([[0, 0], [1, 0], [2, 3, kmh], [5, 1, kmh], [6, 1]]);
  const speedShareOf = (usual) => causeOf(usual, "speed").lPer100 / usual.usualLPer100;

  test("is that way's, at a motorway's pace or at the pace of its earlier trips", async () => {
    await driveAll(times(3, ROADS.toWork), AS_EVER);
    for (const kmh of [115, 115]) {
      const usual = await usualOf(byMotorway(kmh), AS_EVER);
      expect(causeOf(usual, "speed").measure.seconds).toBeGreaterThan(100);
      expect(speedShareOf(usual)).toBeCloseTo(0, 2);
    }
  });

  test.each([
    ["beyond a motorway's pace", [], 150],
    ["beyond its earlier trips'", [byMotorway(100)], 118],
  ])("is the driver's %s", async (_, earlier, kmh) => {
    await driveAll([...times(3, ROADS.toWork), ...earlier], AS_EVER);
    expect(speedShareOf(await usualOf(byMotorway(kmh), AS_EVER))).toBeGreaterThan(0.04);
  });
});

const burning = (factor) => ({
  ...AS_EVER,
  alter: (rows) =>
    rows.map((row) => ({ ...row, fuelRateLh: factor * row.fuelRateLh, mafGs: factor * row.mafGs })),
});

test.each([
  [1.08, "steady", [1, 1, 1, 1, 1], "worse"],
  [1.1, "steady but for one bad day", [1, 1, 1.15, 1, 1], "worse"],
  [1.08, "scattered", [0.9, 1.1, 1, 0.9, 1.1], "same"],
  [1.11, "scattered", [0.9, 1.1, 1, 0.9, 1.1], "worse"],
  [1.25, "steady but for a jam", [1, 1, 1.6, 1, 1], "worse"],
])("%p times the fuel after five days that were %s", async (own, _, factors, trend) => {
  for (const factor of factors) await drive(ROADS.toWork, burning(factor));
  expect((await usualOf(ROADS.toWork, burning(own))).trend).toBe(trend);
});

test("a rest that lasts is found in a mixed week, also on a trip that has no usual", async () => {
  const week = [ROADS.toWork, ROADS.home, ROADS.errand];
  const before = await driveAll(times(3, ...week), AS_EVER);
  expect((await explained(before[0])).lastingRest).toBeNull();
  const [last, second] = await driveAll([ROADS.toWork, ROADS.errand, OTHER_ROADS.toCoast], burning(1.12));
  expect((await explained(second)).lastingRest).toBeNull();
  expect(await explained(last)).toMatchObject({
    usual: null,
    lastingRest: { count: 3, share: expect.closeTo(0.12, 1) },
  });
});

test.each([
  ["alone", 1],
  ["with one other trip of its journey", 2],
])("a trip whose report was made again %s gets no arrow before its usual is known", async (_, remade) => {
  const commutes = await driveAll(times(2, ROADS.toWork));
  await driveAll(times(13, ROADS.errand));
  commutes.unshift(await drive(ROADS.toWork));
  const id = await drive(ROADS.toWork, { isHurried: true });
  // As after an upgrade: no trip has a report or a journey.
  await storage.connection.change(async (db) => {
    await reviseTrips(db, { state: "complete" }, "true", []);
    for (const { key } of await db.getAllAsync("SELECT key FROM trips")) await forgetJourney(db, key);
  });
  let steps = 0;
  await refreshReports(storage, { shouldStop: () => steps++ === remade });
  expect((await loadPage(storage))[0]).toMatchObject({ id, sums: expect.anything(), explanation: null });
  expect((await explained(id)).usual).toMatchObject({ by: "journey", tripIds: commutes, trend: "worse" });
});
