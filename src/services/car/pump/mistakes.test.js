import { range, sum } from "d3-array";
import { randomLcg, randomNormal } from "d3-random";
import * as fc from "fast-check";
import {
  TRIPS_A_TANK,
  TRIP_L,
  beforeTrip,
  fiftyKm,
  fillUpAfter,
  learnFrom,
  tripsOf,
} from "../../../../test/fillUps.js";

/**
 * Sound fill-ups as they come: tanks of 24 to 48 L, a level that varies by 0.5 L, an odometer a few per cent out, tanks
 * that the weather makes up to a tenth thirstier, a partial now and then, and trips that go unrecorded.
 */
const drive = ({ seed, count, source, size, recorded }) => {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  const sums = fiftyKm(source, size);
  const odometerScale = 1.01 + 0.015 * normal();
  const [fillUps, trips] = [[], []];
  let [day, owedL] = [0, 30];
  for (const n of range(count)) {
    const full = !(count > 5 && n === 2 && random() < 0.5);
    const litres = Math.round(100 * (full ? owedL + 0.5 * normal() : owedL / 2)) / 100;
    const odometerKm = Math.round(52_000 + 50 * day * odometerScale);
    fillUps.push(fillUpAfter(n, { atMs: beforeTrip(day), litres, odometerKm, full, cost: 1.8 * litres }));
    const days = TRIPS_A_TANK - 2 + Math.floor(7 * random());
    const weather = 1 + (source ? 0.015 : 0.04) * normal();
    owedL += days * TRIP_L * weather * (source ? 1 : size) - litres;
    trips.push(...tripsOf(day + days, sums).filter((_, i) => i >= day && (i === day || random() < recorded)));
    day += days;
  }
  return { fillUps, trips, sums };
};

const swapDigits = (value, place) => {
  const digits = [...String(Math.round(value))];
  const i = place % (digits.length - 1);
  [digits[i], digits[i + 1]] = [digits[i + 1], digits[i]];
  return Number(digits.join("")) || 1;
};
const between = (low, high) => fc.nat(1000).map((n) => low + ((high - low) * n) / 1000);
const factors = fc.oneof(between(0.4, 2), fc.constantFrom(0.1, 10, 1 / 3.785, 3.785));
const mistake = (name, sizes, entriesFor) => sizes.map((size) => ({ name, size, entriesFor }));

/** Each gives what was entered in place of one fill-up. */
const MISTAKES = fc.oneof(
  mistake("missing", fc.constant(0), () => []),
  mistake("doubled", fc.constantFrom(0, 60_000, 4e7, 2e8), (fillUp, ms) => [
    fillUp,
    { ...fillUp, id: "copy", atMs: fillUp.atMs + ms },
  ]),
  mistake("doubled, with the amount rounded", fc.constant(0), (fillUp) => [
    fillUp,
    { ...fillUp, id: "copy", litres: Math.ceil(fillUp.litres) },
  ]),
  mistake("amount", factors, (fillUp, factor) => [{ ...fillUp, litres: fillUp.litres * factor }]),
  mistake("total", factors, (fillUp, factor) => [{ ...fillUp, cost: fillUp.cost * factor }]),
  mistake("reading", between(-900, 900), (fillUp, km) => [{ ...fillUp, odometerKm: fillUp.odometerKm + km }]),
  mistake("reading's digits", fc.nat(3), (fillUp, place) => [
    { ...fillUp, odometerKm: swapDigits(fillUp.odometerKm, place) },
  ]),
  mistake("reading's size", fc.constantFrom(0.008, 0.1, 1 / 1.609, 1.609, 10), (fillUp, factor) => [
    { ...fillUp, odometerKm: fillUp.odometerKm * factor },
  ]),
  mistake("no reading", fc.constant(0), (fillUp) => [{ ...fillUp, odometerKm: null }]),
  mistake("full or partial", fc.constant(0), (fillUp) => [{ ...fillUp, full: !fillUp.full }]),
  mistake("date", fc.oneof(between(-40, 40), fc.constant(-365)), (fillUp, days) => [
    { ...fillUp, atMs: fillUp.atMs + days * 864e5 },
  ]),
  mistake("mark", fc.constantFrom("missed", "newOdometer"), (fillUp, follows) => [{ ...fillUp, follows }]),
);

test.each([
  ["an adapter", "airflow", between(0.85, 1.15)],
  ["the phone alone", null, between(0.55, 1.1)],
])(
  "with %s, no one wrong, missing or doubled fill-up among five or more moves a trip by over 8%%",
  (_, source, size) => {
    const histories = fc.record({
      seed: fc.nat(),
      count: fc.constantFrom(5, 5, 6, 8, 12),
      source: fc.constant(source),
      size,
      recorded: between(0.7, 1),
    });
    fc.assert(
      fc.property(histories, MISTAKES, fc.nat(), (history, { size, entriesFor }, place) => {
        const { fillUps, trips, sums } = drive(history);
        const entered = fillUps.flatMap((fillUp, i) =>
          i === place % fillUps.length ? entriesFor(fillUp, size) : fillUp,
        );
        const [sound, mistaken] = [fillUps, entered].map((each) => learnFrom(each, sums, { trips }).tripL);
        return Math.abs(mistaken / sound - 1) <= 0.08;
      }),
      { seed: 1, numRuns: 400 },
    );
  },
);

test("sound fill-ups are seldom marked", () => {
  const marked = range(100).map((seed) => {
    const { fillUps, trips, sums } = drive({
      seed,
      count: 9,
      source: seed % 2 ? "airflow" : null,
      size: 0.9,
      recorded: 0.8,
    });
    const { doubts, verdicts } = learnFrom(fillUps, sums, { trips });
    return verdicts.filter((verdict) => verdict !== "counts").length + Object.keys(doubts).length;
  });
  expect(sum(marked)).toBeLessThan(0.01 * 800);
});
