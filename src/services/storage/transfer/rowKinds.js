import { insertCarChange } from "../carChangeRepository.js";
import { insertFillUp } from "../fillUpRepository.js";
import { pairCarChanges } from "../merging/sameCarChange.js";
import { pairFillUps } from "../merging/sameFillUp.js";
import { pairVehicles } from "../merging/sameVehicle.js";
import { insertVehicle, vehicleToRow } from "../vehicleRepository.js";
import { carChangeSchema, vehicleSchema } from "./exportFormat.js";
import { fillUpSchema } from "./fillUpSchema.js";

/**
 * The lines of an export other than trips, each written as `{ [kind]: row }`, in this order. A row has an `id`, and all
 * but a vehicle have a `vehicleId`. `pair` knows the rows that were entered on both phones, under other ids. Such a row
 * takes those `optional` fields that were left empty here. Any row that is here takes the `needed` ones, whole, if the first
 * is empty, and likewise its `money`, which is in the file's currency. `toRow` makes columns of fields that are lists.
 */
export const ROW_KINDS = {
  vehicle: {
    label: "A vehicle",
    plural: "vehicles",
    table: "vehicles",
    maxCount: 1000,
    schema: vehicleSchema,
    list: (storage) => storage.vehicles.list(),
    insert: insertVehicle,
    toRow: vehicleToRow,
    pair: pairVehicles,
    optional: ["tankL"],
    needed: ["averageLPer100", "averageAtMs", "earlierAverages", "agreedFactor"],
    money: "pricePerL",
  },
  fillUp: {
    label: "A fill-up",
    plural: "fill-ups",
    table: "fillUps",
    maxCount: 100_000,
    schema: fillUpSchema,
    list: (storage) => storage.fillUps.list(),
    insert: insertFillUp,
    pair: pairFillUps,
    optional: ["odometerKm", "sinceKm", "follows", "confirmed", "agreedFactor"],
    money: "cost",
  },
  carChange: {
    label: "A change to a car",
    plural: "changes to cars",
    table: "carChanges",
    maxCount: 10_000,
    schema: carChangeSchema,
    list: (storage) => storage.carChanges.list(),
    insert: insertCarChange,
    pair: pairCarChanges,
    optional: [],
  },
};
