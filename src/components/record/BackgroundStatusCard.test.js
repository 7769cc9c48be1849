import { screen } from "@testing-library/react-native";
import { phone } from "../../../test/fakePhone/phone.js";
import { newPhone } from "../../../test/fakePhone/trip.js";
import { openTab, press, renderApp } from "../../../test/renderApp.js";

const READY = "Set up to record with the screen locked";
const LIMITED = "May stop with the screen locked";

const openSettings = async (settings) => {
  await newPhone(settings);
  await renderApp();
  await openTab("Settings");
};

test.each([
  [{ system: "ios", permission: "denied" }, "Will not work", "Location is not allowed"],
  [{ system: "android", locationOn: false }, "Will not work", "Location is switched off"],
  [{ system: "ios", permission: "whileUsing" }, LIMITED, /cannot resume by itself/],
  [{ system: "android", batteryOptimised: true }, LIMITED, /“Unrestricted”/],
  [{ system: "ios", batterySaver: true }, LIMITED, "Battery saver is on"],
])("%j says “%s”, what to change, and follows the change", async (settings, verdict, advice) => {
  await openSettings(settings);
  expect(await screen.findByText(verdict)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();

  await phone.lock();
  await phone.change({
    permission: "always",
    locationOn: true,
    batteryOptimised: false,
    batterySaver: false,
  });
  await phone.unlock();
  expect(await screen.findByText(READY)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Open settings" })).toBeNull();
});

test.each([
  ["ios", /also with the screen locked/, "Continue"],
  ["android", /in the background, when the app is closed or not in use/, "Agree and continue"],
])(
  "on %s, location that was never asked for is explained, then asked for",
  async (system, reason, button) => {
    await openSettings({ system, permission: "unasked" });
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(phone.questions).toEqual([]);
    await press(button);
    expect(await screen.findByText(READY)).toBeOnTheScreen();
  },
);
