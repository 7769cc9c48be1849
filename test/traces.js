import fs from "node:fs";
import path from "node:path";
import { CHANNELS } from "../src/services/shapes/channels.js";

/** As SQLite stores a whole number of millions: big-endian, in three bytes if it fits and else in four. */
const asStored = (whole) => {
  const bytes = Buffer.alloc(Math.abs(whole) < 2 ** 23 ? 3 : 4);
  bytes.writeIntBE(whole, 0, bytes.length);
  return bytes;
};

/** How a position would show in a file: as a sample's two integers, and as the start of either in text. */
export const tracesOfPlace = (place) =>
  ["lat", "lon"].flatMap((axis) => [
    asStored(Math.round(place[axis] * CHANNELS[axis].scale)),
    place[axis].toFixed(6).slice(0, -2),
  ]);

/**
 * How a packed part would show in a file: where latitude and longitude begin, and pieces from all along it. Those that
 * repeat themselves could be any trip's, and are left out. So are the steps of height, which a trip keeps.
 */
export const tracesOfPacked = (text) => {
  const pieces = text.replace(/ altM,\S+/, "").match(/[A-Za-z0-9+/]{48}/g) ?? [];
  return [
    ...(text.match(/ (lat|lon),\S{48}/g) ?? []),
    ...pieces.filter((piece, i) => i % 4 === 0 && new Set(piece).size > 20),
  ];
};

/** Those of `traces` that are in any file of a folder. */
export const foundIn = (folder, traces) => {
  const bytes = Buffer.concat(fs.readdirSync(folder).map((name) => fs.readFileSync(path.join(folder, name))));
  return traces.filter((trace) => bytes.includes(trace));
};

/** A number with a fraction, as SQLite writes it. */
export const bytesOfReal = (value) => {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
};

const MOST_PIECES = 12;

/** How a value that is written to SQLite would show in its file. One that is too short to tell from chance gives none. */
export const tracesOfValue = (value) => {
  if (typeof value === "string") {
    const pieces = value.match(/[\w+/.-]{7,48}/g) ?? [];
    return pieces.filter((_, i) => i % Math.ceil(pieces.length / MOST_PIECES) === 0);
  }
  if (typeof value !== "number") return [];
  if (!Number.isInteger(value)) return [bytesOfReal(value)];
  return Math.abs(value) < 2 ** 23 ? [] : [Buffer.from(Int32Array.of(value % 2 ** 32).buffer).reverse()];
};
