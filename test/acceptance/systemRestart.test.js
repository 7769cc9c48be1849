import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { killApp, removeScreens, runningApp } from "../fakePhone/launch.js";
import { phone } from "../fakePhone/phone.js";

let launches;

const launchWithoutScreens = () => {
  launches++;
  jest.requireActual("../../src/services/runtime/locationTask.js");
};

/** A trip with an adapter, whose app the system kills after a minute under a locked screen. */
const killedMidTrip = async (system) => {
  const app = runningApp();
  await app.newPhone({ system }, { adapterId: FAKE_ADAPTER_ID });
  radio.addAdapter({ car: phone.car });
  await app.renderApp();
  await app.startTrip();
  await phone.lock();
  await phone.drive(50, 60);
  launches = 0;
  await killApp(launchWithoutScreens);
};

const openApp = async (options) => {
  await phone.unlock();
  const app = runningApp();
  await app.renderApp(options);
  return app;
};

afterEach(removeScreens);

describe.each(SYSTEMS)("on %s, restarted in the background", (system) => {
  test("one runtime carries the trip on with its adapter, and the app then opens on it", async () => {
    await killedMidTrip(system);
    await phone.drive(50, 20);
    expect(launches).toBe(1);
    await phone.drive(50, 100);

    const app = await openApp({ until: "Stop" });
    expect(app.screen.getByText("Adapter")).toBeOnTheScreen();
    await phone.stand(15);
    await app.stopTrip();
    const [trip] = await app.everyTrip();
    expect(trip).toMatchObject({ state: "complete", endedBy: "stop", gapS: 0 });
    expect(trip.distanceKm).toBeCloseTo(2.5, 1);
    expect(trip.fuelShare).toBeGreaterThan(0.9);
    expect([phone.hasNotification, radio.connections.size]).toEqual([false, 0]);
  });

  test("a trip that ends there leaves nothing running, and the next one starts", async () => {
    await killedMidTrip(system);
    await phone.drive(50, 60);
    await phone.stand(15);
    phone.isIgnitionOn = false;
    await phone.stand(740);
    expect([phone.tasks.size, phone.hasNotification, radio.connections.size]).toEqual([0, false, 0]);

    phone.isIgnitionOn = true;
    const app = await openApp({ until: "Delete trip" });
    await app.press("Back");
    await app.startTrip();
    await phone.drive(50, 10);
    expect(app.screen.getByLabelText(/^Fuel now/)).toBeOnTheScreen();
  });
});
