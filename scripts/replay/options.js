import { parseArgs } from "node:util";
import { FUEL_TYPES, MASS_CLASSES } from "../../src/constants/vehicles.js";
import { readKey } from "../../src/services/storage/locking/key.js";
import { averageField } from "../../src/utils/averageField.js";
import { FORMATS } from "../../src/utils/format.js";
import { displacementField } from "../../src/utils/vehicleForm.js";

const CHOICES = {
  fuel: Object.keys(FUEL_TYPES),
  mass: Object.keys(MASS_CLASSES),
  units: Object.keys(FORMATS),
};
const choiceUsage = (name) => `[--${name} ${CHOICES[name].join("|")}]`;

export const USAGE = `Usage: npm run -s replay -- [--json] ${choiceUsage("fuel")} ${choiceUsage("mass")}
         [--litres 1.6] [--phone] [--fill-ups FILE] [--average 6.5] [--change N]...
         ${choiceUsage("units")} [--ai-payload] [--export OUT] [--key KEY] FILE...
       npm run -s replay -- [--json] ${choiceUsage("units")} [--ai-payload] [--export OUT] [--key KEY] --open FILE`;

const OPTIONS = {
  json: { type: "boolean" },
  phone: { type: "boolean" },
  "ai-payload": { type: "boolean" },
  "fill-ups": { type: "string" },
  change: { type: "string", multiple: true, default: [] },
  open: { type: "string" },
  export: { type: "string" },
  key: { type: "string" },
  help: { type: "boolean", short: "h" },
  fuel: { type: "string", default: "petrol" },
  mass: { type: "string", default: "medium" },
  units: { type: "string", default: "metric" },
  average: { type: "string", default: "" },
  litres: { type: "string", default: "" },
};

const readChange = (text, fileCount) => {
  if (/^\d+$/.test(text) && text <= fileCount) return Number(text);
  throw new Error(`--change ${text}: give a whole number from 0 to ${fileCount}, the number of drive files.`);
};

export const readOptions = (args) => {
  const { values, positionals: files } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return { help: true };

  const choice = (name) => {
    const value = values[name].toLowerCase();
    if (CHOICES[name].includes(value)) return value;
    throw new Error(`--${name} ${values[name]}: choose from ${CHOICES[name].join(", ")}.`);
  };
  const typed = (name, field) => {
    const { data, error } = field.safeParse(values[name]);
    if (error) throw new Error(`--${name} ${values[name]}: ${error.issues[0].message}`);
    return data;
  };
  if (values.open && files.length) throw new Error("--open takes one file, and no drive files beside it.");
  const stray = values.open && ["fill-ups", "average", "change"].find((name) => values[name]?.length);
  if (stray) throw new Error(`--${stray} goes with drive files, not with --open.`);
  if (!values.open && !files.length) throw new Error(`Name at least one drive file.\n${USAGE}`);
  const key = values.key === undefined ? undefined : readKey(values.key);
  // Not repeated, since it may be a real key with one slip.
  if (key === null) throw new Error("--key: a key is five groups of five letters and digits.");
  if (key && !values.open && !values.export) throw new Error("--key goes with --export or --open.");

  return {
    files,
    fillUpFile: values["fill-ups"],
    changesAfter: values.change.map((text) => readChange(text, files.length)),
    open: values.open,
    exportTo: values.export,
    key,
    vehicle: {
      name: "Replay",
      fuelType: choice("fuel"),
      massClass: choice("mass"),
      displacementL: typed("litres", displacementField),
      averageLPer100: typed("average", averageField(FORMATS.metric)),
    },
    units: choice("units"),
    format: FORMATS[choice("units")],
    phone: values.phone,
    json: values.json,
    aiPayload: values["ai-payload"],
  };
};
