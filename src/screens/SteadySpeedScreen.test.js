import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { ROADS, addDrive, roadThrough } from "../../test/diaries.js";
import { addVehicle, freshInstall, openTab, press, renderApp, type } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { ChartFrame } from "../components/charts/ChartFrame.js";
import { CurveChart } from "../components/steady/CurveChart.js";
import { storage } from "../services/runtime/storage.js";
import { loadCurve } from "../services/trips/loadCurve.js";

const LONG = { durationS: 1800 };
const without = (from, names) => (rows) =>
  rows.map((row) =>
    row.tS < from ? row : { ...row, ...Object.fromEntries(names.map((name) => [name, undefined])) },
  );

const openCurve = async (standing) => {
  await renderApp();
  await openTab("Vehicles");
  await press(standing);
};

beforeEach(() => freshInstall());

const plain = (node) => node.props.children.replace(/\s/g, " ");
const plan = async () => plain(await screen.findByTestId("plan"));
const savedIn = (sentence) => Number(/saves about ([\d.]+)/.exec(sentence)[1]);
const figuresOf = (label) =>
  screen
    .getByRole("group", { name: new RegExp(`^${label}: `) })
    .props["aria-label"].match(/[\d.]+(?=\D* at )/g)
    .map(Number);
/** Whether each line of the curve is dashed, slowest first. */
const dashes = () =>
  screen
    .UNSAFE_getByType(CurveChart)
    .findByType(ChartFrame)
    .findAllByType(Path)
    .filter(({ props }) => props.stroke)
    .map(({ props }) => Boolean(props.strokeDasharray));

test("the vehicle's card opens its best speed, and a plan of 110 against 130 with its detail folded", async () => {
  const vehicle = await addVehicle({ tankL: 50, pricePerL: 2 });
  await storeTrip(vehicle, LONG);
  await openCurve(/^Best steady speed: [\d–]+ km\/h$/);
  const sentence = await plan();
  expect(sentence).toMatch(
    /^110 instead of 130 over 400 km saves about [\d.]+ L \(.*\), and takes 34 min longer.$/,
  );
  const { bySpeed } = await loadCurve(storage, vehicle.id);
  expect(savedIn(sentence)).toBeCloseTo(4 * bySpeed.saving(110, 130).lPer100, 1);
  expect(sentence).toContain((2 * savedIn(sentence)).toFixed(2));
  expect(screen.getByText(/^An estimate: the saving is likely/)).toBeTruthy();
  expect(screen.getByRole("group", { name: /^Golf: Best steady speed \d/ })).toBeTruthy();
  expect(screen.getByText("Speed limits and traffic come first.")).toBeTruthy();
  expect(dashes()).toContain(false);
  expect(dashes().at(-1)).toBe(true);

  expect(screen.queryByText("A full tank")).toBeNull();
  await press("See each speed");
  const [slowerL, fasterL] = figuresOf("Fuel");
  expect(fasterL - slowerL).toBeCloseTo(savedIn(sentence), 6);
  expect(Math.abs(figuresOf("A full tank")[1] - (400 * 50) / fasterL)).toBeLessThan(8);

  await press("Lower the slower speed");
  expect(await plan()).toMatch(/^105 instead of 130 /);
  expect(savedIn(await plan())).toBeGreaterThan(savedIn(sentence));
});

test("a distance is read as people type it, and one that cannot be read keeps the last answer", async () => {
  await storeTrip(await addVehicle(), LONG);
  await openCurve(/^Best steady speed: \d/);
  for (const text of ["1200", "1.200", "1,200 km", " 1 200 KM"]) {
    await type("Distance in km", text);
    expect(await plan()).toMatch(/ over 1200 km .* 1 h 41 min longer/);
  }
  await type("Distance in km", "62,5");
  for (const [text, error] of [
    ["", "Enter a distance from 1 to 20000 km."],
    ["0", "Enter a distance from 1 to 20000 km."],
    ["99999", "Enter a distance from 1 to 20000 km."],
    ["far", "Enter a number, such as 400."],
    ["250 miles", "Enter the distance in km, or change the units in Settings."],
  ]) {
    await type("Distance in km", text);
    expect(screen.getByRole("alert")).toHaveTextContent(error);
    expect(await plan()).toMatch(" over 62.5 km ");
  }
  await type("Distance in km", "80");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("in US units nothing is metric, and the two speeds cannot meet", async () => {
  await freshInstall({ onboarded: true, units: "us" });
  await storeTrip(await addVehicle({ tankL: 50, pricePerL: 1 }), LONG);
  await openCurve(/^Best steady speed: [\d–]+ mph$/);
  await type("Distance in mi", "300 miles");
  await press("Raise the slower speed");
  expect(await plan()).toMatch(/^70 instead of 75 over 300 mi .* gal .* 17 min longer/);
  expect(screen.getByRole("button", { name: "Raise the slower speed" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Lower the faster speed" })).toBeDisabled();
  for (const fold of screen.getAllByRole("button", { expanded: false })) await fireEventAsync.press(fold);
  const metric = /\d\s(km|L)\b|\/L/;
  expect([...screen.queryAllByText(metric), ...screen.queryAllByLabelText(metric)]).toHaveLength(0);
});

test("with too few measured speeds there is a plan but no best speed, and with no trip there is neither", async () => {
  // prettier-ignore
  const road = roadThrough([[0, 0], [6, 0, 75]]);
  const id = await addDrive(storage, await addVehicle(), road, { day: 0 });
  await openCurve("Best steady speed: Not enough steady driving");
  expect(await plan()).toMatch(/^110 instead of 130 over 400 km/);
  expect(screen.getByRole("heading", { name: "Not enough steady driving" })).toBeTruthy();
  expect(screen.queryByText(/^Best$|uses the least fuel/)).toBeNull();
  await act(() => storage.trips.remove(id));
  await screen.findByRole("button", { name: "Enter what it uses" });
  expect(screen.queryByTestId("plan")).toBeNull();
});

test("a phone-only report leads to how to teach the car, and then to an estimate that names no best speed", async () => {
  await storeTrip(await addVehicle(), { phone: true, title: "Commute" });
  await renderApp();
  await press(/^Commute\./);
  await press("What speed costs");
  await screen.findByText(/^Say what it usually uses/);
  expect(screen.queryByText(/Plan a drive|Fuel at each speed/)).toBeNull();

  await press("Enter what it uses");
  await type("Average in L/100 km", "7,5");
  await press("Save");
  expect(await plan()).toMatch(/^110 instead of 130 over 400 km saves about [\d.]+ L, and takes/);
  expect(screen.getByText(/^All of it is an estimate, .* the average that you typed/)).toBeTruthy();
  expect(dashes()).toEqual([true]);
  expect(screen.getByText(/The phone alone cannot measure fuel/)).toBeTruthy();
  expect(screen.queryByText(/^Best|^Measured|uses the least fuel/)).toBeNull();

  await press("Show cost");
  await type(/^Fuel price/, "2");
  await press("Save");
  await waitFor(async () => expect(await plan()).toMatch(/ L \(\D[\d.]+\), and takes/));
});

test("the card of a known car with no adapter offers the estimate, which trips would sharpen", async () => {
  const vehicle = await addVehicle({ averageLPer100: 7 });
  await openCurve("What speed costs: An estimate for this car");
  expect(await plan()).toMatch(/^110 instead of 130 /);
  expect(screen.getByText(/Record a few trips/)).toBeTruthy();
  await act(() => storeTrip(vehicle, { phone: true }));
  await waitFor(() => expect(screen.queryByText(/Record a few trips/)).toBeNull());
});

test("a plan from a sensor in doubt stands under that question, and follows its answer", async () => {
  await storeTrip(await addVehicle({ averageLPer100: 14 }), LONG);
  await openCurve(/^Best steady speed: \d/);
  const before = savedIn(await plan());
  expect(screen.getByText("Which is right?")).toBeTruthy();
  await press("My figure");
  await waitFor(async () => expect(savedIn(await plan())).toBeGreaterThan(1.5 * before));
  expect(screen.queryByText("Which is right?")).toBeNull();
});

test("a journey's page opens the plan on its fast part, without reading a sample", async () => {
  const vehicle = await addVehicle();
  // prettier-ignore
  const road = roadThrough([[0, 0], [1, 0], [13, 0, 130], [14, 0]]);
  for (const day of [0, 1]) {
    await addDrive(storage, vehicle, road, { day });
    await addDrive(storage, vehicle, ROADS.errand, { day, hour: 18 });
  }
  await renderApp();
  await press(/^Progress\./);
  await press(/^2.5 km at/);
  await screen.findByText("Trip by trip");
  expect(screen.queryByText("Plan the fast part")).toBeNull();
  await press("Back");

  await press(/^14 km at/);
  const read = jest.spyOn(storage.samples, "read");
  await press(/^Plan the fast part: 11.\d km at about 12\d km\/h$/);
  const opening = await plan();
  expect(opening).toMatch(/^120 instead of 130 over 11.\d km saves .* 2\d s longer/);
  expect(read).not.toHaveBeenCalled();
  expect(screen.getAllByRole("radio")).toEqual([screen.getByRole("radio", { checked: true })]);

  await type("Distance in km", "500");
  expect(await plan()).toMatch(/^120 instead of 130 over 500 km/);
  expect(screen.getByRole("radio")).not.toBeChecked();
  await press(/^14 km at/, "radio");
  expect(await plan()).toBe(opening);
});

test("a hybrid's report says why its cruising beats its best speed, beside each of the two figures", async () => {
  const onBattery = (row) => (row.tS % 100 < 40 ? { ...row, rpm: 0, mafGs: 0, fuelRateLh: 0 } : row);
  const alter = (rows) => rows.map(onBattery);
  await storeTrip(await addVehicle({ fuelType: "hybrid" }), { ...LONG, title: "Commute", alter });
  await renderApp();
  await press(/^Commute\./);
  await press("Where the fuel went: details");
  const [cruising, best] = plain(screen.getByText(/while cruising.* partly on its battery/))
    .match(/did ([\d.]+) .* speed's ([\d.]+) /)
    .slice(1);
  expect(Number(cruising)).toBeLessThan(Number(best));
  await press("Best steady speed: details");
  expect(plain(screen.getByText(/^That is about .* partly on its battery/))).toMatch(
    `about ${best} L/100 km on the level, going by this trip. Cruising did better, at ${cruising} L/100 km.`,
  );
  await press(/^Over all this car's trips: \d/);
  await press("Why cruising can beat the best speed");
  expect(screen.getByText(/^A hybrid cruises partly on its battery/)).toBeTruthy();
});

test("a car that gives no usable fuel figure says why", async () => {
  await storeTrip(await addVehicle({ fuelType: "diesel" }), { alter: without(0, ["fuelRateLh"]) });
  await openCurve("Best steady speed: No fuel figures so far");
  expect(await screen.findByText(/This diesel reports air flow/)).toBeTruthy();
});

test("a mixed trip's report gives its adapter part, and leads to the car's curve", async () => {
  const alter = without(1500, [
    "wheelSpeedKmh",
    "rpm",
    "mafGs",
    "fuelRateLh",
    "coolantC",
    "engineLoadPct",
    "voltageV",
    "fuelStatus",
  ]);
  await storeTrip(await addVehicle(), { ...LONG, title: "Commute", alter });
  await renderApp();
  await press(/^Commute\./);
  await press("Best steady speed: details");
  await screen.findByText(/going by the part of this trip that had the adapter/);
  await press(/^Over all this car's trips: \d/);
  expect(await screen.findByText("Time behind each speed")).toBeTruthy();
});
