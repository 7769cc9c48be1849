import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";

const { open, begin } = roadsForTests(afterEach);

const killedAfter = async (drive, minutes, kmh, options) => {
  const road = await begin(options);
  await drive(road);
  await road.kill();
  await road.silence(minutes * 60, kmh);
  return road;
};
const twoMinutes = (road) => road.keep(50, 120);

describe("a killed app", () => {
  test("resumes the same trip after nine minutes, with its adapter", async () => {
    const road = await killedAfter(twoMinutes, 9, 50, { adapter: true });
    await road.call("wake");
    expect(road.status()).toMatchObject({ state: "recording", tripId: road.tripId, elapsedS: 660 });
    await road.keep(50, 120);
    expect((await road.samples()).rpm).toEqual(Array(240).fill(1500));
  });

  test("resumes a trip with a simulated adapter too, which the tidying of demos leaves alone", async () => {
    const road = await open({ vehicle: { demo: true } });
    const { tripId } = await road.start({ vehicle: { ...road.vehicle, adapterId: "simulated" } });
    await twoMinutes(road);
    await road.kill();
    await road.storage.demo.tidy();
    await road.call("wake");
    await twoMinutes(road);
    await road.call("stop");
    expect(await road.trips()).toMatchObject([{ id: tripId, demo: true, durationS: 240, mixed: false }]);
  });

  test("resumes it also when it died at a red light, and the car has driven on", async () => {
    const road = await killedAfter((own) => own.leg(), 9, 50, { adapter: true });
    await road.call("wake");
    await road.keep(50, 30);
    expect([road.state(), await road.notices()]).toEqual(["recording", []]);
  });

  test("resumes it also when it comes back inside a tunnel", async () => {
    const road = await killedAfter(twoMinutes, 9, 50);
    await road.call("wake");
    await road.silence(300, 50);
    await road.keep(50, 5);
    expect([road.state(), await road.notices()]).toEqual(["recording", []]);
  });

  test.each([
    ["opened", (road) => road.call("wake")],
    ["launched for a fix", (road) => road.keep(50, 1)],
  ])("saves it up to the last sample when %s after eleven", async (_, relaunch) => {
    const road = await killedAfter(twoMinutes, 11, 50);
    await relaunch(road);
    expect(await road.trip()).toMatchObject({ state: "complete", endedBy: "interrupted", durationS: 120 });
    await road.keep(50, 15);
    expect([(await road.samples()).t.length, await road.notices(), road.isLocationOn]).toEqual([
      120,
      ["interrupted"],
      false,
    ]);
  });

  test("takes the fixes that the system kept for it, and then there was no gap", async () => {
    const road = await killedAfter(twoMinutes, 0, 50);
    await road.keep(50, 700, { hold: true });
    await road.call("wake");
    await road.deliver();
    expect([road.state(), (await road.samples()).t.length, await road.notices()]).toEqual([
      "recording",
      820,
      [],
    ]);
  });

  test("saves it up to the last sample when its session is damaged", async () => {
    const road = await killedAfter(twoMinutes, 1, 50);
    await road.storage.connection.run((db) =>
      db.execAsync("UPDATE recording SET json = json_remove(json, '$.gps')"),
    );
    await road.call("wake");
    expect(await road.trip()).toMatchObject({ state: "complete", endedBy: "interrupted", durationS: 120 });
  });

  test("needs as many statements to restore an hour as a minute, and reads no sample", async () => {
    const restoreAfter = async (seconds) => {
      const road = await begin({ frozen: true });
      await road.keep(50, seconds, { hold: true });
      await road.deliver();
      await road.kill();
      const read = jest.spyOn(road.runtime().storage.samples, "read");
      await road.keep(50, 1);
      expect(read).not.toHaveBeenCalled();
      return road.runtime().statements;
    };
    expect(await restoreAfter(3600)).toBe(await restoreAfter(60));
  });

  test("finishes the trip, at whichever statement of Stop and processing it died", async () => {
    for (let statement = 1, died = true; died; statement++) {
      const road = await begin();
      await road.keep(50, 70, { hold: true });
      await road.deliver();
      await road.kill(statement);
      await road.call("stop");
      died = road.runtime().statements === 0;
      await road.kill();
      await road.call("stop");
      expect([(await road.trip()).durationS, await road.notices()]).toEqual([70, ["complete"]]);
    }
  });

  test("leaves nothing stuck, at whichever statement of Start it died", async () => {
    for (let statement = 1, died = true; died; statement++) {
      const road = await open();
      await road.kill(statement);
      died = !(await road.start());
      await road.kill();
      await road.call("stop");
      expect([await road.storage.trips.unfinished(), road.isLocationOn]).toEqual([[], false]);
    }
  });
});

test("a failed analysis keeps the samples, and Retry completes the trip", async () => {
  const road = await begin();
  await road.leg();
  jest
    .spyOn(road.runtime().storage.samples, "readFaultCodes")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await road.call("stop");
  expect([(await road.trip()).state, (await road.samples()).t.length, await road.notices()]).toEqual([
    "failed",
    174,
    ["failed"],
  ]);
  expect(road.errors).toEqual(["Analysis failed"]);
  await road.kill();
  await road.call("retry", road.tripId);
  expect(await road.trip()).toMatchObject({ state: "complete", endedBy: "stop" });
});

describe("a full disk", () => {
  /** SQLite's own limit on the file's size gives the real error. */
  const limitPages = (road, pages) =>
    road.runtime().storage.connection.run((db) => db.execAsync(`PRAGMA max_page_count = ${pages}`));
  const [FULL, FREE] = [1, 1e6];

  test("is shown, loses nothing, and is caught up with when space returns", async () => {
    const road = await begin();
    await road.keep(50, 100);
    await limitPages(road, FULL);
    await road.keep(50, 900);
    expect(road.status()).toMatchObject({ state: "recording", problem: "storageFull" });
    expect((await road.samples()).t.length).toBeGreaterThanOrEqual(100);

    await limitPages(road, FREE);
    await road.keep(50, 10);
    expect([road.status().problem, (await road.samples()).t.length, await road.notices()]).toEqual([
      null,
      1010,
      ["storageFull"],
    ]);
  });

  test("lets the driver stop, refuses a new trip, and finishes the old one later", async () => {
    const road = await begin();
    await limitPages(road, FULL);
    await road.keep(50, 600);
    await road.call("stop");
    expect([road.status().problem, road.isLocationOn]).toEqual(["storageFull", false]);
    await expect(road.start()).rejects.toThrow(/Free some space/);

    await limitPages(road, FREE);
    await road.call("wake");
    expect(await road.trip()).toMatchObject({ state: "complete", durationS: 600, gapS: 0 });
  });
});

test("a permission withdrawn mid-trip is told once, and the trip carries on when it returns", async () => {
  const road = await begin();
  await road.keep(50, 100);
  await road.call("reportLocationProblem", "denied");
  await road.silence(60, 50);
  await road.call("reportLocationProblem", "denied");
  expect([road.status().problem, await road.notices()]).toEqual(["denied", ["locationLost"]]);
  await road.keep(50, 100);
  expect([road.status().problem, (await road.samples()).t.length]).toEqual([null, 200]);
});
