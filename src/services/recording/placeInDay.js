import { group } from "d3-array";
import { startOfDay } from "date-fns/startOfDay";
import { dayOf, noonOf } from "../../utils/calendar.js";

const startOf = (day) => startOfDay(noonOf(day)).getTime();

/** Puts each of `others` that has a reading before the first of `listed` that reads more. */
const among = (listed, others) => {
  const waiting = listed.some(({ odometerKm }) => odometerKm)
    ? others.filter(({ odometerKm }) => odometerKm)
    : [];
  const merged = [];
  for (const fillUp of listed) {
    while (waiting[0]?.odometerKm < fillUp.odometerKm) merged.push(waiting.shift());
    merged.push(fillUp);
  }
  return [...merged, ...waiting];
};

/**
 * The moment of each of `listed`, which are oldest first, as a map. Those that have only a date are spread evenly between
 * that day's other fill-ups, in the order of the odometer, and before `nowMs`. `twins` has the one `here` that each is.
 *
 * @param {import("../shapes/fillUpList.js").ListedFillUp[]} listed
 */
export const placeInDay = (listed, { here, twins, nowMs }) => {
  const byDay = (fillUps) => group(fillUps, ({ atMs }) => dayOf(atMs));
  const twinned = new Set(twins.values());
  const others = byDay(here.filter((fillUp) => !twinned.has(fillUp)));
  const moments = new Map();
  for (const [day, ofDay] of byDay(listed)) {
    const endMs = Math.min(nowMs, startOf(day + 1));
    let [fromMs, untimed] = [startOf(day), []];
    const spreadUpTo = (toMs) => {
      const stepMs = (toMs - fromMs) / (untimed.length + 1);
      untimed.forEach((fillUp, i) => moments.set(fillUp, Math.floor(fromMs + (i + 1) * stepMs)));
      [fromMs, untimed] = [toMs, []];
    };
    for (const fillUp of among(ofDay, others.get(day) ?? [])) {
      const { atMs, isTimed = true } = twins.get(fillUp) ?? fillUp;
      if (!isTimed) untimed.push(fillUp);
      else if (atMs >= fromMs && atMs <= endMs) spreadUpTo(atMs);
    }
    spreadUpTo(endMs);
  }
  return new Map(listed.map((fillUp) => [fillUp, moments.get(fillUp) ?? fillUp.atMs]));
};
