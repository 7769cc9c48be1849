import { z } from "zod";
import { MAX_NAME_LENGTH } from "../constants/vehicles.js";
import { pastMomentField } from "./fillUpForm.js";
import { isSameName } from "./vehicleName.js";

const nameField = z
  .string()
  .transform((name) => name.replace(/\s+/g, " ").trim())
  .refine((name) => !isSameName(name, ""), "Say what changed, in a few words.")
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

/** The rules of the form that marks a change to a car. They give its `name` and `atMs`. */
export const carChangeFormSchema = (now) => z.object({ name: nameField, atMs: pastMomentField(now) });
