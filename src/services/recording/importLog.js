import { millisecondsInHour } from "date-fns/constants";
import { onPhoneClock } from "../../utils/calendar.js";
import { MAX_DRIVE_H, checkLogged } from "../driveFiles/limits.js";
import { isSparse } from "../driveFiles/sparseTrack.js";
import { dropMisscaledSpeeds } from "../driveFiles/speedCheck.js";
import { toSeconds } from "../driveFiles/toSeconds.js";
import { toColumns } from "../shapes/channels.js";
import { packSamples } from "../storage/packing/packSamples.js";
import { CAR_DETAILS } from "../storage/tripRows.js";
import { analysePacked } from "../trips/takeIn.js";
import { cutIntoTrips } from "./cutIntoTrips.js";
import { defaultTripTitle } from "./tripTitle.js";

/** Between drives whose dates are made up. */
const BREAK_MS = millisecondsInHour;

const spanOf = (samples) => ({ fromS: samples[0].t, toS: samples[samples.length - 1].t });

/** The second 0 of each drive. One with no date follows the one before, and an undated file ends at `savedMs`. */
const originsOf = ({ originMs }, drives, savedMs) => {
  const spans = drives.map(spanOf);
  const origins = [0];
  for (let i = 1; i < spans.length; i++)
    origins.push(origins[i - 1] + (spans[i - 1].toS - spans[i].fromS) * 1000 + BREAK_MS);
  const lengthMs = origins[origins.length - 1] + spans[spans.length - 1].toS * 1000;
  return origins.map((ms) => ms + (originMs ?? Math.floor(savedMs / 1000) * 1000 - lengthMs));
};

/** A sample a second for each drive that has any. A coarse log is noted in `log.notes`. */
const samplesIn = (log) => {
  const drives = [];
  let loggedS = 0;
  for (const rows of log.drives) {
    const samples = toSeconds(rows);
    checkLogged((loggedS += samples.length));
    if (!log.isOwn) dropMisscaledSpeeds(samples);
    if (samples.length) drives.push(samples);
  }
  if (drives.some(isSparse)) log.notes.push({ kind: "sparse" });
  return drives;
};

/**
 * The recordings in a log, each `{ packed, originMs, lengthS, isDated, endedBy, hasMoved }`. Past a limit it throws, before
 * anything is stored.
 *
 * @param {import("../shapes/driveLog.js").DriveLog} log
 */
export const recordingsIn = async (log, { savedMs, autoEndMin, pause }) => {
  const drives = samplesIn(log);
  if (!drives.length) return [];
  const origins = originsOf(log, drives, savedMs);
  const recordings = [];
  for (const [i, drive] of drives.entries()) {
    for (const { samples, ...ending } of await cutIntoTrips(drive, { autoEndMin, pause })) {
      const { fromS, toS } = spanOf(samples);
      if (toS - fromS > MAX_DRIVE_H * 3600) throw new Error(`A drive lasts more than ${MAX_DRIVE_H} hours.`);
      for (const sample of samples) sample.t -= fromS;
      const isDated = i === 0 && log.originMs !== null;
      const packed = packSamples(toColumns(samples));
      recordings.push({
        ...ending,
        packed,
        originMs: origins[i] + fromS * 1000,
        lengthS: toS - fromS,
        isDated,
      });
    }
  }
  return recordings;
};

/** Gives `{ analysis, vehicle }`, anew if the vehicle was corrected meanwhile. A deleted one is noticed on storing. */
const analyseFor = async (storage, vehicle, packed, pause) => {
  const analysis = await analysePacked({ packed, vehicle }, pause);
  const now = (await storage.vehicles.get(vehicle.id)) ?? vehicle;
  const isCorrected = CAR_DETAILS.some((name) => now[name] !== vehicle[name]);
  return isCorrected ? analyseFor(storage, now, packed, pause) : { analysis, vehicle };
};

const count = (result, { outcome, tripId, addedKm, route }, isDated) => {
  if (route === "restored") result.routesRestored++;
  if (route === "notKept") result.routesNotKept++;
  if (outcome !== "added") return void result[outcome]++;
  result.tripIds.push(tripId);
  result.distanceKm += addedKm;
  if (!isDated && !result.notes.some(({ kind }) => kind === "undated"))
    result.notes.push({ kind: "undated" });
};

/**
 * Takes in each of a log's `recordings` that is a trip, unannounced, and counts it in `result`
 * at once. `keepsRoute(startedAt)` says whether its positions may be stored. `pause(share)` is awaited between steps.
 *
 * @param {import("../shapes/driveLog.js").FileResult} result
 */
export const storeRecordings = async (
  storage,
  { log, recordings, result },
  { vehicle: chosen, keepsRoute, pause },
) => {
  // The app names its own CSV by the trip's start, which comes after the wait that is trimmed off.
  let shiftMs = log.isOwn && log.originMs !== null ? null : 0;
  for (const [i, { packed, isDated, endedBy, hasMoved, ...recording }] of recordings.entries()) {
    const wait = () => pause?.(i / recordings.length);
    await wait();
    const { analysis, vehicle } = await analyseFor(storage, chosen, packed, wait);
    if (!analysis) {
      if (hasMoved) result.tooShort++;
      continue;
    }
    shiftMs ??= log.originMs - (recording.originMs + analysis.startT * 1000);
    const originMs = recording.originMs + shiftMs;
    const startedAt = originMs + analysis.startT * 1000;
    const utcOffsetMin = isDated ? log.zones.find(({ untilMs }) => untilMs >= startedAt)?.utcOffsetMin : null;
    const title = defaultTripTitle(onPhoneClock(startedAt, utcOffsetMin));
    const facts = { vehicle, originMs, utcOffsetMin, title, endedBy, imported: true };
    const drive = { facts, packed, analysis, hasExactDate: isDated && !log.isOwn };
    count(result, await storage.imports.addDrive(drive, { keepsRoute, pause: wait }), isDated);
  }
};
