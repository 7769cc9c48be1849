import { parseJson } from "../../../utils/json.js";
import { extentOf } from "../packing/extentOf.js";
import { packedWithoutPositions } from "../packing/packedWithoutPositions.js";
import { readPacked } from "../storedSamples.js";
import { readKeptTrack } from "../trackRepository.js";
import { readTripAlone } from "../tripRows.js";
import {
  aiReportSchema,
  faultCodesSchema,
  journeySchema,
  lastFiguresSchema,
  tripFactsSchema,
} from "./exportFormat.js";

/** The finished ones, and those whose status is unreadable. */
const AI_REPORTS = `
  SELECT id, createdAt, model, sectionsJson FROM aiReports
  WHERE trip = ? AND status NOT IN ('pending', 'refunded') ORDER BY createdAt`;

/** The columns that a `Trip` lacks. */
const UNLISTED = "awaitsRoute, formerJourneyId AS id, formerWayId AS wayId";

/** The parts of a recording that pass their checksums, and what was `lost`. */
const soundParts = (packed) => {
  if (packed && extentOf(packed)) return { packed };
  const channelsAlone = packed?.positions && { ...packed, positions: null };
  return channelsAlone && extentOf(channelsAlone)
    ? { packed: channelsAlone, lost: "route" }
    : { packed: null, lost: "recording" };
};

/**
 * The trip with this key as `{ record, lost }`: all of it that can be read, as a `TripRecord` that the import takes,
 * and the worst of what could not. Its journey is left without its name. Null for a trip that is gone, or is recording
 * and will be finished here, which it will not if `isLastChance`. Throws if its own row is unreadable.
 */
export const readTripRecord = async (storage, key, { withRoutes, isLastChance }) => {
  const { run } = storage.connection;
  const unlessItFails = (job) => run(job).catch(() => null);
  // By its key, since the index of ids may be among what is lost.
  const readOwn = (db, columns) => db.getFirstAsync(`SELECT ${columns} FROM trips WHERE key = ?`, [key]);
  const readTrip = () => run((db) => readTripAlone(db, key));

  const found = await readTrip();
  if (!found || (found.state === "recording" && !isLastChance)) return null;
  const stored = await unlessItFails(async (db) => ({
    packed: await readPacked(db, await readOwn(db, "key, storedAs")),
    track: withRoutes ? null : await readKeptTrack(db, key).catch(() => null),
  }));
  const faultCodes = parseJson((await unlessItFails((db) => readOwn(db, "faultCodes")))?.faultCodes);
  const { awaitsRoute, ...former } = (await unlessItFails((db) => readOwn(db, UNLISTED))) ?? {};
  const reportRows = await unlessItFails((db) => db.getAllAsync(AI_REPORTS, [key]));
  // Reading the rest may have met damage, whose repair marks the trip.
  const trip = await readTrip();
  if (trip?.id !== found.id) return null;

  const { packed, lost } = soundParts(stored?.packed);
  const aiReports = (reportRows ?? []).flatMap(
    (row) => aiReportSchema.safeParse({ ...row, sections: parseJson(row.sectionsJson) }).data ?? [],
  );
  const hasAllAiReports = aiReports.length === reportRows?.length;
  const damaged = Boolean(trip.damaged || lost);
  const routeRemoved = !damaged && !packed.positions && awaitsRoute === 0;
  const journey = trip.leftJourney ? former : { id: trip.journeyId, wayId: trip.wayId };
  return {
    record: {
      trip: tripFactsSchema.parse({ ...trip, damaged, routeRemoved }),
      figures: (trip.state === "complete" && lastFiguresSchema.safeParse(trip).data) || null,
      journey: journeySchema.safeParse({ ...journey, name: null }).data ?? null,
      faultCodes: faultCodesSchema.safeParse(faultCodes).data ?? [],
      aiReports,
      packed: packed && !withRoutes ? await packedWithoutPositions(packed, stored.track) : packed,
    },
    lost: lost ?? (trip.damaged ? "part" : hasAllAiReports ? null : "aiReport"),
  };
};
