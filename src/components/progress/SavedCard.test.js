import { act, screen } from "@testing-library/react-native";
import { ROADS, addDrive } from "../../../test/diaries.js";
import { phone } from "../../../test/fakePhone/phone.js";
import { newPhone } from "../../../test/fakePhone/trip.js";
import { press, renderApp } from "../../../test/renderApp.js";
import { storage } from "../../services/runtime/storage.js";
import { createVirtualClock } from "../../services/simulation/virtualClock.js";
import { loadSaved } from "../../services/trips/loadSaved.js";
import { FORMATS } from "../../utils/format.js";

const { money } = FORMATS.metric;
const DETAILS = "Since your first weeks: details";

/** Opens Progress after two trips in each week, which is "H" for a hurried one or "c" for a calm one. */
const openAfter = async (weeks, options) => {
  const vehicle = await newPhone({}, { pricePerL: 2 });
  phone.clock = createVirtualClock(Date.UTC(2026, 0, 5 + 7 * weeks.length));
  for (const [week, style] of [...weeks].entries())
    for (const day of [7 * week, 7 * week + 2])
      await addDrive(storage, vehicle, ROADS.toWork, { day, isHurried: style === "H", ...options });
  await renderApp();
  await press(/^Progress\./);
  await screen.findByText("Journeys");
  return vehicle.id;
};

test("a driver who has eased off reads one figure and one sentence, and the range after a tap", async () => {
  const vehicleId = await openAfter("HHHcc");
  const { amount, range } = await act(() => loadSaved(storage, vehicleId));
  await screen.findByRole("heading", { name: `About ${money.round(amount.cost)} saved` });
  expect(
    screen.getByText(/^Your own driving has cost less since your first weeks, mostly /),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/likely range/)).toBeNull();
  await press(DETAILS);
  const [low, high] = range.map(({ cost }) => money(cost));
  expect(
    screen.getByText(`Over 4 trips and 24 km, the likely range is ${low} to ${high} saved.`, {
      exact: false,
    }),
  ).toBeOnTheScreen();
});

test("a driver who has begun to hurry is told so, as a share while the car is not known", async () => {
  await openAfter("cccHH", { phone: true });
  await screen.findByRole("heading", { name: /^An estimated \d+% more fuel$/ });
  expect(screen.getByText(/^Your own driving has cost more since your first weeks/)).toBeOnTheScreen();
});

test("a driver who has not changed gets no figure", async () => {
  await openAfter("HHHHH");
  await screen.findByRole("heading", { name: "No clear change" });
  await press(DETAILS);
  expect(
    screen.getByText(/the likely range is anything from €[\d.]+ extra to €[\d.]+ saved\.$/),
  ).toBeOnTheScreen();
});

test("nothing is said in the first weeks", async () => {
  await openAfter("HHHc");
  expect(screen.queryByLabelText(DETAILS)).toBeNull();
});

test("the sum does not wait for the saving", async () => {
  const read = jest.spyOn(storage.trips, "firstAndLatest").mockReturnValue(new Promise(() => {}));
  await openAfter("HHHcc");
  expect(screen.getByRole("group", { name: /Your own driving adds about €\d+ a year/ })).toBeOnTheScreen();
  expect(read).toHaveBeenCalled();
  read.mockRestore();
});
