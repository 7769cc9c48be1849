import { movedBy } from "../../utils/geo.js";

/** From a village in central France to work in town. `lightsM` count from the start of their section. */
const SECTIONS = [
  { metres: 1800, limitKmh: 48, bendM: 700, swingRad: 0.5, lightsM: [700, 1400] },
  { metres: 2600, limitKmh: 66, bendM: 1500, swingRad: 0.8, lightsM: [] },
  { metres: 4200, limitKmh: 84, bendM: 2800, swingRad: 0.6, lightsM: [4150] },
  { metres: 9000, limitKmh: 96, bendM: 9000, swingRad: 0.35, lightsM: [] },
  { metres: 1900, limitKmh: 75, bendM: 2400, swingRad: 0.7, lightsM: [] },
  { metres: 2500, limitKmh: 47, bendM: 900, swingRad: 0.6, lightsM: [300, 1000, 1800] },
];
const HOME = { lat: 46.42, lon: 2.61 };
export const STEP_M = 10;
const TURN = 2 * Math.PI;

/** One hill on the country road, and a gentle roll throughout. Home and work lie at about the same height. */
const heightM = (alongM) =>
  240 + 55 * Math.exp(-(((alongM - 5200) / 1100) ** 2)) + 4 * Math.sin((TURN * alongM) / 3650);

export const layOutCommute = () => {
  const points = [];
  let [position, bendRad] = [HOME, 0];
  for (const { metres, limitKmh, bendM, swingRad, lightsM } of SECTIONS) {
    for (let sectionM = 0; sectionM < metres; sectionM += STEP_M) {
      const alongM = points.length * STEP_M;
      points.push({ ...position, heightM: heightM(alongM), limitKmh, hasLight: lightsM.includes(sectionM) });
      bendRad += (TURN * STEP_M) / bendM;
      const headingRad = 0.5 + alongM / 14_000 + swingRad * Math.sin(bendRad);
      position = movedBy(position, STEP_M * Math.cos(headingRad), STEP_M * Math.sin(headingRad));
    }
  }
  return points;
};

/**
 * A road through `points` of `{ lat, lon, heightM, limitKmh, hasLight }`, which are `STEP_M` apart. `placeAt(alongM)`
 * gives `{ lat, lon, heightM, gradePct, limitKmh }`, and `lightsM` are the distances of its traffic lights.
 */
export const roadOf = (points) => {
  const placeAt = (alongM) => {
    const index = Math.min(points.length - 2, Math.floor(alongM / STEP_M));
    const [before, after] = [points[index], points[index + 1]];
    const between = (name) => before[name] + (after[name] - before[name]) * (alongM / STEP_M - index);
    return {
      lat: between("lat"),
      lon: between("lon"),
      heightM: between("heightM"),
      gradePct: (100 * (after.heightM - before.heightM)) / STEP_M,
      limitKmh: before.limitKmh,
    };
  };
  return {
    lengthM: (points.length - 1) * STEP_M,
    lightsM: points.flatMap(({ hasLight }, index) => (hasLight ? index * STEP_M : [])),
    placeAt,
  };
};
