import { z } from "zod";
import { FOLLOWS } from "../../shapes/fillUp.js";
import { amount, flag, id, orNull, time } from "./fields.js";

export const fillUpSchema = z.object({
  id,
  vehicleId: id,
  atMs: time,
  litres: amount.positive(),
  odometerKm: amount.nonnegative().nullable(),
  sinceKm: orNull(amount.positive()),
  full: flag,
  cost: amount.nonnegative().nullable(),
  follows: orNull(z.enum(FOLLOWS)),
  confirmed: flag.default(false),
  agreedFactor: orNull(amount.positive()),
});
