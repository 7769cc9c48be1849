import { PHASES } from "../../constants/phases.js";

/** Each per-second series is one little-endian blob of scaled integers. The lowest value means unknown. */
const LAYOUTS = {
  speedKmh: { Type: Int16Array, scale: 10 },
  accelMs2: { Type: Int8Array, scale: 10 },
  gradePct: { Type: Int16Array, scale: 10 },
  fuelRateLh: { Type: Int16Array, scale: 100 },
  rpm: { Type: Int16Array, scale: 1 },
  coolantC: { Type: Int16Array, scale: 1 },
  phase: { Type: Int8Array, scale: 1 },
};
export const SERIES_NAMES = Object.keys(LAYOUTS);

export const bytesPerSecond = (name) => LAYOUTS[name].Type.BYTES_PER_ELEMENT;

const PHASE_CODES = Object.fromEntries(PHASES.map((phase, code) => [phase, code]));

const limitOf = (Type) => 2 ** (8 * Type.BYTES_PER_ELEMENT - 1) - 1;

const pack = (values, { Type, scale }) => {
  const limit = limitOf(Type);
  const packed = new Type(values.length).fill(-limit - 1);
  for (let i = 0; i < values.length; i++) {
    if (values[i] == null) continue;
    const scaled = Math.round(values[i] * scale);
    packed[i] = scaled > limit ? limit : scaled < -limit ? -limit : scaled;
  }
  return packed.every((value) => value < -limit) ? null : new Uint8Array(packed.buffer);
};

const unpack = (bytes, { Type, scale }) => {
  const limit = limitOf(Type);
  // The copy starts at offset 0, as a wider type needs.
  return Array.from(new Type(new Uint8Array(bytes).buffer), (value) =>
    value < -limit ? null : value / scale,
  );
};

/** A series that is unknown throughout takes no space. */
export const encodeSeries = (series) => {
  const numeric = { ...series, phase: series.phase.map((phase) => PHASE_CODES[phase]) };
  return Object.fromEntries(SERIES_NAMES.map((name) => [name, pack(numeric[name], LAYOUTS[name])]));
};

export const decodeSeries = (row, length) => {
  const series = Object.fromEntries(
    SERIES_NAMES.map((name) => [
      name,
      row[name] ? unpack(row[name], LAYOUTS[name]) : Array(length).fill(null),
    ]),
  );
  return { ...series, phase: series.phase.map((code) => PHASES[code] ?? null) };
};
