import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { FAKE_ADAPTER_ID, radio } from "../../test/fakeBluetooth.js";
import { phone } from "../../test/fakePhone/phone.js";
import { addVehicle, freshInstall, openTab, press, renderApp, type } from "../../test/renderApp.js";
import { storage } from "../services/runtime/storage.js";
import { constantCar } from "../services/simulation/carFromDrive.js";

const car = constantCar({ rpm: 800, mafGs: 3, coolantC: 40 });

const openPairing = async (fields) => {
  const { id } = await addVehicle(fields);
  await renderApp();
  await openTab("Vehicles");
  await press(fields?.adapterId ? "Manage adapter" : "Pair adapter");
  await screen.findByText(/^(Adapter paired|Looking for adapters|Turn on Bluetooth)$/);
  await phone.wait(2);
  return () => storage.vehicles.get(id);
};

const chooseAdapter = async (seconds = 10) => {
  await press("OBDII, Strong signal");
  await phone.wait(seconds);
};

beforeEach(async () => {
  await freshInstall();
  radio.reset();
  phone.reset({ system: "android" });
});

test("pairs, says what the car gives, and unpairs", async () => {
  radio.addAdapter({ car });
  const stored = await openPairing();
  expect(screen.getByText(/Classic-Bluetooth .* will not appear/)).toBeTruthy();
  await chooseAdapter();
  await screen.findByText("Fuel worked out from air flow");
  expect(await stored()).toMatchObject({ adapterId: FAKE_ADAPTER_ID, supportedPids: ["05", "0C", "10"] });
  expect([radio.connections.size, radio.stopScans]).toEqual([0, null]);

  await press("Unpair");
  await press("Unpair adapter");
  await screen.findByRole("button", { name: "Pair adapter" });
  expect(await stored()).toMatchObject({ adapterId: null, supportedPids: [] });
});

test("a car that never answers is no success, and Retry pairs it once the ignition is on", async () => {
  let isOn = false;
  radio.addAdapter({ car: { ...car, isOn: () => isOn }, character: "kLine" });
  const stored = await openPairing();
  await chooseAdapter(20);
  await screen.findByText("No response. Check the ignition is on");
  expect(screen.getByText("The adapter works, but the car did not answer it.")).toBeTruthy();
  expect((await stored()).adapterId).toBeNull();

  isOn = true;
  await press("Retry");
  await phone.wait(10);
  await screen.findByText("Adapter paired");
});

test("cancelling keeps the adapter that was paired before", async () => {
  radio.addAdapter({ car });
  const stored = await openPairing({ adapterId: "old", supportedPids: ["5E"] });
  await press("Pair another adapter");
  await phone.wait(2);
  await chooseAdapter(1);
  await press("Cancel");
  await phone.wait(10);
  expect([(await stored()).adapterId, radio.connections.size]).toEqual(["old", 0]);
});

test("asks for the engine size when fuel depends on it", async () => {
  const stored = await openPairing({ adapterId: "old", supportedPids: ["0B", "0C"] });
  await press("Save engine size");
  await screen.findByText("Enter the engine size, such as 1.6.");
  await type("Engine size in litres", "1,4");
  await press("Save engine size");
  await screen.findByText("Fuel as an estimate");
  expect((await stored()).displacementL).toBe(1.4);
});

test("with Bluetooth off it links to the switch, and searches on return", async () => {
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  radio.setState("PoweredOff");
  await openPairing();
  await press("Open settings");
  expect(sendIntent).toHaveBeenCalledWith("android.settings.BLUETOOTH_SETTINGS");

  await phone.lock();
  radio.setState("PoweredOn");
  await phone.unlock();
  await phone.wait(1);
  await screen.findByText("Searching");
  await phone.wait(15);
  await screen.findByText("No adapter found");
});
