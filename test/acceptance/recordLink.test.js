import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import appConfig from "../../app.config.js";
import { setPreferences } from "../../src/stores/preferenceStore.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { phone } from "../fakePhone/phone.js";
import { everyTrip, newPhone, settle, startTrip, stopTrip } from "../fakePhone/trip.js";
import { addVehicle, openTab, press, renderApp } from "../renderApp.js";

const LINK = `${appConfig.scheme}://record`;

const openByLink = async (link = LINK) => {
  await phone.lock();
  phone.link = link;
  await phone.unlock();
};
const findStart = () => screen.findByRole("button", { name: "Start" });

beforeEach(() => jest.clearAllMocks());

describe.each(SYSTEMS)("on %s", (system) => {
  test("a launch by the link shows Record with the last vehicle, and starts nothing", async () => {
    await newPhone({ system });
    await setPreferences({ lastVehicleId: (await addVehicle({ name: "Van" })).id });
    phone.link = `${LINK}/?start=1`;
    await renderApp();
    expect(await screen.findByRole("button", { name: "Vehicle: Van. Change" })).toBeOnTheScreen();
    await phone.stand(15);
    expect([await everyTrip(), phone.tasks.size]).toEqual([[], 0]);
  });

  test("it comes before the unread report of the last trip", async () => {
    await newPhone({ system });
    await renderApp();
    await startTrip();
    await phone.lock();
    await phone.drive(50, 90);
    await phone.stand(320);
    await settle();
    await openByLink();
    await settle();
    expect(await findStart()).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete trip" })).toBeNull();
  });
});

test("it leads out of another screen, also while the app is in front, and no other link does", async () => {
  await newPhone();
  await renderApp();
  await openTab("Settings");
  await press("Privacy");
  await openByLink(`${appConfig.scheme}://recording`);
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();

  phone.link = LINK;
  await act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: LINK })),
  );
  expect(await findStart()).toBeOnTheScreen();
});

test("during a trip it changes nothing, and the report opens afterwards", async () => {
  await newPhone();
  await renderApp();
  await startTrip();
  await phone.drive(50, 90);
  await openByLink();
  await stopTrip();
  expect(await screen.findByRole("button", { name: "Delete trip" })).toBeOnTheScreen();
});
