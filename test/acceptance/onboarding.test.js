import { act, screen } from "@testing-library/react-native";
import { PermissionsAndroid } from "react-native";
import { DISCLAIMERS } from "../../src/constants/disclaimers.js";
import { DOUBLE_TAP_MS } from "../../src/constants/motion.js";
import { usePreferenceStore } from "../../src/stores/preferenceStore.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { location } from "../fakePhone/nativeModules.js";
import { phone } from "../fakePhone/phone.js";
import { freshInstall, press, pressWhenReady, renderApp } from "../renderApp.js";

const launchOn = async (system, settings) => {
  phone.reset({ system, permission: "unasked", motion: "unasked", ...settings });
  await freshInstall({});
  await renderApp();
  await screen.findByText("With your phone alone");
};

const reachPermissions = async (...settings) => {
  await launchOn(...settings);
  await pressWhenReady("Continue");
  await pressWhenReady("Continue");
  await screen.findByText("Two permissions");
};

const hasButton = (name) => Boolean(screen.queryByRole("button", { name }));

beforeEach(() => jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted"));
afterEach(() => jest.restoreAllMocks());

test.each(SYSTEMS)(
  "on %s onboarding explains, takes the units and permissions, and leads to adding a car",
  async (system) => {
    await launchOn(system);
    await press("Continue");
    expect(screen.getByText(DISCLAIMERS.safety)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Metric" })).toBeChecked();
    await press("US", "radio");
    await pressWhenReady("Continue");
    expect(phone.questions).toEqual([]);
    await pressWhenReady(/continue$/i);

    expect(await screen.findByText("Add your car")).toBeOnTheScreen();
    expect(usePreferenceStore.getState()).toMatchObject({ onboarded: true, units: "us" });
    expect(phone.questions).toEqual(["location", "always", "motion"]);
  },
);

test("a double tap moves one step, and Back returns", async () => {
  await launchOn("ios");
  // The step's wait is held open, however slowly this machine presses.
  const setTimer = globalThis.setTimeout;
  const waits = [];
  jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation((callback, delayMs) =>
      delayMs === DOUBLE_TAP_MS ? waits.push(callback) : setTimer(callback, delayMs),
    );
  await press("Continue");
  await press("Continue");
  expect(screen.getByText(DISCLAIMERS.safety)).toBeOnTheScreen();
  await act(async () => waits.forEach((callback) => callback()));
  await press("Back");
  expect(screen.getByText("With your phone alone")).toBeOnTheScreen();
});

test("an iPhone is not steered, cannot skip the system's question, and may refuse there", async () => {
  await reachPermissions("ios", { allows: "denied" });
  expect(screen.queryByText(/Always|Allow/)).toBeNull();
  expect(["Not now", "Back"].map(hasButton)).toEqual([false, false]);
  await pressWhenReady("Continue");
  expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  expect(phone.questions).toEqual(["location", "motion"]);
});

test("an iPhone whose question fails to show is let through", async () => {
  await reachPermissions("ios");
  jest.spyOn(location, "requestForegroundPermissionsAsync").mockRejectedValue(new Error("No window"));
  await pressWhenReady("Continue");
  await pressWhenReady("Not now");
  expect(await screen.findByText("Add your car")).toBeOnTheScreen();
});

test("Android is told of use in the background first, and may decline with no question shown", async () => {
  await reachPermissions("android");
  expect(
    screen.getByText(/in the background, when the app is closed or not in use.*“Allow all the time”/),
  ).toBeOnTheScreen();
  await pressWhenReady("Not now");
  expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  expect(phone.questions).toEqual([]);
});
