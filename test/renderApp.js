import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { App } from "../src/App.js";
import { storage } from "../src/services/runtime/storage.js";
import { resetPreferences, setPreferences } from "../src/stores/preferenceStore.js";
import { resetFakeStore } from "./fakeStore.js";

/** Empties the database and the settings, as on a new phone whose owner has been through onboarding. */
export const freshInstall = async (preferences = { onboarded: true }) => {
  await storage.connection.run(() => {});
  await storage.connection.destroy();
  await resetPreferences();
  await AsyncStorage.clear();
  resetFakeStore();
  await setPreferences(preferences);
};

/** `until` names the button to wait for, where the app does not open on its tabs. */
export const renderApp = async ({ until } = {}) => {
  await renderAsync(<App />);
  await screen.findByRole(until ? "button" : "tab", { name: until ?? "Trips" });
};

export const press = async (name, role = "button") =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

/** Onboarding holds a new step's buttons back for a moment. */
export const pressWhenReady = async (name) =>
  fireEventAsync.press(await screen.findByRole("button", { name, disabled: false }));

export const openTab = (name) => press(name, "tab");

/** Waits for a Trip Report. A trip's last known figures are none. */
export const findReport = () => screen.findByTestId("timeline");

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const addVehicle = (fields) =>
  storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium", ...fields });
