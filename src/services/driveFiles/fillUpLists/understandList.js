import { millisecondsInDay } from "date-fns/constants";
import { dayOf } from "../../../utils/calendar.js";
import { pastMomentField } from "../../../utils/fillUpForm.js";
import { inOrder, odometerOf, tripOf } from "./inOrder.js";
import { carsIn, dateOrdersOf, distanceKindsOf, isOpenDate, priceKindsOf, unitsOf } from "./settle.js";
import { figuresOf, isSound, toFillUps } from "./toFillUps.js";

/**
 * Reads a list for `vehicle`, by what the file settles, then by the driver's `answers`, and else in the likeliest way.
 * `countHere(fillUps)` is how many of them the vehicle has already.
 *
 * @param {import("../../shapes/fillUpList.js").FillUpList} list
 * @returns {Omit<import("../../shapes/fillUpList.js").ListPreview, "list" | "newCount" | "lPer100">}
 */
export const understandList = (list, { vehicle, format, nowMs, answers = {}, countHere }) => {
  const [reading, questions] = [{}, []];
  const settle = (kind, open, example) => {
    const options = [...new Set(open)];
    const answer = options.includes(answers[kind]) ? answers[kind] : null;
    if (options.length > 1) questions.push({ kind, options, answer, example });
    reading[kind] = answer ?? options[0];
  };

  const cars = carsIn(list.rows, vehicle.name);
  settle("car", cars.length ? cars : [""]);
  const names = new Set(cars.map((car) => car.toLowerCase()));
  const own = list.rows.flatMap((row) => {
    if (!names.has(row.car.toLowerCase()))
      return cars.length > 1 && row.date ? { ...row, fault: "car" } : row;
    return row.car.toLowerCase() === reading.car.toLowerCase() ? row : [];
  });

  const todayMs = dayOf(nowMs) * millisecondsInDay;
  settle(
    "dateOrder",
    dateOrdersOf(own.filter(isSound), list, { format, todayMs }),
    own.find(isOpenDate)?.dateText,
  );
  // A mistyped year says nothing of where a row belongs.
  const pastDay = pastMomentField(() => todayMs);
  const days = new Map(own.map((row) => [row, pastDay.safeParse(row.date?.[reading.dateOrder]).data]));
  const ordered = () =>
    inOrder(own, { dayOf: (row) => days.get(row), reading, isNewestFirst: list.isNewestFirst });

  settle(
    "distanceIs",
    distanceKindsOf(ordered().filter(isSound), list),
    own.find(({ distance }) => distance)?.distance,
  );
  const rows = ordered();
  const sound = rows.filter((row) => isSound(row) && days.get(row));

  const units = unitsOf(sound, list, {
    reading,
    format,
    countHere: (some) => countHere(sound.map((row) => figuresOf(row, { ...reading, ...some }))),
  });
  const distance = sound.map((row) => odometerOf(row, reading) ?? tripOf(row, reading)).find(Boolean);
  settle(
    "fuel",
    units.map(({ fuel }) => fuel),
    sound.find(({ amount }) => amount)?.amount,
  );
  const withFuel = units.filter(({ fuel }) => fuel === reading.fuel).map((each) => each.distance);
  settle("distance", distance ? withFuel : withFuel.slice(0, 1), distance);
  settle("priceIs", priceKindsOf(sound, list, { reading, format }), sound.find(({ price }) => price)?.price);

  return { questions, reading, ...toFillUps(rows, list, { reading, vehicle, format, nowMs }) };
};
