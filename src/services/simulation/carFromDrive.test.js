import { carFromDrive } from "./carFromDrive.js";

const ORIGIN_MS = 5_000_000;
const at = (tS) => ORIGIN_MS + tS * 1000;
const car = carFromDrive(
  [
    { tS: 10, rpm: 2000 },
    { tS: 0, rpm: 1000, lat: 48 },
    { tS: 10, rpm: 2000 },
    { tS: 20.5, rpm: 3000, mafGs: 4 },
    { tS: 22.5, rpm: 3000, mafGs: 8 },
  ],
  ORIGIN_MS,
);

test("interpolates between readings up to 10 s apart, in any order of rows and of asking", () => {
  expect([21.5, 2.5, 10].map((tS) => car.read("rpm", at(tS)))).toEqual([3000, 1250, 2000]);
});

test("answers nothing across a longer hole, before a column begins, or after the drive", () => {
  expect([car.read("rpm", at(15)), car.read("mafGs", at(5)), car.read("rpm", at(23))]).toEqual([
    null,
    null,
    null,
  ]);
  expect([5, 15, 23].map((tS) => car.isOn(at(tS)))).toEqual([true, false, false]);
});

test("is already running before the drive, with the values that it starts on", () => {
  expect([car.isOn(at(-8)), car.read("rpm", at(-8)), car.read("mafGs", at(-8))]).toEqual([true, 1000, null]);
});

test("lacks the columns that are empty, and is no car with none", () => {
  expect(car.peaks).toEqual({ rpm: 3000, mafGs: 8 });
  expect(carFromDrive([{ tS: 0, lat: 48, lon: 9 }], ORIGIN_MS)).toBeNull();
});
