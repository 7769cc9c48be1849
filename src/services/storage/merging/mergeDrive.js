import { greatest, groups, least, sum } from "d3-array";
import { parseJson } from "../../../utils/json.js";
import { analyseTrip } from "../../analysis/analyseTrip.js";
import { extentOf } from "../packing/extentOf.js";
import { packSamples, unpackSamples } from "../packing/packSamples.js";
import { packedWithoutPositions } from "../packing/packedWithoutPositions.js";
import { writeAnalysis } from "../reportRepository.js";
import { updateTrip } from "../sql.js";
import { eraseTrips } from "../storedSamples.js";
import { putTrip } from "../tripRepository.js";
import { findDrive, findNamesake, isUndated } from "./findDrive.js";
import { joinRecordings } from "./joinRecordings.js";
import { joinTitles } from "./joinTitles.js";

/**
 * @typedef {object} Arrival A drive from an export or a log.
 * @property {object} trip Its row: its facts, its `startedAt` and `endedAt`, and its figures if it has any.
 * @property {import("../packing/packSamples.js").PackedSamples} packed
 * @property {{ t: number, code: string }[]} faultCodes
 * @property {boolean} hasExactDate If not, it is also looked for at other dates.
 *
 * @typedef {object} Merged
 * @property {"added" | "extended" | "alreadyHere"} outcome
 * @property {string} tripId The trip that holds the drive.
 * @property {number} addedKm
 * @property {"restored" | "notKept" | null} route What became of a route that this phone lacked.
 */

const alreadyHere = ({ id }, route = null) => ({ outcome: "alreadyHere", tripId: id, addedKm: 0, route });

/** The recorder is still at work on it. */
const isUnderWay = ({ state }) => state === "recording" || state === "processing";

const add = async (db, { trip, packed, faultCodes }, isKept) => {
  const kept = isKept ? packed : await packedWithoutPositions(packed);
  await putTrip(db, { trip: { ...trip, awaitsRoute: !kept.positions }, faultCodes, packed: kept });
  const route = packed.positions && !isKept ? "notKept" : null;
  return { outcome: "added", tripId: trip.id, addedKm: trip.distanceKm ?? 0, route };
};

/** Nearly all of a second import, which is thus told without unpacking anything. */
const bringsNothing = ({ trip, packed }, here) => {
  const extent = extentOf(here.packed);
  if (!extent || here.originMs !== trip.originMs || (here.awaitsRoute && packed.positions)) return false;
  const differsByRoute = !packed.positions !== !here.packed.positions;
  return differsByRoute ? extentOf(packed)?.count === extent.count : packed.channels === here.packed.channels;
};

/** A route that the driver removed, or let expire, stays removed. */
const hadRouteRemoved = ({ trip, samples, hasRoute }) =>
  samples.t.length > 0 && !hasRoute && !trip.awaitsRoute;

/** Each code once, at the second when it was first seen. */
const joinFaultCodes = (parts, fromS) => {
  const all = parts.flatMap(({ faultCodes, atS }) =>
    faultCodes.map(({ t, code }) => ({ t: Math.max(0, t + atS - fromS), code })),
  );
  return groups(all, ({ code }) => code).map(([, alike]) => least(alike, ({ t }) => t));
};

/** Makes the first stored trip the whole drive, on the clock of `dated`, and erases the others. Gives the distance gained. */
const replaceBy = async (db, { samples, atS }, { stored, arriving, dated, isRemoved, pause }) => {
  const [{ trip: kept }, ...others] = stored;
  const parts = [
    ...stored.map((part) => ({ ...part, faultCodes: parseJson(part.trip.faultCodes) ?? [] })),
    arriving,
  ];
  const [packed, faultCodes] = [packSamples(samples), joinFaultCodes(parts, atS)];
  const analysis = await analyseTrip(
    { samples: unpackSamples(packed), faultCodes, vehicle: kept },
    { pause },
  );
  const trip = {
    id: kept.id,
    originMs: dated.trip.originMs + (atS - dated.atS) * 1000,
    utcOffsetMin: dated.trip.utcOffsetMin,
    endT: null,
    endedBy: greatest(parts, (part) => part.atS + part.samples.t.at(-1))?.trip.endedBy,
    imported: parts.every((part) => part.trip.imported),
    damaged: Boolean(arriving.trip.damaged),
    inExport: kept.id === arriving.trip.id && !others.length,
    awaitsRoute: !packed.positions && !isRemoved,
  };
  for (const { trip: other } of others) {
    await db.runAsync("UPDATE aiReports SET trip = ? WHERE trip = ?", [kept.key, other.key]);
    await eraseTrips(db, "key = ?", [other.key]);
  }
  await putTrip(db, { trip, faultCodes, packed });
  if (analysis) await writeAnalysis(db, kept.id, analysis);
  return Math.max(0, (analysis?.figures.distanceKm ?? 0) - sum(stored, (part) => part.trip.distanceKm));
};

/** The first of the `trips` is the one that is kept. */
const retitle = async (db, trips) => {
  const title = joinTitles(trips);
  if (title !== trips[0].title) await updateTrip(db, trips[0].id, { title });
};

const join = async (db, { stored, arriving }, { isKept, pause }) => {
  const here = stored[0].trip;
  const parts = [...stored, arriving];
  const dated = parts.find(({ trip }) => !isUndated(trip)) ?? stored[0];
  const isRemoved = stored.some(hadRouteRemoved);
  const joined = await joinRecordings(stored, arriving, { mayHaveRoute: isKept && !isRemoved });
  const isExtended = joined.isExtended || stored.length > 1;
  const lacksRoute = arriving.hasRoute && !isRemoved && !stored.some(({ hasRoute }) => hasRoute);
  const route = lacksRoute && !isKept ? "notKept" : lacksRoute && joined.gainsRoute ? "restored" : null;
  const isChanged = isExtended || joined.gainsRoute || dated !== stored[0];

  const addedKm = isChanged ? await replaceBy(db, joined, { stored, arriving, dated, isRemoved, pause }) : 0;
  await retitle(
    db,
    parts.map(({ trip }) => trip),
  );
  return isExtended ? { outcome: "extended", tripId: here.id, addedKm, route } : alreadyHere(here, route);
};

/**
 * Stores an arriving drive, inside a transaction, so that each second of driving is here once. Trips that hold a part of
 * it become one with it. `keepsRoute(startedAt)` says whether positions may be stored.
 *
 * @param {Arrival} arrival
 * @returns {Promise<Merged>}
 */
export const mergeDrive = async (db, arrival, { keepsRoute = () => true, pause } = {}) => {
  const { trip, faultCodes } = arrival;
  const isKept = keepsRoute(trip.startedAt);
  const namesake = await findNamesake(db, trip.id);
  if (namesake && bringsNothing(arrival, namesake)) {
    await retitle(db, [namesake, trip]);
    return alreadyHere(namesake);
  }
  const found = await findDrive(db, arrival, namesake);
  if (!found) return add(db, arrival, isKept);
  const { stored, arriving } = found;
  if (stored.some((part) => isUnderWay(part.trip))) return alreadyHere(stored[0].trip);
  return join(db, { stored, arriving: { ...arriving, faultCodes } }, { isKept, pause });
};
