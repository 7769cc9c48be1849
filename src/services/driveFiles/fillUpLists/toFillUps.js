import { pairs, sum } from "d3-array";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { noonOf } from "../../../utils/calendar.js";
import { fillUpFormSchema } from "../../../utils/fillUpForm.js";
import { momentOf } from "../stamps.js";
import { createCostReader } from "./costs.js";
import { odometerOf, tripOf } from "./inOrder.js";
import { KM_IN, LITRES_IN } from "./settle.js";

const MOST_FALLING = 0.15;

const momentIn = ({ date }, { dateOrder }) => {
  const { [dateOrder]: midnightMs, timeMs, utcOffsetMin } = date;
  if (timeMs === null) return noonOf(midnightMs / millisecondsInDay);
  const wallMs = Math.floor(midnightMs + timeMs);
  return utcOffsetMin === undefined ? momentOf(wallMs) : wallMs - utcOffsetMin * millisecondsInMinute;
};

export const isSound = ({ fault, fuel }) => !fault && fuel !== "noFuel";

/** What tells one fill-up from another, for a row that has a date. */
export const figuresOf = (row, reading) => {
  const inKm = (distance) => distance && distance * KM_IN[reading.distance];
  const odometerKm = inKm(odometerOf(row, reading));
  return {
    atMs: momentIn(row, reading),
    litres: row.amount * LITRES_IN[reading.fuel],
    odometerKm,
    sinceKm: odometerKm ? null : inKm(tripOf(row, reading)),
  };
};

/** What is wrong with the whole list, so that no row of it can be trusted. A slip makes the odometer fall only once. */
const faultOfAll = (rows, list, reading) => {
  if (list.mayBeMoney && reading.priceIs !== "total" && !rows.some(({ stated }) => stated.fuel))
    return "money";
  const falls = pairs(rows.map((row) => odometerOf(row, reading)).filter(Boolean), (a, b) => b < a);
  return sum(falls) > Math.max(1, MOST_FALLING * falls.length) ? "falling" : null;
};

const faultOf = (row, reading, burnt) => {
  if (row.fuel !== burnt) return row.fuel === "noFuel" ? "noFuel" : "otherFuel";
  if (row.fault) return row.fault;
  if (!row.date?.[reading.dateOrder]) return "date";
  if (!(row.amount > 0)) return "amount";
  if (!((row.odometer ?? row.distance) >= 0)) return "odometer";
  return ["distance", "fuel"].some((kind) => row.stated[kind]?.includes(reading[kind]) === false)
    ? "unit"
    : null;
};

/**
 * The `fillUps` of one car's rows, which are oldest first, each checked by the form. The one after a row that is
 * `skipped` follows a missed fill-up, unless that row was no fuel or a sum. An `unpriced` row is kept without its cost.
 */
export const toFillUps = (rows, list, { reading, vehicle, format, nowMs }) => {
  const form = fillUpFormSchema({ format, vehicle, now: () => nowMs });
  const costOf = createCostReader(rows, list, { reading, format, costField: form.shape.cost });
  const burnt = vehicle.fuelType === "lpg" && rows.some(({ fuel }) => fuel === "lpg") ? "lpg" : "liquid";
  const typed = (quantity, metric) => (metric ? quantity.convert(metric).toFixed(4) : "");
  const [fillUps, skipped, unpriced] = [[], [], []];
  const commonFault = faultOfAll(rows.filter(isSound), list, reading);
  let isAfterGap = false;

  for (const row of rows) {
    const remark = (kind, message) => ({ kind, line: row.line, dateText: row.dateText, message });
    const fault = faultOf(row, reading, burnt) ?? commonFault;
    const figures = !fault && figuresOf(row, reading);
    const isTimed = row.date?.timeMs !== null;
    const { error } = fault
      ? {}
      : form.safeParse({
          litres: typed(format.fuel, figures.litres),
          odometerKm: typed(format.distance, figures.odometerKm),
          cost: "",
          full: row.full,
          atMs: isTimed ? figures.atMs : momentOf(row.date[reading.dateOrder]),
        });
    if (fault || error) {
      skipped.push(remark(fault ?? "form", error?.issues[0].message));
      isAfterGap ||= fault !== "noFuel" && fault !== "sum";
      continue;
    }
    const { cost, problem } = costOf(row);
    if (problem) unpriced.push(remark(problem));
    const follows = isAfterGap || row.followsMissed ? "missed" : null;
    fillUps.push({ vehicleId: vehicle.id, ...figures, full: row.full, cost, follows, isTimed });
    isAfterGap = false;
  }
  return { fillUps, skipped, unpriced };
};
