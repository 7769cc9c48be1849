import { fireEvent, screen } from "@testing-library/react-native";
import { SYSTEMS } from "../../test/fakePhone/characters.js";
import { phone } from "../../test/fakePhone/phone.js";
import { everyTrip, newPhone, settle, startTrip, stopTrip } from "../../test/fakePhone/trip.js";
import { openTab, press, renderApp } from "../../test/renderApp.js";
import { setPreferences } from "../stores/preferenceStore.js";

const setOff = async (settings, preferences = {}) => {
  await newPhone(settings);
  await setPreferences(preferences);
  await renderApp();
  await startTrip();
};

const findReport = () => screen.findByRole("button", { name: "Delete trip" });

test("it shows three figures in the driver's units, and nothing to touch but Stop", async () => {
  await setOff({}, { units: "us" });
  await phone.drive(80, 100);
  expect(screen.getByLabelText("Speed: 50 mph")).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance: 1.3 mi")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time: 1:4\d$/)).toBeOnTheScreen();
  expect(screen.getAllByRole("button")).toHaveLength(1);
  expect(screen.queryByRole("tab")).toBeNull();
});

test("an adapter that does not answer delays nothing, and the badge settles within 10 s", async () => {
  await newPhone({}, { adapterId: "out of reach" });
  await renderApp();
  await startTrip();
  expect(screen.getByText("Connecting to adapter")).toBeOnTheScreen();
  await phone.stand(9);
  expect(screen.getByText("Phone only")).toBeOnTheScreen();
});

test("in a tunnel the time runs on and no old speed is shown", async () => {
  await setOff();
  await phone.drive(80, 60);
  await phone.wait(60);
  expect(screen.getByText("No GPS signal")).toBeOnTheScreen();
  expect(screen.getByLabelText("Speed: – km/h")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time: 2:0\d$/)).toBeOnTheScreen();
});

test("a tap on Stop does nothing, and holding it opens the report and switches location off", async () => {
  await setOff();
  await phone.drive(50, 90);
  fireEvent.press(screen.getByRole("button", { name: "Stop" }), { nativeEvent: {} });
  await phone.stand(15);
  expect(await everyTrip()).toMatchObject([{ state: "recording" }]);

  await stopTrip();
  await findReport();
  expect(phone.tasks.size).toBe(0);
  await press("Back");
  expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("a screen reader stops with its usual double tap, and a short trip is discarded with a notice", async () => {
  await setOff({}, { units: "us" });
  fireEvent(screen.getByRole("button", { name: "Stop" }), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  });
  await settle();
  expect(await screen.findByText(/^Trip discarded: it was under 656 ft/)).toBeOnTheScreen();
  expect(await everyTrip()).toEqual([]);
});

describe.each(SYSTEMS)("on %s", (system) => {
  test("the report of a trip that ended on a locked phone waits for the app to be opened, once", async () => {
    await setOff({ system }, { autoEndMin: 3 });
    await phone.lock();
    await phone.drive(50, 90);
    await phone.stand(200);
    await settle();
    expect(await everyTrip()).toMatchObject([{ state: "complete" }]);
    expect(screen.queryByRole("button", { name: "Delete trip" })).toBeNull();

    await phone.unlock();
    await findReport();
    await press("Back");
    await phone.lock();
    await phone.unlock();
    expect(screen.queryByRole("button", { name: "Delete trip" })).toBeNull();
  });

  test("so does the notice of one that was discarded", async () => {
    await setOff({ system }, { autoEndMin: 3 });
    await phone.lock();
    await phone.drive(20, 15);
    await phone.stand(800);
    await settle();
    expect(screen.queryByText(/^Trip discarded/)).toBeNull();
    await phone.unlock();
    expect(await screen.findByText(/^Trip discarded/)).toBeOnTheScreen();
  });

  test("a trip that reopens after a jam takes the screen back from its report", async () => {
    await setOff({ system }, { autoEndMin: 3 });
    await phone.drive(50, 90);
    await phone.stand(200);
    await findReport();
    await phone.drive(50, 90);
    expect(await screen.findByRole("button", { name: "Stop" })).toBeOnTheScreen();

    await phone.stand(15);
    await stopTrip();
    await findReport();
    const [trip, ...others] = await everyTrip();
    expect(others).toEqual([]);
    expect(trip.distanceKm).toBeCloseTo(2.5, 1);
    await press("Back");
    expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  test("a sheet left open makes way for a trip that reopens, and stays closed afterwards", async () => {
    await setOff({ system }, { autoEndMin: 3 });
    await phone.drive(50, 90);
    await phone.stand(200);
    await findReport();
    await press("Back");
    await openTab("Settings");
    await press("Delete My Data");
    const sheet = () => screen.queryByText("Delete all your data?", { includeHiddenElements: true });
    expect(sheet()).toBeOnTheScreen();

    await phone.drive(50, 90);
    expect(await screen.findByRole("button", { name: "Stop" })).toBeOnTheScreen();
    expect(sheet()).toBeNull();
    await stopTrip();
    await findReport();
    expect(sheet()).toBeNull();
  });

  test("location switched off mid-trip is said, and recording carries on when it is back", async () => {
    await setOff({ system });
    await phone.drive(50, 90);
    await phone.change({ locationOn: false });
    await phone.drive(50, 30);
    expect(await screen.findByText(/location is switched off/)).toBeOnTheScreen();
    await phone.lock();
    await phone.unlock();

    await phone.change({ locationOn: true });
    await phone.drive(50, 60);
    expect(screen.getByLabelText("Speed: 50 km/h")).toBeOnTheScreen();
    expect(screen.queryByText(/location is switched off/)).toBeNull();
    await stopTrip();
    expect(await screen.findByText(/Location was turned off/)).toBeOnTheScreen();
  });
});
