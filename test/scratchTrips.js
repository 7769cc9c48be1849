import fs from "node:fs";
import { openScratchStorage } from "../scripts/lib/nodeStorage.js";
import { toColumns } from "../src/services/shapes/channels.js";
import { samplesFromDrive } from "../src/services/simulation/driveSamples.js";
import { simulateDrive } from "../src/services/simulation/simulateDrive.js";
import { takeIn } from "../src/services/trips/takeIn.js";
import { createQuickDriver } from "./quickDriver.js";

export const DAY_MS = 86_400_000;
export const MONDAY_MS = Date.UTC(2026, 0, 5, 8);

const opened = [];
afterAll(() => Promise.all(opened.map(({ dispose }) => dispose())));

/** `{ storage, folder, file }` until the test file ends. It starts as the database in `bytes`, or empty. */
export const newScratch = (bytes, options) => {
  const scratch = openScratchStorage({ createDriver: createQuickDriver, ...options });
  if (bytes) fs.writeFileSync(scratch.file, bytes);
  opened.push(scratch);
  return scratch;
};

export const newStorage = (bytes) => newScratch(bytes).storage;

export const addCar = (storage, fields) =>
  storage.vehicles.add({ name: "Škoda", fuelType: "petrol", massClass: "medium", ...fields });

/** A simulated drive on the given day, with its report. `alter` changes its rows. Gives its id. */
export const addTrip = (storage, vehicle, day, { durationS = 200, phone, alter = (rows) => rows } = {}) => {
  const rows = alter(simulateDrive({ seed: day, durationS, fuelType: vehicle.fuelType }));
  return takeIn(storage, {
    vehicle,
    originMs: MONDAY_MS + day * DAY_MS,
    title: `Köln 🚗 "${day}";\n--`,
    samples: toColumns(samplesFromDrive(rows, { phone })),
    faultCodes: phone ? [] : [{ t: 5, code: "P0420" }],
  });
};
