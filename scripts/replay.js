import { loadPayload } from "../src/services/aiReport/payload.js";
import { pick } from "../src/services/storage/sql.js";
import { TRIP_FIGURES } from "../src/services/storage/tripRows.js";
import { loadCurve } from "../src/services/trips/loadCurve.js";
import { loadReport } from "../src/services/trips/loadReport.js";
import { createFormat } from "../src/utils/format.js";
import { openScratchStorage } from "./lib/nodeStorage.js";
import { USAGE, readOptions } from "./replay/options.js";
import { playFiles } from "./replay/playFiles.js";
import { bestSpeedText, steadyText, tripJson, tripText } from "./replay/printReport.js";
import { copyIn, exportTo, openTrips } from "./replay/storedData.js";
import { vehicleJson } from "./replay/vehicleJson.js";

/** @typedef {{ vehicleId?: string, sources: { file: string, tripIds: string[] }[] }} Loaded */

/** @returns {Promise<Loaded>} Its vehicle is the newest trip's. */
const openFile = async ({ storage }, { open: file }) => {
  const tripIds = await openTrips(storage, file);
  const [newest] = await storage.trips.page({ limit: 1 });
  return { vehicleId: newest?.vehicleId, sources: [{ file, tripIds }] };
};

/** A trip whose report cannot be made is listed by its last known figures, as in the app. */
const lastKnownJson = (file, { trip }) => ({
  file,
  ...pick(trip, ["id", "vehicleId", "title", "state", "hasRoute", ...TRIP_FIGURES]),
  startedAt: new Date(trip.startedAt),
});

const print = async (storage, { vehicleId, sources }, { format, ...options }) => {
  if (options.aiPayload) {
    const lastId = sources.flatMap(({ tripIds }) => tripIds).pop();
    if (!lastId) throw new Error("No trip was long enough to keep, so there is nothing to send.");
    return JSON.stringify(await loadPayload(storage, lastId));
  }

  const printed = [];
  for (const { file, tripIds } of sources) {
    if (!tripIds.length && !options.json) {
      printed.push(
        `${file}: no trip.${options.open ? "" : " The car did not drive far or long enough for one."}`,
      );
    }
    for (const id of tripIds) {
      const stored = await loadReport(storage, id);
      if (options.json) {
        const hasAiReport = Boolean(await storage.aiReports.get(id));
        printed.push({ ...(stored.report ? tripJson : lastKnownJson)(file, stored, format), hasAiReport });
      } else
        printed.push(
          stored.report ? tripText(file, stored, format) : `${file}: "${stored.trip.title}" has no report.`,
        );
    }
  }

  if (options.json) return JSON.stringify({ trips: printed, vehicle: await vehicleJson(storage, vehicleId) });

  const curve = vehicleId && (await loadCurve(storage, vehicleId))?.curve;
  const bestSteadyKmh = curve?.bestKmh ?? null;
  if (printed.length > 1 && bestSteadyKmh !== null) {
    const title = `All trips together: the best steady speed is ${bestSpeedText(curve, format)}`;
    printed.push(steadyText(title, curve, format).join("\n").trimStart());
  }
  return printed.join("\n\n\n");
};

const replay = async (scratch, options) => {
  const storedCurrency = options.open && (await copyIn(scratch, options.open, options.key));
  const loading = (options.open ? openFile : playFiles)(scratch, options);
  // As in the app, what can be read of a database that will not open can still be exported.
  await (options.open ? Promise.allSettled([loading]) : loading);
  const currency = options.open ? storedCurrency : (await loading).currency;
  if (options.exportTo) await exportTo(scratch, options.exportTo, { ...options, currency });
  return print(scratch.storage, await loading, { ...options, format: createFormat(options.units, currency) });
};

const scratch = openScratchStorage();
try {
  const options = readOptions(process.argv.slice(2));
  console.log(options.help ? USAGE : await replay(scratch, options));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await scratch.dispose();
}
