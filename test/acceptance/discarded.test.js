import { SYSTEMS } from "../fakePhone/characters.js";
import { killApp, removeScreens, runningApp } from "../fakePhone/launch.js";
import { phone } from "../fakePhone/phone.js";

let app;

const setOff = async (system) => {
  app = runningApp();
  await app.newPhone({ system });
  await app.renderApp();
  await app.startTrip();
};

/** The app is closed while the car drives for this long and parks. */
const driveUnseen = async (seconds, options) => {
  await killApp();
  await phone.drive(50, seconds);
  await phone.stand(20);
  app = runningApp();
  await app.renderApp(options);
};

const standThroughTheDelay = async () => {
  await phone.stand(290);
  expect(app.screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
  await phone.stand(20);
  await app.settle();
  expect(app.screen.queryByRole("button", { name: "Stop" })).toBeNull();
};

afterEach(removeScreens);

describe.each(SYSTEMS)("on %s", (system) => {
  test("9.7 km with the app closed for too long to resume are not called under 200 m", async () => {
    await setOff(system);
    await driveUnseen(700);
    await app.screen.findByText(
      "Trip discarded: recording was interrupted, as the app was closed or had no location.",
    );
    const { log } = jest.requireActual("../../src/services/runtime/log.js");
    expect(log.read()).toContain("Trip picked up long after its last sample");
    await phone.stand(15);
    expect([await app.everyTrip(), phone.tasks.size]).toEqual([[], 0]);
  });

  test("5 km with the app closed for six minutes are kept, and end after five more", async () => {
    await setOff(system);
    await driveUnseen(360, { until: "Stop" });
    await standThroughTheDelay();
    expect(await app.screen.findByLabelText("Distance: 5.0 km")).toBeOnTheScreen();
  });

  test("100 m end after five minutes, and the drive after that jam is still whole", async () => {
    await setOff(system);
    await phone.drive(20, 18);
    await standThroughTheDelay();
    await app.screen.findByText("Trip discarded: it was under 200 m or under a minute.");
    await phone.lock();
    await phone.stand(200);
    await phone.drive(50, 90);
    await phone.stand(15);
    await phone.unlock();
    await app.stopTrip();
    expect(await app.everyTrip()).toMatchObject([{ distanceKm: expect.closeTo(1.35, 1) }]);
  });
});
