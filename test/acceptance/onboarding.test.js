import { screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { DISCLAIMERS } from "../../src/constants/disclaimers.js";
import { usePreferenceStore } from "../../src/stores/preferenceStore.js";
import { phone } from "../fakePhone/phone.js";
import { freshInstall, press, renderApp } from "../renderApp.js";

test("onboarding explains, takes the units and permissions, and leads to adding a car", async () => {
  phone.reset({ permission: "unasked" });
  await freshInstall({});
  await renderApp();
  expect(await screen.findByText("With your phone alone")).toBeOnTheScreen();
  await press("Continue");
  expect(screen.getByText(DISCLAIMERS.safety)).toBeOnTheScreen();
  await press("US", "radio");
  await press("Continue");
  await press("Choose permissions");

  expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  expect(usePreferenceStore.getState()).toMatchObject({ onboarded: true, units: "us" });
  expect(await Location.getBackgroundPermissionsAsync()).toMatchObject({ granted: true });
});
