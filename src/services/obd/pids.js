import { CHANNELS } from "../shapes/channels.js";

const word = (bytes, at) => bytes[at] * 256 + bytes[at + 1];
const byte = (bytes, at) => bytes[at];
const percent = (bytes, at) => (bytes[at] * 100) / 255;
const celsius = (bytes, at) => bytes[at] - 40;
const trim = (bytes, at) => (bytes[at] * 100) / 128 - 100;
const wordOver = (divisor) => (bytes, at) => word(bytes, at) / divisor;

const airFromSensors = (bytes, at) => {
  const present = bytes[at] & 3;
  if (!present) return null;
  return ((present & 1 ? word(bytes, at + 1) : 0) + (present & 2 ? word(bytes, at + 3) : 0)) / 32;
};
const firstCoolantSensor = (bytes, at) => (bytes[at] & 1 ? celsius(bytes, at + 1) : null);

const feeds = (field) => ({ field, min: CHANNELS[field].min, max: CHANNELS[field].max });
const AIR_FLOW = feeds("mafGs");
const COOLANT = feeds("coolantC");
// A lambda of 0 means that the sensor is not ready. The car may stretch this scale, so it has limits of its own.
const LAMBDA = { field: "lambda", decode: wordOver(32768), min: 0.001, max: 2, scaledBy: "4F" };
export const VOLTAGE = feeds("voltageV");

/**
 * Mode 01 values. `decode` gives the value on the standard's default scale, or null where the car says
 * that it has none. Outside `min` and `max` a value is no measurement: units fill in FF when they lack one.
 * `field` is the sample field that it feeds.
 */
export const PIDS = {
  "01": { size: 4, decode: (bytes, at) => bytes[at] & 0x7f },
  "03": { size: 2, decode: byte, ...feeds("fuelStatus") },
  "04": { size: 1, decode: percent, ...feeds("engineLoadPct") },
  "05": { size: 1, decode: celsius, ...COOLANT },
  "06": { size: 1, decode: trim },
  "07": { size: 1, decode: trim },
  "0B": { size: 1, decode: byte, ...feeds("mapKpa"), scaledBy: "4F" },
  "0C": { size: 2, decode: wordOver(4), ...feeds("rpm") },
  "0D": { size: 1, decode: byte, ...feeds("wheelSpeedKmh") },
  "0E": { size: 1, decode: (bytes, at) => bytes[at] / 2 - 64 },
  "0F": { size: 1, decode: celsius, ...feeds("intakeC") },
  10: { size: 2, decode: wordOver(100), ...AIR_FLOW, scaledBy: "50" },
  11: { size: 1, decode: percent },
  24: { size: 4, ...LAMBDA },
  34: { size: 4, ...LAMBDA },
  42: { size: 2, decode: wordOver(1000), ...VOLTAGE },
  44: { size: 2, ...LAMBDA },
  // These two give the factors by which the car stretches the default scales; a 0 leaves one alone.
  "4F": {
    size: 4,
    decode: (bytes, at) => ({ lambda: bytes[at] / 2 || 1, mapKpa: (bytes[at + 3] * 10) / 255 || 1 }),
  },
  50: { size: 4, decode: (bytes, at) => ({ mafGs: (bytes[at] * 10) / 655.35 || 1 }) },
  51: { size: 1, decode: byte },
  52: { size: 1, decode: percent, ...feeds("ethanolPct") },
  "5E": { size: 2, decode: wordOver(20), ...feeds("fuelRateLh") },
  66: { size: 5, decode: airFromSensors, ...AIR_FLOW },
  67: { size: 3, decode: firstCoolantSensor, ...COOLANT },
  "9D": { size: 4, decode: wordOver(50), field: "fuelRateLh", min: 0, max: 80, inGramsPerS: true },
};

/** Each of these lists which of the next 32 PIDs the car has. The last reaches 9D. */
export const LIST_PIDS = ["00", "20", "40", "60", "80"];

export const isMeasurement = ({ min, max }, value) => value != null && !(value < min || value > max);

export const HEX_BYTES = Array.from({ length: 256 }, (_, value) =>
  value.toString(16).toUpperCase().padStart(2, "0"),
);
