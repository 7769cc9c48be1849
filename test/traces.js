import { SAMPLE_SCALES } from "../src/services/storage/sampleRepository.js";

/** How a position would show in a file: as SQLite stores a sample's two integers, and as text. */
export const tracesOfPlace = (place) =>
  ["lat", "lon"].flatMap((axis) => {
    const stored = Buffer.alloc(4);
    stored.writeInt32BE(Math.round(place[axis] * SAMPLE_SCALES[axis]));
    return [stored, place[axis].toFixed(6).slice(0, -2)];
  });
