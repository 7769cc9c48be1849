import { SYSTEMS } from "../fakePhone/characters.js";
import { killApp, removeScreens, runningApp } from "../fakePhone/launch.js";
import { phone } from "../fakePhone/phone.js";

let app;

const whileClosed = async (drive) => {
  await killApp();
  await drive();
  app = runningApp();
  await app.renderApp({ until: "Stop" });
};

const atStart = async () => {
  await whileClosed(() => phone.stand(60).then(() => phone.drive(20, 28)));
  await phone.drive(50, 96);
};

const atEnd = async () => {
  await phone.drive(50, 80);
  await phone.drive(25, 18);
  await whileClosed(() => phone.drive(25, 37).then(() => phone.stand(10)));
};

afterEach(removeScreens);

describe.each(SYSTEMS)("on %s, Driving and the report show the same distance", (system) => {
  test.each([
    ["the first 150 m, at 20 km/h", atStart],
    ["the last 270 m, at 25 km/h", atEnd],
  ])("when %s, were driven with the app closed", async (_, drive) => {
    app = runningApp();
    await app.newPhone({ system });
    await app.renderApp();
    await app.startTrip();
    await drive();
    await phone.stand(15);
    expect(app.screen.getByLabelText("Distance: 1.5 km")).toBeOnTheScreen();
    await app.stopTrip();
    await app.screen.findByRole("button", { name: "Delete trip" });
    expect(app.screen.getByLabelText("Distance: 1.5 km")).toBeOnTheScreen();
  });
});
