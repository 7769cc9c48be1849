import { screen } from "@testing-library/react-native";
import { range } from "d3-array";
import { storage } from "../../src/services/runtime/storage.js";
import { constantCar } from "../../src/services/simulation/carFromDrive.js";
import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { phone } from "../fakePhone/phone.js";
import {
  everyTrip,
  newPhone,
  sampleSeconds,
  settle,
  startTrip,
  stopTrip,
  tapStart,
} from "../fakePhone/trip.js";
import { renderApp } from "../renderApp.js";

describe.each(SYSTEMS)("on %s", (system) => {
  test("acceptance check 3: Start at 40 km/h shows “Start while parked” and makes no trip", async () => {
    await newPhone({ system });
    await renderApp();
    await phone.drive(40, 20);
    await tapStart();
    await phone.drive(40, 10);

    expect(await screen.findByText("Start while parked")).toBeOnTheScreen();
    expect(await everyTrip()).toEqual([]);
    expect(phone.tasks.size).toBe(0);
  });

  test("acceptance check 4: a 5 km phone-only trip completes after 5 minutes at rest, with its score and stops", async () => {
    await newPhone({ system });
    await renderApp();
    const tripId = await startTrip();
    expect(screen.getByText("Phone only")).toBeOnTheScreen();
    await phone.drive(50, 180);
    await phone.stand(40);
    await phone.drive(50, 180);
    await phone.stand(10);
    await phone.stand(280);
    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
    await phone.stand(20);
    await settle();

    const trip = await storage.trips.get(tripId);
    expect(trip).toMatchObject({ state: "complete", mode: "phone", stopCount: 1, fuelUsedL: null });
    expect(trip.distanceKm).toBeCloseTo(5, 1);
    expect(Math.abs(trip.idleS - 30)).toBeLessThanOrEqual(2);
    expect(trip.drivingScore).toBeGreaterThanOrEqual(90);
    expect(trip.drivingScore).toBeLessThanOrEqual(100);
    expect(await screen.findByText(String(trip.drivingScore))).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Stops?: 1$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(new RegExp(`stopped: ${trip.idleS} s$`, "i"))).toBeOnTheScreen();
  });

  test("acceptance check 5: 5 g/s of air for 600 s of driving is about 0.276 L of petrol", async () => {
    await newPhone({ system }, { adapterId: FAKE_ADAPTER_ID });
    radio.addAdapter({ car: constantCar({ mafGs: 5 }) });
    await renderApp();
    const tripId = await startTrip();
    await phone.drive(50, 20);
    await phone.lock();
    await phone.drive(50, 580);
    await phone.unlock();
    expect(screen.getByText("Adapter")).toBeOnTheScreen();
    expect(screen.getByLabelText("Fuel now: 1.7 L/h")).toBeOnTheScreen();
    await stopTrip();

    const trip = await storage.trips.get(tripId);
    expect(trip).toMatchObject({ state: "complete", mode: "adapter", mixed: false });
    expect(Math.abs(trip.fuelUsedL - 0.276)).toBeLessThan(0.002);
    expect(await screen.findByLabelText("Fuel used: 0.28 L")).toBeOnTheScreen();
  });

  test("acceptance check 6: with the screen locked, samples keep coming at 1 Hz", async () => {
    await newPhone({ system });
    await renderApp();
    const tripId = await startTrip();
    await phone.drive(50, 20);
    await phone.lock();

    const before = (await sampleSeconds(tripId)).length;
    for (const minutes of [1, 2, 3]) {
      await phone.drive(50, 60);
      expect(await sampleSeconds(tripId)).toEqual(range(1, before + 60 * minutes + 1));
    }
    expect(phone.openCallbacks.size).toBe(0);
  });
});
