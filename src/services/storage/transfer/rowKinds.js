import { insertFillUp } from "../fillUpRepository.js";
import { insertVehicle } from "../vehicleRepository.js";
import { vehicleSchema } from "./exportFormat.js";
import { fillUpSchema } from "./fillUpSchema.js";

/**
 * The lines of an export other than trips, each written as `{ [kind]: row }`, in this order. A row has an `id`, by
 * which an import knows one that its `table` already holds, and all but a vehicle have a `vehicleId`.
 */
export const ROW_KINDS = {
  vehicle: {
    label: "A vehicle",
    table: "vehicles",
    schema: vehicleSchema,
    list: (storage) => storage.vehicles.list(),
    insert: insertVehicle,
  },
  fillUp: {
    label: "A fill-up",
    table: "fillUps",
    schema: fillUpSchema,
    list: (storage) => storage.fillUps.list(),
    insert: insertFillUp,
  },
};
