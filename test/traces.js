import { SAMPLE_SCALES } from "../src/services/storage/sampleRepository.js";

/** As SQLite stores a whole number of millions: big-endian, in three bytes if it fits and else in four. */
const asStored = (whole) => {
  const bytes = Buffer.alloc(Math.abs(whole) < 2 ** 23 ? 3 : 4);
  bytes.writeIntBE(whole, 0, bytes.length);
  return bytes;
};

/** How a position would show in a file: as a sample's two integers, and as the start of either in text. */
export const tracesOfPlace = (place) =>
  ["lat", "lon"].flatMap((axis) => [
    asStored(Math.round(place[axis] * SAMPLE_SCALES[axis])),
    place[axis].toFixed(6).slice(0, -2),
  ]);
