import { addCar, addTrip, newScratch } from "../../../test/scratchTrips.js";
import { foundIn, tracesOfPacked } from "../../../test/traces.js";
import { loadReport } from "./loadReport.js";
import { refreshReports } from "./refresh.js";

/** Before the recording is read, and in the middle of its analysis. */
const STEPS = [1, 5];
const LONG_ENOUGH_TO_PAUSE = { durationS: 1850 };

describe.each([
  ["the refresh", (storage, _id, pause) => refreshReports(storage, { pause })],
  ["opening it", (storage, id, pause) => loadReport(storage, id, { pause })],
])("while %s makes a report again", (_, remake) => {
  /** Does `meanwhile` at the given pause, and then lets the refresh finish. */
  const interrupt = async (step, meanwhile) => {
    const { storage, folder } = newScratch();
    const [car, van] = [await addCar(storage), await addCar(storage, { massClass: "large" })];
    const id = await addTrip(storage, car, 1, LONG_ENOUGH_TO_PAUSE);
    const { route } = await loadReport(storage, id);
    const traces = [...tracesOfPacked((await storage.samples.readPacked(id)).positions), `[${route.lat[0]},`];
    expect(foundIn(folder, traces).length).toBeGreaterThan(5);
    await storage.connection.change((db) => db.execAsync("UPDATE trips SET analysisVersion = 0"));
    let left = step;
    await remake(storage, id, () => --left === 0 && meanwhile({ storage, id, car, van }));
    expect(left).toBeLessThanOrEqual(0);
    await refreshReports(storage);
    return { storage, id, car, van, left: foundIn(folder, traces) };
  };

  test.each(STEPS)("a route that is removed at step %i does not come back", async (step) => {
    const { storage, id, left } = await interrupt(step, (at) => at.storage.privacy.removeRoute(at.id));
    expect(left).toEqual([]);
    expect(await storage.reports.get(id)).toMatchObject({
      trip: { hasRoute: false },
      report: {},
      route: null,
    });
  });

  test.each(STEPS)("a trip that is deleted or wiped at step %i leaves nothing", async (step) => {
    for (const erase of [(at) => at.storage.trips.remove(at.id), (at) => at.storage.connection.destroy()]) {
      const { storage, car, left } = await interrupt(step, erase);
      expect([left, await storage.trips.page(), await storage.reports.readLessons(car.id)]).toEqual([
        [],
        [],
        {},
      ]);
    }
  });

  test.each(STEPS)(
    "a trip that is moved at step %i teaches only its new vehicle, as that one's",
    async (step) => {
      const { storage, car, van } = await interrupt(step, (at) => at.storage.trips.move(at.id, at.van.id));
      const twin = await addCar(storage, van);
      await addTrip(storage, twin, 1, LONG_ENOUGH_TO_PAUSE);
      expect(await storage.reports.readLessons(car.id)).toEqual({});
      expect(await storage.reports.readLessons(van.id)).toEqual(await storage.reports.readLessons(twin.id));
    },
  );
});
