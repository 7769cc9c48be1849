import * as fc from "fast-check";
import { LOOK_ALIKE_LISTS, inventFillUps } from "../../../../scripts/lib/lookAlikeLists.js";
import { createFormat } from "../../../utils/format.js";
import { MAX_FILL_UPS } from "../limits.js";
import { readList } from "./readList.js";
import { understandList } from "./understandList.js";

const NOW_MS = new Date(2026, 0, 20, 9).getTime();
const [MILE, US_GALLON, UK_GALLON] = [1.609344, 3.785412, 4.54609];

const read = (lines, { units = "metric", currency = "EUR", vehicle, answers } = {}) =>
  understandList(readList([lines].flat().join("\n")), {
    vehicle: { id: "golf", name: "Golf", fuelType: "petrol", tankL: null, ...vehicle },
    format: createFormat(units, currency),
    nowMs: NOW_MS,
    answers,
    countHere: () => 0,
  });
const asked = ({ questions }) => Object.fromEntries(questions.map(({ kind, options }) => [kind, options]));
const column = ({ fillUps }, field) => fillUps.map((fillUp) => fillUp[field]);
const near = (...values) => values.map((value) => (value === null ? null : expect.closeTo(value, 1)));
const days = (result) => column(result, "atMs").map((ms) => new Date(ms).toDateString().slice(4));
const linesIn = (remarks) => remarks.map(({ line, kind }) => `${line} ${kind}`);

describe.each(Object.entries(LOOK_ALIKE_LISTS))("%s", (_, write) => {
  test("gives any history back with no question, and keeps no place", () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 25 }), fc.nat(), fc.nat(40), (count, seed, daysApart) => {
        const truth = inventFillUps(count, { seed, daysApart });
        const result = read(write(truth));
        expect(result).toMatchObject({ questions: [], skipped: [], unpriced: [] });
        expect(days(result)).toEqual(days({ fillUps: truth }));
        expect(column(result, "full")).toEqual(truth.map(({ full }) => full));
        result.fillUps.forEach(({ litres, cost, odometerKm, sinceKm }, i) => {
          expect([litres, cost]).toEqual(near(truth[i].litres, truth[i].cost));
          expect(odometerKm ?? sinceKm).toBeCloseTo(truth[i][odometerKm ? "odometerKm" : "sinceKm"], 0);
        });
        expect(JSON.stringify(readList(write(truth)))).not.toMatch(/Mill Lane|48[.,]137|teuer|note/);
      }),
      { seed: 21, numRuns: 25 },
    ));

  test("damaged anywhere, it is refused with a cause or gives only possible fill-ups", () => {
    const text = write(inventFillUps(6));
    const junk = fc.constantFrom("", '"', ",", ";", "\n", "-", "9999", "1e99", "x", "€", "/", "__proto__");
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(12), junk, (at, length, put) => {
        const damaged = text.slice(0, at) + put + text.slice(at + length);
        try {
          if (!readList(damaged)) return;
        } catch (error) {
          return void expect(error.message).toMatch(/Line \d+: /);
        }
        for (const { litres, atMs, cost, odometerKm } of read(damaged).fillUps) {
          expect([litres > 0 && litres <= 300, atMs < NOW_MS, odometerKm >= 0]).toEqual([true, true, true]);
          expect(cost / litres).toBeLessThan(10);
        }
      }),
      { seed: 21, numRuns: 150 },
    );
  });
});

describe("units", () => {
  const fuelio = (codes, header, consumption) => [
    "## Vehicle",
    "Name,DistUnit,FuelUnit,ConsumptionUnit",
    `Blue,${codes}`,
    "## Log",
    `Data,${header},Full,Price (optional),Missed`,
    `2025-02-01,1400,10,${consumption},1,,0`,
    "2025-01-01,1000,12,,1,,0",
  ];

  test("Fuelio's two statements are held against its consumption, and else asked about", () => {
    const header = "Odo (km),Fuel (litres),l/100km (optional)";
    expect(read(fuelio("1,1,1", header, "2.5"))).toMatchObject({
      questions: [],
      reading: { distance: "km", fuel: "L" },
    });
    const inMpg = read(fuelio("1,1,1", header, "40.0"));
    expect(asked(inMpg)).toEqual({});
    expect(inMpg.fillUps[1]).toMatchObject({
      litres: expect.closeTo(10 * US_GALLON),
      odometerKm: 1400 * MILE,
    });
    expect(asked(read(fuelio("1,1,1", header, "")))).toEqual({
      fuel: ["L", "usGal"],
      distance: ["km", "mi"],
    });
  });

  test("names that the consumption contradicts are asked about", () =>
    expect(asked(read(fuelio("1,1,1", "Odo (mi),Fuel (us gallons),mpg", "151.4"))).fuel).toEqual([
      "usGal",
      "L",
    ]));

  test("Fuelly's gallon is asked for, the driver's own first, since mpg fits both", () => {
    const lines = [
      "mpg, odometer, miles, gallons, price, fuelup_date",
      "40,1400,400,10,6.5,2025-02-01",
      "0,1000,0,9,6.5,2025-01-01",
    ];
    expect(asked(read(lines, { units: "us" }))).toEqual({ fuel: ["usGal", "ukGal"] });
    expect(asked(read(lines, { units: "uk" }))).toEqual({ fuel: ["ukGal", "usGal"] });
    const answered = read(lines, { answers: { fuel: "ukGal" } });
    expect(column(answered, "litres")).toEqual(near(9 * UK_GALLON, 10 * UK_GALLON));
    expect(column(answered, "cost")).toEqual([58.5, 65]);
  });

  test("Spritmonitor's English header names none, and its consumption does", () => {
    const lines = (consumption) => [
      "Date;Odometer;Trip;Quantity;Total price;Currency;Type;Fuel;Consumption",
      `01.02.2025;1600,00;600,00;39,00;70,00;EUR;1;7;${consumption}`,
      "01.01.2025;1000,00;;40,00;70,00;EUR;3;7;",
    ];
    expect(read(lines("6,50"))).toMatchObject({ questions: [], reading: { distance: "km", fuel: "L" } });
    expect(Object.keys(asked(read(lines(""))))).toEqual(["fuel", "distance"]);
  });

  test("they can stand in the cells, and a row in another is skipped", () => {
    const lines = ["Date,Odometer,Fuel", "2025-01-01,1000 mi,40 L", "2025-02-01,1400 mi,41.5 l"];
    expect(read(lines)).toMatchObject({
      questions: [],
      fillUps: [{ litres: 40 }, { odometerKm: 1400 * MILE }],
    });
    expect(linesIn(read(["Date,Litres", "2025-01-01,40", "2025-02-01,9 gal"]).skipped)).toEqual(["3 unit"]);
  });

  test("a column named for its unit alone is the odometer or the trip meter, by its figures", () => {
    const lines = (...kms) => ["Date,km,Litres", ...kms.map((km, i) => `2025-0${i + 1}-01,${km},40`)];
    expect(read(lines(52_000, 52_600, 53_150))).toMatchObject({
      questions: [],
      reading: { distanceIs: "odometer" },
    });
    expect(column(read(lines(610, 580, 595)), "sinceKm")).toEqual([610, 580, 595]);
    expect(asked(read(lines(15, 500, 1100)))).toEqual({ distanceIs: ["odometer", "trip"] });
  });
});

describe("dates", () => {
  const dated = (dates, options) =>
    read(["Date;Odometer (km);Litres", ...dates.map((date, i) => `${date};${1000 + 500 * i};40`)], options);

  test.each([
    "2025-11-02",
    "02.11.2025",
    "2.11.25",
    "2 Nov 2025",
    "2. November 2025",
    "02-Nov-25",
    "Nov 2, 2025",
    "Sunday, November 2nd, 2025",
    "Sun 2 Nov 2025",
    "20251102",
    "45963",
    "2025/11/02 00:00:00",
    "2025-11-02T00:00:00.000Z",
  ])("%s is 2 November, with no time", (date) =>
    expect(dated([date], { units: "us" })).toMatchObject({
      questions: [],
      fillUps: [{ atMs: new Date(2025, 10, 2, 12).getTime(), isTimed: false }],
    }),
  );

  test("a time is the phone's unless it has a zone, and may have a column of its own", () => {
    const local = new Date(2025, 10, 2, 17, 40).getTime();
    expect(column(dated(["2025-11-02 17:40", "Nov 2, 2025 5:40 PM", "45963,7361111"]), "atMs")).toEqual([
      local,
      local,
      local,
    ]);
    expect(column(dated(["2025-11-02T17:40:00+05:30"]), "atMs")).toEqual([Date.UTC(2025, 10, 2, 12, 10)]);
    expect(column(read(["Date,Time,Litres", "2025-11-02,17:40,40"]), "atMs")).toEqual([local]);
  });

  test.each([
    ["another date", ["01/02/2025", "02/13/2025"], ["Jan 02 2025", "Feb 13 2025"]],
    ["the odometer", ["01/09/2025", "02/03/2025"], ["Jan 09 2025", "Feb 03 2025"]],
    ["the odometer", ["09/01/2025", "03/02/2025"], ["Jan 09 2025", "Feb 03 2025"]],
    ["today", ["01/02/2026", "01/09/2026"], ["Jan 02 2026", "Jan 09 2026"]],
  ])("%s settles the order of day and month", (_, dates, expected) => {
    for (const units of ["metric", "us"]) {
      expect(asked(dated(dates, { units }))).toEqual({});
      expect(days(dated(dates, { units }))).toEqual(expected);
    }
  });

  test("else the driver does", () => {
    const dates = ["01/02/2025", "03/04/2025"];
    expect(asked(dated(dates))).toEqual({ dateOrder: ["dayFirst", "monthFirst"] });
    expect(days(dated(dates, { answers: { dateOrder: "monthFirst" } }))).toEqual([
      "Jan 02 2025",
      "Mar 04 2025",
    ]);
  });
});

describe("money", () => {
  const priced = (name, prices, options) =>
    read(
      [`Date;Litres;${name}`, ...prices.map((price, i) => `2025-0${i + 1}-01;${[40, 20, 30][i]};${price}`)],
      options,
    );

  test.each([
    ["Price", [72, 35.8, 54.3], "EUR"],
    ["Price", [1.8, 1.79, 1.81], "EUR"],
    ["Total", ["€72", "35,80 €", "54.30 EUR"], "EUR"],
    ["Price (€/L)", ["1,800", "1,790", "1,810"], "EUR"],
    ["€/L", [1.8, 1.79, 1.81], "EUR"],
    ["Price per litre (p)", [180, 179, 181], "GBP"],
    ["Price/L", ["180p", "179p", "181p"], "GBP"],
  ])("%s of %j gives the totals", (name, prices, currency) => {
    const result = priced(name, prices, { currency });
    expect(asked(result)).toEqual({});
    expect(column(result, "cost")).toEqual(near(72, 35.8, 54.3));
  });

  test("an even price may be pence, or the sum that the driver always pays", () => {
    expect(asked(priced("Price", [50, 50, 50], { currency: "GBP" }))).toEqual({
      priceIs: ["perUnit", "total"],
    });
    const answered = priced("Price", [50, 50, 50], { currency: "GBP", answers: { priceIs: "total" } });
    expect(column(answered, "cost")).toEqual([50, 50, 50]);
  });

  test.each([
    ["Cost;Currency", ["72;EUR", "34;CHF", "54;eur"], [72, null, 54], ["3 currency"]],
    ["Cost", [72, "£30", 1350], [72, null, null], ["3 currency", "4 price"]],
    ["Price/L", ["21 kr", "22 kr", "21 kr"], [null, null, null], ["2 currency", "3 currency", "4 currency"]],
    ["Cost (USD)", [72, "", 0], [null, null, null], ["2 currency"]],
    ["Price per litre", [1.8, "1.6 CHF", 38], [72, null, null], ["3 currency", "4 price"]],
  ])("another currency prices nothing: %s", (name, prices, costs, remarks) => {
    const result = priced(name, prices);
    expect(column(result, "cost")).toEqual(costs);
    expect(linesIn(result.unpriced)).toEqual(remarks);
  });
});

describe("rows", () => {
  const HEADER = "Date,Odometer (km),Litres,Full";

  test.each([
    ["soon,1500,40,yes", "date"],
    ["2052-02-01,1500,40,yes", "form"],
    ["2025-02-01,1500,,yes", "amount"],
    ["2025-02-01,1500,-40,yes", "amount"],
    ["2025-02-01,1500,61,yes", "form"],
    ["2025-02-01,far,40,yes", "odometer"],
    ["2025-02-01,1500,40,perhaps", "flag"],
    ["2025-02-01,1500,40,5,yes", "cells"],
    ["2025-02-01,40,yes", "cells"],
  ])("%s is skipped as a missed fill-up, in either order", (faulty, kind) => {
    const rows = ["2025-01-01,1000,40,yes", faulty, "2025-03-01,2000,40,yes", "2025-04-01,2500,40,yes"];
    for (const [ordered, line] of [
      [rows, 3],
      [[...rows].reverse(), 4],
    ]) {
      const result = read([HEADER, ...ordered], { vehicle: { tankL: 50 } });
      expect(linesIn(result.skipped)).toEqual([`${line} ${kind}`]);
      expect(column(result, "follows")).toEqual([null, "missed", null]);
    }
  });

  test.each([
    ["Full", ["x", "", "x"]],
    ["Full tank?", ["", "no", ""]],
    ["Full (y/n)", ["Y", "", "TRUE"]],
    ["Full", ["1.0", "0.0", "1.0"]],
    ["Partial", ["", "1", ""]],
    ["Fill type", ["Full", "Partial", "full"]],
  ])("%s of %j has the second partial", (name, cells) =>
    expect(
      column(
        read([`Date,Litres,${name}`, ...cells.map((cell, i) => `2025-0${i + 1}-01,40,${cell}`)]),
        "full",
      ),
    ).toEqual([true, false, true]),
  );

  test("another fuel breaks a tank, and AdBlue does not", () => {
    const lines = [
      "Datum;Km-Stand;Spritmenge;Währung;Tankart;Kraftstoff",
      ...[
        [0, 7],
        [3, 7],
        [1, 21],
        [1, 7],
        [1, 12],
        [1, 7],
        [3, 7],
      ].map(([kind, fuel], i) => `0${i + 1}.01.2025;${1000 + 500 * i};40;EUR;${kind};${fuel}`),
    ];
    expect(linesIn(read(lines).skipped)).toEqual(["2 invalid", "4 noFuel", "6 otherFuel"]);
    expect(column(read(lines), "follows")).toEqual(["missed", null, "missed", "missed"]);
    expect(column(read(lines, { vehicle: { fuelType: "lpg" } }), "odometerKm")).toEqual([3000]);
  });

  test("of several cars the driver chooses one", () => {
    const lines = [
      "car_name, km, litres, fuelup_date",
      "Van,500,60,2025-03-01",
      "golf,600,40,2025-02-01",
      "Van,450,55,2025-01-01",
      "Total,1550,155,",
    ];
    expect(asked(read(lines))).toEqual({ car: ["golf", "Van"] });
    expect(column(read(lines, { answers: { car: "Van" } }), "litres")).toEqual([55, 60]);
  });
});

test.each([
  ["Date,Litres", "Line 1: no rows follow the header"],
  ["Date,Fuel (kg)\n2025-01-01,12", 'Line 1: the fuel is in "Fuel (kg)"'],
  [
    "Date,Odometer (old),Odometer (new),Litres\n2025-01-01,1,2,40",
    'the columns "Odometer (old)" and "Odometer (new)"',
  ],
  [`Date,Litres${"\n2025-01-01,40".repeat(MAX_FILL_UPS + 1)}`, "more than 10,000 fill-ups"],
  [`Date,Litres${"\n2025-01-01,40".repeat(201)}`, "More than 200 rows have the same date"],
])("a faulty list is refused with its cause (%#)", (text, cause) =>
  expect(() => readList(text)).toThrow(cause),
);
