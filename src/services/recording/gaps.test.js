import * as fc from "fast-check";
import { roadsForTests } from "../../../scripts/lib/recorderRoad.js";

const { begin } = roadsForTests(afterEach);

/** Unheard, the car drives `metres` and then stands until `seconds` are over. */
const driveUnheard = async (road, metres, seconds) => {
  await road.silence(metres / 10, 36);
  await road.silence(seconds - metres / 10);
};
const parked = async (road) => {
  await road.keep(0, 320);
  return road.trip();
};

describe("a gap at the end of a trip counts", () => {
  test.each([
    [50, 280],
    [50, 1200],
    [20, 500],
  ])("when GPS is lost at %i km/h, 600 m before parking, and returns after %i s", async (kmh, seconds) => {
    const road = await begin();
    await road.keep(kmh, 180);
    await driveUnheard(road, 600, seconds);
    const trip = await parked(road);
    expect(trip.endedBy).toBe("parked");
    expect(trip.distanceKm).toBeCloseTo(kmh / 20 + 0.6, 1);
  });

  test.each([20, 0])("when the app is closed at %i km/h after 100 m, and opened 1.2 km on", async (kmh) => {
    const road = await begin();
    await road.keep(20, 18);
    await road.keep(kmh, 2);
    await road.kill();
    await driveUnheard(road, 1200, 480);
    await road.call("wake");
    await road.keep(0, 5);
    expect(road.status().distanceKm).toBeCloseTo(1.3, 1);
    expect((await parked(road)).distanceKm).toBeCloseTo(1.3, 1);
  });

  test("but the walk out of a garage does not", async () => {
    const road = await begin();
    await road.leg();
    await road.keep(8, 22);
    await road.silence(240, 3);
    expect((await parked(road)).distanceKm).toBeCloseTo(2.3, 1);
  });
});

describe("the Driving screen and the report agree on the distance", () => {
  const expectAgreement = async (road) => {
    const liveKm = road.status().distanceKm;
    await road.call("stop");
    expect(Math.abs((await road.trip()).distanceKm - liveKm)).toBeLessThan(0.07);
  };

  test("whichever stretch of a drive goes unseen", async () => {
    const unseen = fc.record({
      fromS: fc.integer({ min: 3, max: 200 }),
      forS: fc.integer({ min: 8, max: 90 }),
    });
    const pace = fc.constantFrom(20, 50, 90);
    const property = fc.asyncProperty(unseen, pace, fc.boolean(), async ({ fromS, forS }, kmh, adapter) => {
      const road = await begin({ adapter, frozen: true });
      for (let t = 0; t < 300; t++) {
        const inLegS = t < 200 ? t % 100 : 0;
        const share = Math.max(0, Math.min(1, (inLegS - 25) / 12, (100 - inLegS) / 12));
        const isUnseen = t >= fromS && t < fromS + forS;
        await road.keep(share * kmh, 1, isUnseen ? { fix: false, engine: false } : { hold: t % 10 < 9 });
      }
      await expectAgreement(road);
    });
    await fc.assert(property, { seed: 2, numRuns: 30 });
  });

  test.each([
    ["seen", (road) => road.keep(5, 120)],
    ["unseen", (road) => road.silence(120, 5)],
  ])("after a walk to the car that was %s", async (_, walk) => {
    const road = await begin();
    await road.keep(0, 3);
    await walk(road);
    await road.keep(0, 40);
    await road.leg();
    expect(road.status().distanceKm).toBeCloseTo(2.25, 1);
    await expectAgreement(road);
  });
});

describe("a trip is marked as interrupted", () => {
  const kill = (road) => road.kill();
  const withdrawLocation = (road) => road.call("reportLocationProblem", "off");
  const endedBy = async (loseSight, kmh, seconds, finish) => {
    const road = await begin();
    await road.leg();
    await road.keep(kmh, 10);
    await loseSight(road);
    await road.silence(seconds, kmh);
    await road.call("wake");
    await finish(road);
    return (await road.trip()).endedBy;
  };
  const hearNothing = (road) => road.silence(1000);
  const stop = (road) => road.call("stop");

  test.each([
    ["after a kill at a red light that lasts", kill, 0, 900, hearNothing],
    ["after a short kill, if no fix shows where the car is", kill, 20, 400, hearNothing],
    ["when Stop comes before any fix after a kill", kill, 50, 400, stop],
    ["when location is withdrawn for good", withdrawLocation, 20, 100, hearNothing],
  ])("%s", async (_, ...scene) => {
    expect(await endedBy(...scene)).toBe("interrupted");
  });

  test("but not once the car is found where it stood, or driving on", async () => {
    expect(await endedBy(kill, 0, 400, parked)).toBe("parked");
    expect(await endedBy(kill, 50, 400, (road) => road.leg().then(() => stop(road)))).toBe("stop");
  });

  test("nor when the driver had left the car before closing the app", async () => {
    const leaveAndKill = (road) =>
      road.call("addSteps", { atMs: road.systemMs(), count: 40 }).then(() => road.kill());
    expect(await endedBy(leaveAndKill, 0, 3600, hearNothing)).toBe("parked");
  });
});
