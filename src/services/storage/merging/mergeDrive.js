import { greatest, groups, least, sort } from "d3-array";
import { errorOfKind } from "../../../utils/errors.js";
import { parseJson } from "../../../utils/json.js";
import { analyseTrip } from "../../analysis/analyseTrip.js";
import { extentOf } from "../packing/extentOf.js";
import { packSamples, unpackSamples } from "../packing/packSamples.js";
import { packedWithoutPositions } from "../packing/packedWithoutPositions.js";
import { writeAnalysis } from "../reportRepository.js";
import { updateTrip } from "../sql.js";
import { samplesBetween } from "../storedSamples.js";
import { putTrip } from "../tripRepository.js";
import { findDrive, findNamesake, isUndated } from "./findDrive.js";
import { joinRecordings } from "./joinRecordings.js";
import { joinTitles } from "./joinTitles.js";
import { areAsLong } from "./sameJourney.js";

/**
 * @typedef {object} Arrival A drive from an export or a log.
 * @property {object} trip Its row: its facts, its `startedAt` and `endedAt`, and its figures if it has any.
 *   An export's says if its route was removed on the other phone, as `routeRemoved`.
 * @property {import("../packing/packSamples.js").PackedSamples} packed
 * @property {{ t: number, code: string }[]} faultCodes
 * @property {boolean} hasExactDate If not, it is also looked for at other dates.
 *
 * @typedef {object} Merged
 * @property {"added" | "extended" | "alreadyHere"} outcome
 * @property {string} tripId The trip that holds the drive.
 * @property {number} [addedKm] Of a trip that was added.
 * @property {"restored" | "notKept" | null} route What became of a route that this phone lacked.
 */

const alreadyHere = ({ id }, route = null) => ({ outcome: "alreadyHere", tripId: id, route });

const UNDER_WAY = "A trip of that time is being recorded, or can still reopen. Wait until it is over.";

const add = async (db, { trip, packed, faultCodes }, isKept) => {
  const kept = isKept ? packed : await packedWithoutPositions(packed);
  const awaitsRoute = !kept.positions && !trip.routeRemoved;
  await putTrip(db, { trip: { ...trip, awaitsRoute }, faultCodes, packed: kept });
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

/** Gives the `stored` trip the joined recording, on the clock of `dated`, unless that shortens it. Gives whether it did. */
const replaceBy = async (db, { samples, atS }, { stored, arriving, dated, isRemoved, pause }) => {
  const { trip: here } = stored;
  const parts = [{ ...stored, faultCodes: parseJson(here.faultCodes) ?? [] }, arriving];
  const [packed, faultCodes] = [packSamples(samples), joinFaultCodes(parts, atS)];
  const analysis = await analyseTrip(
    { samples: unpackSamples(packed), faultCodes, vehicle: here },
    { pause },
  );
  const isNamesake = here.id === arriving.trip.id;
  const { distanceKm = 0 } = analysis?.figures ?? {};
  if (!isNamesake && distanceKm < here.distanceKm && !areAsLong(here, { distanceKm })) return false;
  const trip = {
    id: here.id,
    originMs: dated.trip.originMs + (atS - dated.atS) * 1000,
    utcOffsetMin: dated.trip.utcOffsetMin,
    endT: null,
    endedBy: greatest(parts, (part) => part.atS + part.samples.t.at(-1))?.trip.endedBy,
    imported: parts.every((part) => part.trip.imported),
    damaged: Boolean(arriving.trip.damaged),
    inExport: isNamesake,
    awaitsRoute: !packed.positions && !isRemoved,
  };
  await putTrip(db, { trip, faultCodes, packed });
  if (analysis) await writeAnalysis(db, here.id, analysis);
  return true;
};

const retitle = async (db, here, arriving) => {
  const title = joinTitles([here, arriving]);
  if (title !== here.title) await updateTrip(db, here.id, { title });
};

/** Completes one stored trip, and gives `{ isExtended, route }`. */
const join = async (db, stored, arriving, { keepsRoute, pause }) => {
  const dated = isUndated(stored.trip) && !isUndated(arriving.trip) ? arriving : stored;
  const [isKept, isRemoved] = [keepsRoute(dated.trip.startedAt), hadRouteRemoved(stored)];
  const joined = await joinRecordings(stored, arriving, { mayHaveRoute: isKept && !isRemoved });
  const lacksRoute = arriving.hasRoute && !isRemoved && !stored.hasRoute;
  const unchanged = { route: lacksRoute && !isKept ? "notKept" : null };
  if (!joined.isExtended && !joined.gainsRoute && dated === stored) return unchanged;
  // Packing its recording would end it, and the rest of the drive would be lost.
  if (stored.trip.isUnderWay) throw errorOfKind("underWay", UNDER_WAY);
  if (!(await replaceBy(db, joined, { stored, arriving, dated, isRemoved, pause }))) return unchanged;
  return {
    isExtended: joined.isExtended,
    route: lacksRoute && joined.gainsRoute ? "restored" : unchanged.route,
  };
};

/** Trips are never made one. Each takes the arriving drive from its own start up to the next one's, as `[stored, share]`. */
const shareOut = (stored, arriving) => {
  const spans = stored.map((part) => {
    const [fromS, toS] = [part.samples.t[0], part.samples.t.at(-1)].map((t) => part.atS + (t ?? 0));
    return { part, fromS, toS };
  });
  const takers = [];
  for (const span of sort(spans, ({ fromS }) => fromS)) {
    const beforeS = takers.at(-1)?.toS;
    if (beforeS === undefined) takers.push({ ...span, fromS: -Infinity });
    else if (span.toS > beforeS) takers.push({ ...span, fromS: Math.max(span.fromS, beforeS + 1) });
  }
  return takers.map(({ part, fromS }, i) => {
    const toS = takers[i + 1]?.fromS ?? Infinity;
    const samples = samplesBetween(arriving.samples, { fromT: fromS, toT: toS - 1 });
    const faultCodes = arriving.faultCodes.filter(({ t }) => t >= fromS && t < toS);
    return [part, { ...arriving, samples, faultCodes }];
  });
};

/**
 * Stores an arriving drive, inside a transaction, so that each second of driving is here once. Trips that hold a part of
 * it gain the rest. `keepsRoute(startedAt)` says whether positions may be stored. The trips of `apartIds` are other drives.
 *
 * @param {Arrival} arrival
 * @returns {Promise<Merged>}
 */
export const mergeDrive = async (db, arrival, { keepsRoute = () => true, apartIds, pause } = {}) => {
  const { trip, faultCodes } = arrival;
  const namesake = await findNamesake(db, trip.id);
  if (namesake && bringsNothing(arrival, namesake)) {
    await retitle(db, namesake, trip);
    return alreadyHere(namesake);
  }
  const found = await findDrive(db, arrival, { namesake, apartIds });
  if (!found) return add(db, arrival, keepsRoute(trip.startedAt));
  const [{ trip: here, isAlongside }] = found.stored;
  if (isAlongside) return alreadyHere(here);

  const joins = [];
  for (const [stored, share] of shareOut(found.stored, { ...found.arriving, faultCodes }))
    joins.push(await join(db, stored, share, { keepsRoute, pause }));
  await retitle(db, here, trip);
  const outcome = joins.some(({ isExtended }) => isExtended) ? "extended" : "alreadyHere";
  return { outcome, tripId: here.id, route: joins.find(({ route }) => route)?.route ?? null };
};
