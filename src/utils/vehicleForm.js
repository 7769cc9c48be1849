import { z } from "zod";
import {
  DISPLACEMENT_RANGE_L,
  FUEL_TYPES,
  MASS_CLASSES,
  MAX_NAME_LENGTH,
  TANK_RANGE_L,
} from "../constants/vehicles.js";

const CC_PER_LITRE = 1000;
const TYPED_VOLUME = /^(\d+[.,]?\d*|[.,]\d+)\s*(l|lit(?:re|er)s?|gal(?:lons?)?|cc)?$/i;

/** An optional volume as people type it: "1.6", "1,6" or "1.6 L". `problemWith` names what is wrong with a number. */
const typedVolume = (example, problemWith) =>
  z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === "") return null;
      const [, digits, unit] = TYPED_VOLUME.exec(text) ?? [];
      const value = Number(digits?.replace(",", "."));
      const message = digits
        ? problemWith(value, unit?.toLowerCase())
        : `Enter a number, such as ${example}.`;
      if (message) context.addIssue({ code: "custom", message });
      return value;
    });

const within = (value, { min, max }) => value >= min && value <= max;

/** Typed text to litres, or to null when it is empty. */
export const displacementField = typedVolume("1.6", (value) => {
  if (within(value, DISPLACEMENT_RANGE_L)) return null;
  const litres = value / CC_PER_LITRE;
  if (within(litres, DISPLACEMENT_RANGE_L))
    return `Enter litres, not cc: ${value} cc is ${litres.toFixed(1)} litres.`;
  return `Enter a size from ${DISPLACEMENT_RANGE_L.min} to ${DISPLACEMENT_RANGE_L.max.toFixed(1)} litres.`;
});

const tankField = ({ fuel }) => {
  const range = {
    min: Math.floor(fuel.convert(TANK_RANGE_L.min)),
    max: Math.ceil(fuel.convert(TANK_RANGE_L.max)),
  };
  return typedVolume(Math.round(fuel.convert(50)), (value, unit) => {
    if (unit && !unit.startsWith(fuel.unit.toLowerCase()))
      return `Enter the size in ${fuel.unit}, or change the units in Settings.`;
    return within(value, range) ? null : `Enter a size from ${range.min} to ${range.max} ${fuel.unit}.`;
  }).transform((shown) => shown && shown / fuel.convert(1));
};

/** The form's rules. It takes the typed text, with the tank in the driver's units, and gives a vehicle's fields. */
export const vehicleFormSchema = (format) =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, "Give the vehicle a name.")
      .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
    fuelType: z.enum(Object.keys(FUEL_TYPES)),
    massClass: z.enum(Object.keys(MASS_CLASSES)),
    displacementL: displacementField,
    tankL: tankField(format),
  });

export const vehicleFormValues = (vehicle, format) => ({
  name: vehicle?.name ?? "",
  fuelType: vehicle?.fuelType ?? "petrol",
  massClass: vehicle?.massClass ?? "medium",
  displacementL: String(vehicle?.displacementL ?? ""),
  tankL: vehicle?.tankL ? String(Number(format.fuel.convert(vehicle.tankL).toFixed(2))) : "",
});
