import { act, fireEventAsync, screen } from "@testing-library/react-native";
import "../../src/services/runtime/locationTask.js";
import { recorder, stopEverythingForWipe } from "../../src/services/runtime/recorder.js";
import { storage } from "../../src/services/runtime/storage.js";
import { dismissNotice } from "../../src/stores/noticeStore.js";
import { radio } from "../fakeBluetooth.js";
import { addVehicle, freshInstall, openTab, press } from "../renderApp.js";
import { phone } from "./phone.js";

/** A fresh install on a fresh fake phone with these settings. It gives the one vehicle, which has `fields`. */
export const newPhone = async (settings, fields) => {
  await stopEverythingForWipe();
  phone.reset(settings);
  radio.reset();
  dismissNotice();
  await freshInstall();
  return addVehicle(fields);
};

export const tapStart = async () => {
  await openTab("Record");
  await press("Start");
};

/** Starts a trip from the rendered app, with the car standing. */
export const startTrip = async () => {
  await tapStart();
  await phone.stand(5);
  await screen.findByRole("button", { name: "Stop" });
  return recorder.getStatus().tripId;
};

/** Waits for the analysis of a trip that has ended. */
export const settle = () => act(() => recorder.settled());

export const stopTrip = async () => {
  await fireEventAsync(await screen.findByRole("button", { name: "Stop" }), "longPress");
  await settle();
};

export const everyTrip = async () => [
  ...(await storage.trips.unfinished()).filter(({ state }) => state === "recording"),
  ...(await storage.trips.page()),
];

export const sampleSeconds = async (tripId) => (await storage.samples.read(tripId)).t;
