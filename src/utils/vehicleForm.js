import { z } from "zod";
import {
  DISPLACEMENT_RANGE_L,
  FUEL_TYPES,
  MASS_CLASSES,
  MAX_NAME_LENGTH,
  TANK_RANGE_L,
} from "../constants/vehicles.js";
import { averageField, averageValues } from "./averageField.js";
import { priceField, priceText } from "./fillUpForm.js";
import { textOf, typedNumber, typedQuantity } from "./typedNumber.js";
import { UNIT_WORDS } from "./units.js";
import { isSameName } from "./vehicleName.js";

const CC_PER_LITRE = 1000;
const CC_WORDS = ["cc", "ccm", "cm³"];

const within = (value, { min, max }) => value >= min && value <= max;

/** Typed text to litres, or to null when it is empty. */
export const displacementField = typedNumber({
  example: 1.6,
  hasThirdDecimal: true,
  words: [...UNIT_WORDS.L.typed, ...CC_WORDS],
  otherWord: "Enter the engine size in litres, such as 1.6.",
  problemWith: (value, word) => {
    const litres = value / CC_PER_LITRE;
    if (within(litres, DISPLACEMENT_RANGE_L))
      return `Enter litres, not cc: ${value} cc is ${litres.toFixed(1)} litres.`;
    if (CC_WORDS.includes(word)) return "Enter litres, not cc.";
    return within(value, DISPLACEMENT_RANGE_L)
      ? null
      : `Enter a size from ${DISPLACEMENT_RANGE_L.min} to ${DISPLACEMENT_RANGE_L.max.toFixed(1)} litres.`;
  },
});

const tankField = ({ fuel }) => {
  const range = {
    min: Math.floor(fuel.convert(TANK_RANGE_L.min)),
    max: Math.ceil(fuel.convert(TANK_RANGE_L.max)),
  };
  return typedQuantity(fuel, {
    noun: "size",
    example: 50,
    hasThirdDecimal: true,
    problemWith: (_litres, shown) =>
      within(shown, range) ? null : `Enter a size from ${range.min} to ${range.max} ${fuel.unit}.`,
  });
};

const nameTaken = ({ name, archived }) =>
  archived
    ? `An archived vehicle is called “${name}”. Choose another name, or unarchive it.`
    : `You already have a vehicle called “${name}”. Choose another name.`;

/** A vehicle may keep a name that it already shares with one of the `others`. */
const nameField = ({ vehicle, others = [] }) =>
  z
    .string()
    .trim()
    .refine((name) => !isSameName(name, ""), "Give the vehicle a name.")
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
    .superRefine((name, context) => {
      const twin = others.find((other) => isSameName(name, other.name));
      if (twin && !(vehicle && isSameName(name, vehicle.name))) context.addIssue(nameTaken(twin));
    });

/**
 * The form's rules. It takes the typed text, with the tank and the average in the driver's units, and gives a vehicle's fields.
 * `garage` is `{ vehicle, others }`: the one that is edited, if any, and the driver's other vehicles.
 */
export const vehicleFormSchema = (format, garage = {}) =>
  z.object({
    name: nameField(garage),
    fuelType: z.enum(Object.keys(FUEL_TYPES)),
    massClass: z.enum(Object.keys(MASS_CLASSES)),
    displacementL: displacementField,
    tankL: tankField(format),
    averageLPer100: averageField(format),
    pricePerL: priceField(format),
  });

export const vehicleFormValues = (vehicle, format) => ({
  name: vehicle?.name ?? "",
  fuelType: vehicle?.fuelType ?? "petrol",
  massClass: vehicle?.massClass ?? "medium",
  displacementL: String(vehicle?.displacementL ?? ""),
  tankL: textOf(vehicle?.tankL && format.fuel.convert(vehicle.tankL), 2),
  ...averageValues(vehicle?.averageLPer100, format),
  pricePerL: priceText(vehicle?.pricePerL, format),
});
