import { act, screen } from "@testing-library/react-native";
import { clearLog, log } from "../../src/services/runtime/log.js";
import { recorder } from "../../src/services/runtime/recorder.js";
import { usePreferenceStore } from "../../src/stores/preferenceStore.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { phone } from "../fakePhone/phone.js";
import { everyTrip, newPhone, startTrip, stopTrip, tapStart } from "../fakePhone/trip.js";
import { openTab, press, renderApp } from "../renderApp.js";

const openApp = async (system) => {
  const vehicle = await newPhone({ system });
  clearLog();
  await renderApp();
  return vehicle;
};

afterEach(() => jest.restoreAllMocks());

describe.each(SYSTEMS)("on %s, the log", (system) => {
  test("says that a start succeeded, also when the Driving screen is up before the verdict is in", async () => {
    const vehicle = await openApp(system);
    const { start } = recorder;
    let letThrough;
    const screenIsUp = new Promise((resolve) => (letThrough = resolve));
    jest.spyOn(recorder, "start").mockImplementation(async (options) => {
      const outcome = await start(options);
      if (outcome.tripId) await screenIsUp;
      return outcome;
    });
    await startTrip();
    await act(async () => letThrough());
    expect(log.read().match(/Start: \w+/g)).toEqual(["Start: parked"]);
    expect(usePreferenceStore.getState().lastVehicleId).toBe(vehicle.id);
  });

  test("says that one was cancelled if it was", async () => {
    await openApp(system);
    await tapStart();
    await phone.wait(3);
    await openTab("Trips");
    await phone.stand(10);
    expect([log.read().match(/Start: \w+/g), await everyTrip()]).toEqual([["Start: cancelled"], []]);
  });

  test("tells what happened to a deleted trip, and not when", async () => {
    await openApp(system);
    await startTrip();
    await phone.drive(50, 70);
    await stopTrip();
    await press("Delete trip");
    await press("Delete");
    await openTab("Settings");
    await press("Troubleshooting log");
    expect(await screen.findByText(/\[later\] Trip ended: stop[^]*Start: parked/)).toBeOnTheScreen();
    expect(log.read().replace(/^\[\+\d\d? s\]/gm, "")).not.toMatch(/\d/);
  });
});
