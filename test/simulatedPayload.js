import { buildPayload } from "../src/services/aiReport/payload.js";
import { analyseTrip } from "../src/services/analysis/analyseTrip.js";
import { toColumns } from "../src/services/shapes/channels.js";
import { samplesFromDrive } from "../src/services/simulation/driveSamples.js";
import { simulateDrive } from "../src/services/simulation/simulateDrive.js";

/** A simulated drive's analysis, and the payload that the app would send for it. `alter` changes its rows. */
export const simulatePayload = async ({ phone = false, alter = (rows) => rows, recent, ...drive }) => {
  const vehicle = { fuelType: drive.fuelType ?? "petrol", massClass: "medium", displacementL: 1.2 };
  const samples = toColumns(samplesFromDrive(alter(simulateDrive({ seed: 1, ...drive })), { phone }));
  const analysis = await analyseTrip({ samples, vehicle });
  const trip = { ...vehicle, ...analysis.figures };
  return { analysis, payload: buildPayload({ ...analysis, trip, recent }) };
};
