import { drive, hop } from "../../../../test/drives.js";
import * as analysis from "../../analysis/withoutPositions.js";
import { toColumns } from "../../shapes/channels.js";
import { packedWithoutPositions } from "./packedWithoutPositions.js";
import { packSamples } from "./packSamples.js";

jest.mock("../../analysis/withoutPositions.js");

const packed = packSamples(toColumns(drive(hop(50, 60))));

test("a damaged recording loses its positions all the same", async () => {
  const damaged = { ...packed, positions: packed.positions.slice(0, -3) };
  expect(await packedWithoutPositions(damaged)).toEqual({ channels: packed.channels, positions: null });
});

test("any other failure is passed on, since the trip's figures would go with its positions", async () => {
  analysis.withoutPositions.mockRejectedValue(new RangeError("Out of memory"));
  await expect(packedWithoutPositions(packed)).rejects.toThrow("Out of memory");
});
