import { z } from "zod";
import { amount, flag, id, time } from "./fields.js";

export const fillUpSchema = z.object({
  id,
  vehicleId: id,
  atMs: time,
  litres: amount.positive(),
  odometerKm: amount.nonnegative(),
  full: flag,
  cost: amount.nonnegative().nullable(),
});
