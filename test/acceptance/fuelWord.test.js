import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { killApp, removeScreens, runningApp } from "../fakePhone/launch.js";
import { phone } from "../fakePhone/phone.js";

const QUESTION = "The car says Diesel, but Golf is saved as Petrol.";

let app, car, golf;

const storage = () => jest.requireActual("../../src/services/runtime/storage.js").storage;
const storedGolf = () => storage().vehicles.get(golf.id);
const fuelsOfTrips = async () =>
  (await app.everyTrip()).map(({ fuelType, fuelInDoubt }) => (fuelInDoubt ? `${fuelType}?` : fuelType));

/** A petrol Golf with one earlier trip, whose adapter sits in a diesel. */
const openInDiesel = async (system, fields = { adapterId: FAKE_ADAPTER_ID }) => {
  app = runningApp();
  golf = await app.newPhone({ system }, fields);
  await jest.requireActual("../storeTrip.js").storeTrip(golf);
  car = {
    ...phone.car,
    fuelType: "diesel",
    peaks: { ...phone.car.peaks, lambda: 2 },
    read: (field) => (field === "lambda" ? 1.9 : phone.car.read(field)),
  };
  radio.addAdapter({ car });
  await app.renderApp();
};

const recordTrip = async () => {
  await app.startTrip();
  await phone.drive(70, 70);
  await phone.stand(15);
  await app.stopTrip();
  await app.screen.findByLabelText("Distance: 1.4 km");
};

const answer = async (...buttons) => {
  await app.screen.findByText(QUESTION);
  for (const name of buttons) await (name === "No" ? app.press(name, "radio") : app.press(name));
  await app.settle();
  await storedGolf();
};

afterEach(removeScreens);

describe.each(SYSTEMS)("on %s, a car that says diesel for a petrol vehicle", (system) => {
  test("is believed for that trip alone, also through a kill, until the driver corrects the vehicle", async () => {
    await openInDiesel(system);
    const lessons = await storage().reports.readLessons(golf.id);
    await app.startTrip();
    await phone.drive(70, 40);
    await killApp();
    delete car.fuelType;
    app = runningApp();
    await app.renderApp({ until: "Stop" });
    await phone.drive(70, 60);
    expect(app.screen.queryByText(QUESTION)).toBeNull();
    await app.stopTrip();

    await app.screen.findByText(QUESTION);
    expect(await fuelsOfTrips()).toEqual(["diesel?", "petrol"]);
    // 13.5 g/s of air at 70 km/h, over 14.5 × 832 g/L × 1.9.
    expect((await app.everyTrip())[0].lPer100).toBeCloseTo(3.1, 0.5);
    expect(await storedGolf()).toMatchObject({ fuelType: "petrol", saidFuelType: null });
    expect(await storage().reports.readLessons(golf.id)).toEqual(lessons);

    await answer("Change to Diesel", "Save");
    expect(await fuelsOfTrips()).toEqual(["diesel", "diesel"]);
    expect(await storedGolf()).toMatchObject({ fuelType: "diesel", saidFuelType: null });
    expect(app.screen.queryByText("Which fuel is right?")).toBeNull();
  });

  test("is asked about once if the driver keeps the vehicle as it was", async () => {
    await openInDiesel(system);
    await recordTrip();
    await answer("Keep Petrol");
    await app.press("Back");
    await recordTrip();
    expect(await fuelsOfTrips()).toEqual(["petrol", "petrol", "petrol"]);
    expect(app.screen.queryByText(QUESTION)).toBeNull();
  });

  test("can be added as another car, which then takes the trip", async () => {
    await openInDiesel(system);
    await recordTrip();
    await answer("Add it as another car");
    await app.type("Name", "Van");
    await app.press("Save");
    await answer("It was another car", "Move");
    expect(await fuelsOfTrips()).toEqual(["diesel", "petrol"]);
    expect((await app.everyTrip()).map(({ vehicleName }) => vehicleName)).toEqual(["Van", "Golf"]);
    expect(await storedGolf()).toMatchObject({ fuelType: "petrol", saidFuelType: null });
  });

  test.each([
    [[], { fuelType: "petrol", saidFuelType: null }, "petrol"],
    [["Keep Petrol"], { fuelType: "petrol", saidFuelType: "diesel" }, "petrol"],
    [["Change to Diesel", "Save"], { fuelType: "diesel", saidFuelType: null }, "diesel"],
    [["Change to Diesel", "No", "Save"], { fuelType: "diesel", saidFuelType: null }, "petrol"],
  ])("at pairing, with the answer %j, leaves %j and a %s trip", async (buttons, vehicle, tripFuel) => {
    await openInDiesel(system, {});
    await app.openTab("Vehicles");
    await app.press("Pair adapter");
    await app.screen.findByText("Looking for adapters");
    await phone.wait(2);
    await app.press("OBDII, Strong signal");
    await phone.wait(10);
    await answer(...buttons);
    expect(await storedGolf()).toMatchObject({ ...vehicle, adapterId: FAKE_ADAPTER_ID });
    expect(await fuelsOfTrips()).toEqual([tripFuel]);
    expect(Boolean(app.screen.queryByText(QUESTION))).toBe(buttons.length === 0);
  });
});
