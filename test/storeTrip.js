import { analyseTrip } from "../src/services/analysis/analyseTrip.js";
import { storage } from "../src/services/runtime/storage.js";
import { samplesFromDrive } from "../src/services/simulation/driveSamples.js";
import { simulateDrive } from "../src/services/simulation/simulateDrive.js";

const FIRST_DAY_MS = new Date(2024, 2, 4, 8, 15).getTime();
const DAY_MS = 86_400_000;

/** Stores and analyses a simulated drive on the given `day`, without the recorder. `alter` changes its rows. */
export const storeTrip = async (
  vehicle,
  { day = 0, title = `Day ${day}`, phone = false, durationS = 240, alter = (rows) => rows } = {},
) => {
  const { id } = await storage.trips.begin({ vehicle, title, originMs: FIRST_DAY_MS + day * DAY_MS });
  await storage.samples.add(id, samplesFromDrive(alter(simulateDrive({ seed: day, durationS })), { phone }));
  const samples = await storage.samples.read(id);
  await storage.reports.save(id, await analyseTrip({ samples, vehicle, faultCodes: [] }));
  await storage.samples.pack(id);
  return storage.trips.get(id);
};
