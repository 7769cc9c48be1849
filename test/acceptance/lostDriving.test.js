import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { killApp, removeScreens, runningApp } from "../fakePhone/launch.js";
import { phone } from "../fakePhone/phone.js";

let app;

const setOff = async (settings, withAdapter) => {
  app = runningApp();
  await app.newPhone(settings, withAdapter && { adapterId: FAKE_ADAPTER_ID });
  const adapter = withAdapter && radio.addAdapter({ car: phone.car });
  await app.renderApp();
  await app.startTrip();
  return adapter;
};

const openAgain = async () => {
  app = runningApp();
  await app.renderApp({ until: "Stop" });
};

/** Stops the trip, whose report must then show `km`, and gives it. There must be no other. */
const expectOneTripOf = async (km) => {
  await phone.stand(15);
  await phone.unlock();
  await app.stopTrip();
  const [trip, ...others] = await app.everyTrip();
  expect(others).toEqual([]);
  expect(Math.abs(trip.distanceKm - km)).toBeLessThan(0.07);
  expect(await app.screen.findByLabelText(`Distance: ${trip.distanceKm.toFixed(1)} km`)).toBeOnTheScreen();
  return trip;
};

afterEach(removeScreens);

describe.each(SYSTEMS)("on %s", (system) => {
  test.each([
    ["the engine off", () => (phone.isIgnitionOn = false)],
    ["the link dropped at idle", (adapter) => adapter.unplug(150_000)],
  ])("a stop of over two minutes with %s is one whole trip", async (_, silence) => {
    const adapter = await setOff({ system }, true);
    await phone.lock();
    await phone.drive(50, 90);
    await phone.stand(15);
    silence(adapter);
    await phone.stand(135);
    await app.settle();
    expect(await app.everyTrip()).toMatchObject([{ state: "complete" }]);
    phone.isIgnitionOn = true;
    await phone.drive(50, 90);
    expect((await expectOneTripOf(2.5)).fuelShare).toBeGreaterThan(0.85);
  });

  test("so is a fuel stop, at which the driver walks to the till and back", async () => {
    await setOff({ system }, true);
    await phone.drive(50, 90);
    await phone.stand(15);
    phone.isIgnitionOn = false;
    await phone.walk(20);
    await phone.stand(200);
    phone.turn(180);
    await phone.walk(20);
    await phone.stand(5);
    phone.isIgnitionOn = true;
    await phone.stand(10);
    await phone.drive(50, 90);
    await expectOneTripOf(2.5);
  });

  test("600 m driven with the app closed, after a long wait, are in the report", async () => {
    await setOff({ system });
    await phone.stand(3);
    await killApp();
    await phone.stand(195);
    await phone.drive(50, 48);
    await openAgain();
    await phone.drive(50, 68);
    expect(app.screen.getByLabelText("Distance: 1.5 km")).toBeOnTheScreen();
    await expectOneTripOf(1.6);
  });

  test("so are the last 600 m, when GPS is lost until after parking", async () => {
    await setOff({ system });
    await phone.lock();
    await phone.drive(50, 90);
    await phone.drive(50, 39, { heard: false });
    await phone.stand(400, { heard: false });
    await expectOneTripOf(1.8);
  });

  test("a trip that is closed after 100 m and opened 1.2 km on is kept", async () => {
    await setOff({ system });
    await phone.drive(25, 16);
    await killApp();
    await phone.drive(25, 171);
    await phone.stand(310);
    await openAgain();
    await expectOneTripOf(1.3);
  });

  test.each([
    ["locked", phone.lock, 0],
    ["on screen, round a corner", () => {}, 90],
  ])("a jam that stays under 10 km/h for the whole delay is one trip (%s)", async (_, leave, turnDeg) => {
    await setOff({ system });
    await leave();
    await phone.drive(50, 90);
    await phone.stand(40);
    phone.turn(turnDeg);
    await phone.drive(6, 360);
    await phone.drive(50, 90);
    await expectOneTripOf(3.1);
  });

  test("a bus that the driver walks to is no part of the trip", async () => {
    await setOff({ system });
    await phone.lock();
    await phone.drive(50, 90);
    await phone.stand(40);
    phone.turn(90);
    await phone.walk(300);
    await phone.drive(50, 90);
    await app.settle();
    expect((await app.everyTrip()).map(({ distanceKm }) => Math.round(distanceKm * 4))).toEqual([5]);
    expect(phone.tasks.size).toBe(0);
  });
});
