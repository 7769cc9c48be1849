import fs from "node:fs";
import * as fc from "fast-check";
import { asFile, exportText, rewritten } from "../../../../test/exportFiles.js";
import { addCar, addTrip, newStorage } from "../../../../test/scratchTrips.js";
import { importData } from "./importData.js";

const RELEASED = fs.readFileSync("test/released/1.0.0/export.jsonl", "utf8");

let small, storage;
beforeAll(async () => {
  const from = newStorage();
  const vehicle = await addCar(from);
  for (const day of [1, 2]) await addTrip(from, vehicle, day);
  small = await exportText(from);
  storage = newStorage();
});

const expectRefusal = async (file, message) => {
  await expect(importData(storage, file)).rejects.toThrow(message);
  expect(await storage.privacy.summary()).toMatchObject({ vehicles: 0, trips: 0 });
};

describe("a bad file changes nothing", () => {
  const lastTrip = (edit) => () => rewritten(small, (records) => edit(records.at(-1)));
  const lastOldTrip = (edit) => () =>
    rewritten(RELEASED, (records) => edit(records.at(-2), records.at(-1).rows));
  const withLines = (edit) => () => edit(small.trim().split("\n")).join("\n");

  it.each([
    ["empty", () => "", "This file is empty"],
    ["a drive file", () => "t_s,lat,lon\n0,1,2\n", "not an export from this app"],
    ["another app's JSON", () => '{"logs":[],"version":1}', "not an export from this app"],
    ["a picture", () => [0xff, 0xd8, 0xff, 0xe0, 0, 0x10], "not an export from this app"],
    ["newer", () => small.replace('"version":4', '"version":5,"more":[]'), "newer version of the app"],
    ["saved again as UTF-16", () => Buffer.from(small, "utf16le"), "changed or damaged"],
    ["cut within a line", () => small.slice(0, -500), "its end is missing"],
    ["cut between lines", withLines((lines) => lines.slice(0, -1)), "its end is missing"],
    ["short of a trip", withLines((lines) => lines.toSpliced(2, 1)), "changed or damaged"],
    ["two exports in one", () => small + small, "changed or damaged"],
    [
      "without its vehicle",
      lastTrip(({ trip }) => (trip.vehicleId = "gone")),
      "line 4: its trip belongs to no",
    ],
    ["with an impossible date", lastTrip(({ trip }) => (trip.originMs = 1e17)), "trip.originMs is not valid"],
    [
      "with text for a figure",
      lastTrip(({ figures }) => (figures.idleS = "7")),
      "figures.idleS is not valid",
    ],
    [
      "with a short recording",
      lastTrip(({ packed }) => (packed.channels += "A")),
      "its samples are not valid",
    ],
    [
      "with a sign for a currency",
      () => rewritten(small, ([header]) => (header.currency = "€")),
      "line 1: currency is not",
    ],
    [
      "with too many vehicles",
      () => rewritten(small, (records) => records.splice(1, 0, ...Array(1000).fill(records[1]))),
      "more vehicles than the 1000",
    ],
    ["version 1, cut short", () => RELEASED.slice(0, -500), "its end is missing"],
    [
      "version 1, a second twice",
      lastOldTrip((_, rows) => rows.push(rows[0])),
      "line 15: its samples are not",
    ],
    [
      "version 1, text for a sample",
      lastOldTrip((_, rows) => (rows[3][2] = "north")),
      "its samples are not valid",
    ],
    ["version 1, samples missing", lastOldTrip((line) => (line.sampleLines = 2)), "its samples are missing"],
  ])("%s", (_name, content, message) => expectRefusal(asFile(content()), message));

  it("oversized, without reading it", () => expectRefusal({ size: 2.1e9 }, "larger than the 2 GB"));

  it("one endless line, without holding it all", () => {
    const opening = Buffer.from(small.slice(0, 40));
    const readBytes = async (offset, length) => (offset ? Buffer.alloc(length, "x") : opening);
    return expectRefusal({ size: 1e9, readBytes }, "one of its lines is too long");
  });

  it("with any one bit flipped", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(1e6), fc.nat(7), (place, bit) => {
        const bytes = Buffer.from(small.trim());
        bytes[place % bytes.length] ^= 1 << bit;
        return expectRefusal(asFile(bytes), /^This (export|file) /);
      }),
      { seed: 1, numRuns: 300 },
    ));
});
