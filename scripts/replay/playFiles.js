import { newResult } from "../../src/services/recording/importFiles.js";
import { recordingsIn, storeRecordings } from "../../src/services/recording/importLog.js";
import { IMPORTED_CHANNELS, channelsOf } from "../../src/services/shapes/channels.js";
import { DEFAULT_AUTO_END_MIN, playDrive } from "../../src/services/simulation/playDrive.js";
import { remarksOn } from "../../src/services/wording/imports.js";
import { readCsvFile, readLogFile } from "./driveFile.js";
import { countsDrives, readFillUps } from "./fillUpFile.js";
import { importList } from "./fillUpList.js";

/** The app's own files hold no dates. Unless its name has one, a drive is played the day after the one before. */
const FIRST_ORIGIN_MS = new Date(2024, 0, 1, 8).getTime();
const DAY_S = 86_400;
const HOUR_S = 3600;

// A plan is `{ startMs, nextMs, play(storage, vehicle) }`, and `play` gives the ids of its trips.

/** The app's own CSV goes through the simulated adapter and the recorder. */
const planPlaying = ({ drives, originMs: namedMs }, firstMs, { file, phone }) => {
  let nextMs = namedMs ?? firstMs;
  const dated = drives.map((drive) => {
    const rows = [...drive];
    const originMs = nextMs;
    nextMs += Math.ceil((Math.max(-rows[0].tS, rows.at(-1).tS) + HOUR_S) / DAY_S) * DAY_S * 1000;
    return { rows, originMs };
  });
  const play = async (storage, vehicle) => {
    const tripIds = [];
    try {
      for (const drive of dated) tripIds.push(...(await playDrive({ storage, vehicle, phone, ...drive })));
    } catch (error) {
      throw new Error(`${file}: The drive could not be played. ${error.stack}`);
    }
    return tripIds;
  };
  return { startMs: dated[0].originMs + Math.floor(dated[0].rows[0].tS) * 1000, nextMs, play };
};

function* withoutEngine(rows) {
  const names = channelsOf("engine");
  for (const row of rows) {
    for (const name of names) delete row[name];
    yield row;
  }
}

/** The CSV of a trip that holds what no adapter can give, such as another app's fuel rate, is imported too. */
const canBePlayed = ({ isOwn, drives }) => {
  if (!isOwn) return false;
  for (const rows of drives)
    for (const row of rows) if (IMPORTED_CHANNELS.some((name) => name in row)) return false;
  return true;
};

/** Another app's file is imported, with its own dates. */
const planImport = async (log, firstMs, { file, phone, savedMs }) => {
  if (log.isOwn) log.originMs ??= firstMs;
  if (phone) log.drives = log.drives.map(withoutEngine);
  const recordings = await recordingsIn(log, { savedMs, autoEndMin: DEFAULT_AUTO_END_MIN });
  const play = async (storage, vehicle) => {
    const result = { ...newResult(file), notes: log.notes };
    await storeRecordings(storage, { log, recordings, result }, { vehicle, keepsRoute: () => true });
    storage.connection.announce();
    for (const remark of remarksOn(result)) console.error(`${file}: ${remark}`);
    return result.tripIds;
  };
  const last = recordings.at(-1);
  const nextMs = last ? last.originMs + (last.lengthS + HOUR_S) * 1000 : firstMs;
  return { startMs: recordings[0]?.originMs ?? firstMs, nextMs, play };
};

/** Gives the vehicle's id, `sources`: each `{ file, tripIds }`, and the `currency` of a list of fill-ups. */
export const playFiles = async ({ storage }, { files, phone, fillUpFile, changesAfter = [], ...options }) => {
  // A mistake in the last file should not come to light only after all the others have been played.
  const plans = [];
  for (const file of files) {
    const firstMs = plans.at(-1)?.nextMs ?? FIRST_ORIGIN_MS;
    const plan = (log, savedMs) =>
      (canBePlayed(log) ? planPlaying : planImport)(log, firstMs, { file, phone, savedMs });
    plans.push({ file, ...(await readLogFile(file, plan)) });
  }
  const startsMs = [...plans.map(({ startMs }) => startMs), plans.at(-1).nextMs];

  const vehicle = await storage.vehicles.add(options.vehicle);
  const enterFillUps = async (text) => {
    if (!countsDrives(text))
      return importList(storage, text, { file: fillUpFile, vehicle, units: options.format.units });
    for (const fillUp of readFillUps(text, vehicle, startsMs))
      await storage.fillUps.add({ vehicleId: vehicle.id, ...fillUp });
  };
  const currency = fillUpFile && (await readCsvFile(fillUpFile, enterFillUps));
  for (const count of changesAfter)
    await storage.carChanges.add({
      vehicleId: vehicle.id,
      atMs: startsMs[count],
      name: `After drive ${count}`,
    });
  const sources = [];
  for (const { file, play } of plans) sources.push({ file, tripIds: await play(storage, vehicle) });
  return { vehicleId: vehicle.id, sources, currency };
};
