import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { freshInstall, openTab, press, renderApp } from "../../test/renderApp.js";

test("a setting that cannot be saved says so, and is saved with the next one", async () => {
  await freshInstall();
  await renderApp();
  await openTab("Settings");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await press("US", "radio");
  expect(await screen.findByText(/^Your settings could not be saved/)).toBeOnTheScreen();

  await press("Longer delay");
  const { state } = JSON.parse(await AsyncStorage.getItem("preferences"));
  expect(state).toMatchObject({ units: "us", autoEndMin: 6 });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("6 minutes");
});
