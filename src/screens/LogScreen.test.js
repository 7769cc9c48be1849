import { act, screen } from "@testing-library/react-native";
import { FAKE_ADAPTER_ID, radio } from "../../test/fakeBluetooth.js";
import { fakeFiles } from "../../test/fakeFiles.js";
import { phone } from "../../test/fakePhone/phone.js";
import { newPhone, startTrip, stopTrip } from "../../test/fakePhone/trip.js";
import { openTab, press, renderApp } from "../../test/renderApp.js";
import { clearLog, log } from "../services/runtime/log.js";
import { deleteMyData } from "../services/runtime/wipe.js";

const NAME = "Grandma's Beetle";

test("the log tells the story of a trip without its place, names or ids, until Delete My Data", async () => {
  clearLog();
  const vehicle = await newPhone({ permission: "whileUsing" }, { name: NAME, adapterId: FAKE_ADAPTER_ID });
  const adapter = radio.addAdapter({ car: phone.car, name: "Granny's dongle" });
  await renderApp();
  const tripId = await startTrip();
  await phone.drive(50, 60);
  adapter.unplug();
  await phone.drive(50, 60);
  await stopTrip();
  await press("Back");
  await openTab("Settings");
  await press("Troubleshooting log");
  expect(await screen.findByText(/Trip ended: stop/)).toBeOnTheScreen();
  await press("Share the log");

  const { name, text } = fakeFiles.shared.at(-1);
  expect([name, text]).toEqual(["fuel-analyzer-log.txt", log.read()]);
  for (const told of [
    "Location: allowed, whileUsing",
    "Start: parked",
    "ATZ → ",
    "ELM327",
    "0100 → SEARCHING... 7E8",
  ])
    expect(text).toContain(told);
  expect(text.match(/Adapter: \w+/g)).toEqual(["Adapter: unreachable", "Adapter: dropped", "Adapter: live"]);
  const secrets = [/Gran/, /48\.?13\d|11\.?57\d/, FAKE_ADAPTER_ID, vehicle.id, tripId];
  expect(secrets.filter((secret) => text.match(secret))).toEqual([]);

  await act(deleteMyData);
  expect(log.read()).toBe("");
});

test("the driver can clear the log", async () => {
  await newPhone();
  log.add("Trip ended: stop");
  await renderApp();
  await openTab("Settings");
  await press("Troubleshooting log");
  await press("Clear the log");
  expect(await screen.findByText(/^Nothing yet/)).toBeOnTheScreen();
  expect(log.read()).toBe("");
});

test("a screen that takes the app down is in the log, which is offered in its place", async () => {
  await newPhone();
  await renderApp();
  await openTab("Settings");
  jest.spyOn(console, "error").mockImplementation(() => {});
  const read = jest.spyOn(log, "read").mockImplementation(() => {
    throw new Error("No such screen");
  });
  await press("Troubleshooting log");
  await screen.findByText("Something went wrong");
  read.mockRestore();
  await press("Troubleshooting log");
  expect(screen.getByText(/A screen failed: Error: No such screen/)).toBeOnTheScreen();
});

test("an uncaught error is in the log before it takes its usual course", () => {
  expect(() => ErrorUtils.reportFatalError(new RangeError("Out of road"))).toThrow("Out of road");
  expect(log.read()).toMatch(/^.* Uncaught: RangeError: Out of road\n {2}at /);
});
