import { createHash } from "node:crypto";
import { toColumns } from "../shapes/channels.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { analyseTrip } from "./analyseTrip.js";
import { ANALYSIS_VERSION } from "./version.js";

/** What each version made of the drives below. A released version's line changes only if the simulated drives do. */
const FINGERPRINTS = { 1: "5dda786e12bab0c9" };

const byAirFlow = ({ fuelRateLh, ...row }) => row;
const throughTunnel = (row) => (row.tS > 300 && row.tS < 380 ? { tS: row.tS } : row);

const DRIVES = [
  { fuelType: "petrol", massClass: "medium" },
  { fuelType: "diesel", massClass: "large", alter: byAirFlow },
  { fuelType: "hybrid", massClass: "small", alter: byAirFlow },
  { fuelType: "petrol", massClass: "small", alter: throughTunnel, phone: true },
];

/** The last digits can differ between processors. */
const roughly = (_, value) =>
  typeof value === "number" ? Math.round(Number(value.toPrecision(5)) * 1e6) : value;

test("a change to what the analysis gives comes with a new ANALYSIS_VERSION, so that stored trips get it", async () => {
  const hash = createHash("sha256");
  for (const [seed, { alter = (row) => row, phone, ...vehicle }] of DRIVES.entries()) {
    const rows = simulateDrive({ seed, durationS: 1200, fuelType: vehicle.fuelType }).map(alter);
    const samples = toColumns(samplesFromDrive(rows, { phone }));
    const { series, ...stored } = await analyseTrip({
      samples,
      vehicle,
      faultCodes: [{ t: 9, code: "P0420" }],
    });
    hash.update(JSON.stringify(stored, roughly));
  }
  expect(hash.digest("hex").slice(0, 16)).toBe(FINGERPRINTS[ANALYSIS_VERSION]);
});
