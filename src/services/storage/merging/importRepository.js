import { errorOfKind } from "../../../utils/errors.js";
import { packedWithoutPositions } from "../packing/packedWithoutPositions.js";
import { figuresOf, writeAnalysis } from "../reportRepository.js";
import { updateTrip } from "../sql.js";
import { newTripRow } from "../tripRepository.js";
import { CAR_DETAILS } from "../tripRows.js";
import { mergeDrive } from "./mergeDrive.js";
import { pairJourneys } from "./sameJourney.js";

const THE_VEHICLE = `SELECT id, demo, ${CAR_DETAILS} FROM vehicles WHERE id = ?`;
const MEMBERS = "SELECT id, vehicleId, journeyId, wayId, distanceKm FROM trips WHERE journeyId NOT NULL";

export const createImportRepository = (connection, { newId }) => ({
  /**
   * Takes in a log's drive with its analysis, unannounced. `options` are `mergeDrive`'s. The vehicle counts as it is by
   * then, so a report that was made for other details is stale.
   *
   * @returns {Promise<import("./mergeDrive.js").Merged>}
   */
  addDrive: async ({ facts, packed, analysis, hasExactDate }, options) => {
    const drive = {
      faultCodes: [],
      hasExactDate,
      packed: analysis.route ? packed : await packedWithoutPositions(packed),
    };
    return connection.transaction(async (db) => {
      const vehicle = await db.getFirstAsync(THE_VEHICLE, [facts.vehicle.id]);
      if (!vehicle) throw errorOfKind("vehicleGone", "The vehicle was deleted during the import.");
      const trip = {
        ...newTripRow(newId(), { ...facts, vehicle }),
        ...figuresOf(facts, analysis),
        state: "complete",
      };
      const merged = await mergeDrive(db, { ...drive, trip }, options);
      if (merged.outcome === "added") {
        await writeAnalysis(db, trip.id, analysis);
        if (CAR_DETAILS.some((name) => vehicle[name] !== (facts.vehicle[name] ?? null)))
          await updateTrip(db, trip.id, { analysisVersion: 0 });
      }
      return merged;
    });
  },

  /** As `pairJourneys`, against all that are here. */
  pairJourneys: async (arriving) =>
    pairJourneys(arriving, await connection.run((db) => db.getAllAsync(MEMBERS)), newId),
});
