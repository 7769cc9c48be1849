import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { FAKE_ADAPTER_ID, radio } from "../../test/fakeBluetooth.js";
import { SYSTEMS } from "../../test/fakePhone/characters.js";
import { phone } from "../../test/fakePhone/phone.js";
import { everyTrip, newPhone, startTrip, stopTrip, tapStart } from "../../test/fakePhone/trip.js";
import { addVehicle, openTab, press, renderApp } from "../../test/renderApp.js";
import { storage } from "../services/runtime/storage.js";

const openRecord = async (settings, vehicleFields) => {
  await newPhone(settings, vehicleFields);
  await renderApp();
  await openTab("Record");
};

const expectNothingStarted = async () => {
  expect(await everyTrip()).toEqual([]);
  expect(phone.tasks.size).toBe(0);
};

beforeEach(() => jest.clearAllMocks());

test("with only an archived vehicle, Record leads to adding one", async () => {
  await openRecord({}, { archived: true });
  await press("Add a vehicle");
  expect(await screen.findByLabelText("Name")).toBeOnTheScreen();
});

test("the chosen vehicle gets the trip, and is still chosen at the next launch", async () => {
  await newPhone();
  const van = await addVehicle({ name: "Van" });
  await renderApp();
  await openTab("Record");
  await press("Vehicle: Golf. Change");
  await press("Van", "radio");
  await screen.unmountAsync();

  await renderApp();
  expect((await storage.trips.get(await startTrip())).vehicleId).toBe(van.id);
});

test("opening Record shows the safety notice and leaves location off", async () => {
  await openRecord();
  expect(await screen.findByText(/watch the road and obey traffic laws/)).toBeOnTheScreen();
  await phone.stand(5);
  await expectNothingStarted();
});

test("a double tap makes one trip", async () => {
  await openRecord();
  const start = await screen.findByRole("button", { name: "Start" });
  fireEvent.press(start);
  fireEvent.press(start);
  await phone.stand(8);
  expect(await everyTrip()).toHaveLength(1);
});

test.each([
  ["Cancel", () => press("Cancel")],
  ["another tab", () => openTab("Trips")],
])("%s ends the wait for GPS and switches location off", async (_way, leave) => {
  await openRecord();
  await press("Start");
  await phone.wait(5);
  expect(phone.tasks.size).toBe(1);
  await leave();
  await phone.stand(8);
  await expectNothingStarted();
});

test("a first speed that is only drift does not refuse a parked driver", async () => {
  await openRecord();
  await press("Start");
  await phone.stand(2, { gpsSpeedKmh: 12 });
  await phone.stand(10, { gpsSpeedKmh: 1.5 });
  expect(await everyTrip()).toHaveLength(1);
});

test("the refusal for a moving car goes by itself", async () => {
  await openRecord();
  await phone.drive(40, 10);
  await press("Start");
  await phone.drive(40, 6);
  await screen.findByText("Start while parked");
  await phone.stand(20);
  expect(screen.queryByText(/car was moving/)).toBeNull();
  expect(screen.getByText(/^Tap Start and drive/)).toBeOnTheScreen();
});

test("with Bluetooth off the badge says phone only, and why, before, during and after the trip", async () => {
  await openRecord({}, { adapterId: FAKE_ADAPTER_ID });
  expect(await screen.findByText("Adapter")).toBeOnTheScreen();
  await act(async () => radio.setState("PoweredOff"));
  expect(await screen.findByText(/^Bluetooth is off\. Switch it on/)).toBeOnTheScreen();
  expect(screen.queryByText("Adapter")).toBeNull();

  await startTrip();
  await phone.drive(50, 90);
  expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen();
  await stopTrip();
  expect(await screen.findByText("Recorded with the phone alone: Bluetooth was off.")).toBeOnTheScreen();
});

test("a phone whose clock is 7 s ahead of the fixes still starts", async () => {
  await openRecord({ receiverBehindS: 7 });
  await press("Start");
  await phone.stand(8);
  expect(await everyTrip()).toHaveLength(1);
});

describe.each(SYSTEMS)("on %s", (system) => {
  test("Start waits for GPS, and then begins by itself, also if the phone has been locked", async () => {
    await openRecord({ system });
    await press("Start");
    await phone.wait(40);
    expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
    expect(await everyTrip()).toEqual([]);

    await phone.lock();
    await phone.stand(10);
    expect(await everyTrip()).toMatchObject([{ state: "recording" }]);
    await phone.unlock();
    expect(await screen.findByRole("button", { name: "Stop" })).toBeOnTheScreen();
  });

  test("an unknown speed is no proof of being parked", async () => {
    await openRecord({ system });
    await phone.drive(40, 10);
    await press("Start");
    await phone.drive(40, 20, { gpsSpeedKmh: null });
    expect(await everyTrip()).toEqual([]);
  });

  test("a position from an hour ago does not start a trip", async () => {
    await openRecord({ system });
    await press("Start");
    await phone.wait(1);
    const coords = { latitude: 48, longitude: 9, accuracy: 5, speed: 0 };
    const locations = [0, 1, 2, 3].map((s) => ({ coords, timestamp: phone.clock.now() - (3600 - s) * 1000 }));
    await phone.deliver([...phone.tasks.keys()][0], { data: { locations } });
    expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
    expect(await everyTrip()).toEqual([]);
  });

  test("with no GPS for three minutes it gives up, and a fix after that starts nothing", async () => {
    await openRecord({ system });
    await press("Start");
    await phone.wait(1);
    await phone.lock();
    await phone.wait(185);
    await phone.stand(10);
    await expectNothingStarted();
    await phone.unlock();
    expect(await screen.findByText("No GPS signal")).toBeOnTheScreen();
  });

  test.each([
    [{ permission: "denied" }, "Location is not allowed"],
    [{ permission: "unasked", allows: "denied" }, "Location is not allowed"],
    [{ precise: false }, "Precise location is off"],
    [{ locationOn: false }, "Location is switched off"],
  ])("%j blocks Start with its cause and a link, until it is put right", async (settings, cause) => {
    await openRecord({ system, ...settings });
    await press("Start");
    await phone.stand(8);
    expect(await screen.findByText(cause)).toBeOnTheScreen();
    expect(screen.queryByText(/^Tap Start/)).toBeNull();
    await expectNothingStarted();

    await press("Open settings");
    const opensSwitch = system === "android" && settings.locationOn === false;
    expect(opensSwitch ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
    await phone.lock();
    await phone.change({ permission: "always", precise: true, locationOn: true });
    await phone.unlock();
    expect(screen.queryByText(cause)).toBeNull();
    await startTrip();
  });

  test("“While using” warns, and still records", async () => {
    await openRecord({ system, permission: "whileUsing" });
    expect(await screen.findByText(/A locked screen may stop recording/)).toBeOnTheScreen();
    await tapStart();
    await phone.stand(8);
    expect(await everyTrip()).toMatchObject([{ state: "recording" }]);
  });
});
