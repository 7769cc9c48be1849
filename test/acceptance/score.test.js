import { fireEvent, screen } from "@testing-library/react-native";
import { storage } from "../../src/services/runtime/storage.js";
import { constantCar } from "../../src/services/simulation/carFromDrive.js";
import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { phone } from "../fakePhone/phone.js";
import { newPhone, startTrip, stopTrip } from "../fakePhone/trip.js";
import { findReport, press, renderApp } from "../renderApp.js";

const BATCHED = { batchS: 10 };

const readReport = async (tripId) => {
  await stopTrip();
  await findReport();
  await press("What the score lost");
  return storage.trips.get(tripId);
};

/** Speeds up or slows down gently, by 10 km/h a second. */
const ease = async (fromKmh, toKmh, atEach = () => {}) => {
  for (let kmh = fromKmh; kmh !== toKmh;) {
    kmh += 10 * Math.sign(toKmh - fromKmh);
    atEach(kmh);
    await phone.drive(kmh, 1);
  }
};

test("nine minutes with the ignition off are “Stopped, engine off”, and cost no fuel and no points", async () => {
  await newPhone({ system: "android" }, { adapterId: FAKE_ADAPTER_ID });
  const values = {};
  const runAt = (kmh) =>
    Object.assign(values, { wheelSpeedKmh: kmh, rpm: 800 + 17 * kmh, mafGs: 3 + 0.15 * kmh });
  let isOn = true;
  const car = constantCar(runAt(0));
  radio.addAdapter({ car: { ...car, isOn: () => isOn, read: (field) => (isOn ? car.read(field) : null) } });
  const driveLeg = async () => {
    await ease(0, 50, runAt);
    await phone.drive(50, 60, BATCHED);
    await ease(50, 0, runAt);
  };
  await renderApp();
  const tripId = await startTrip();
  await driveLeg();
  await phone.stand(3);
  isOn = false;
  await phone.stand(540, BATCHED);
  isOn = true;
  await driveLeg();

  const trip = await readReport(tripId);
  expect(trip).toMatchObject({ mixed: false, fuelUsedL: expect.closeTo(0.13, 1) });
  expect(screen.getByLabelText("Idling: 0 points off")).toBeOnTheScreen();
  await press("Moments of the trip");
  // The cursor starts at the fuel's peak, in the first leg. A third of the trip further on lies the stand.
  for (let step = 0; step < 10; step++)
    fireEvent(screen.getByLabelText("Moment of the trip"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
  expect(screen.getByText("Stopped, engine off")).toBeOnTheScreen();
  expect(screen.queryByText(/Long waits|Switch off while you wait|adapter was lost/)).toBeNull();
});

test("a trip spent mostly at 160 km/h loses all 20 points for speed", async () => {
  await newPhone({ system: "android" });
  await renderApp();
  const tripId = await startTrip();
  await ease(0, 160);
  await phone.drive(160, 90, BATCHED);
  await ease(160, 0);

  expect((await readReport(tripId)).drivingScore).toBe(80);
  expect(screen.getByLabelText("Speed: 20 points off")).toBeOnTheScreen();
});
