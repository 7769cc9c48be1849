// Hand-built drives whose fuel follows the work that the car does.
import { change, drive, steady, withEngine } from "./drives.js";
import { repeat } from "./series.js";

export const withFuel = (speeds, readings = () => ({})) =>
  drive(
    speeds,
    withEngine(({ t, gpsSpeedKmh: kmh }) => {
      const workLh = kmh / 80 + (kmh / 68) ** 3 + (((speeds[t + 1] ?? kmh) - kmh) * kmh) / 26;
      const engine = { rpm: kmh ? 1800 : 800, fuelRateLh: Math.max(0, 1 + workLh), coolantC: 90 };
      return { ...engine, ...readings(engine, kmh) };
    }),
  );

export const fastRoad = (kmh, seconds) => [
  0,
  ...change(0, kmh, 45),
  ...steady(kmh, seconds),
  ...change(kmh, 0, 45),
];

/** A road at 60 km/h with so many needless slowdowns. */
export const dips = (count, seconds) =>
  withFuel([
    ...change(0, 60, 15),
    ...repeat(count, [...change(60, 35, 6), ...change(35, 60, 10), ...steady(60, 10)]),
    ...steady(60, seconds - 26 * count),
    ...change(60, 0, 15),
  ]);
