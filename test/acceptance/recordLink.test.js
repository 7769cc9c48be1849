import appConfig from "../../app.config.js";
import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { killApp, removeScreens, runningApp } from "../fakePhone/launch.js";
import { LAUNCHES, menuLink, openWithNewScreens } from "../fakePhone/links.js";
import { phone } from "../fakePhone/phone.js";

const PLAIN_LINK = `${appConfig.scheme}://record`;
const STALE = /^The link is switched off or out of date/;

let app, golf, van, link;

const running = (file) => jest.requireActual(`../../src/${file}.js`);
const storage = () => running("services/runtime/storage").storage;
const links = () => running("services/runtime/startLink");
const preferences = () => running("stores/preferenceStore").usePreferenceStore.getState();
const testing = () => jest.requireActual("@testing-library/react-native");
const act = async (work) => testing().act(async () => void (await work()));
const linkFor = (vehicle) => links().startLinkFor(vehicle, preferences().linkSecret);

/** A phone whose last vehicle is the Golf, and whose `link` is the van's. */
const setUp = async (settings, vanFields) => {
  app = runningApp();
  golf = await app.newPhone(settings);
  van = await app.addVehicle({ name: "Van", ...vanFields });
  await links().switchLink(true);
  link = linkFor(van);
  await app.renderApp();
};

const open = async (url, launch = "warm") => void (app = await LAUNCHES[launch](url));
const findButton = (name) => app.screen.findByRole("button", { name });
const outcome = () => preferences().lastFiring?.outcome;

const expectNothingLeft = async () => {
  const rows = await storage().connection.run((db) =>
    db.getAllAsync("SELECT 1 FROM trips UNION SELECT 1 FROM samples UNION SELECT 1 FROM recording"),
  );
  expect([rows, phone.tasks.size, phone.hasNotification]).toEqual([[], 0, false]);
};

const expectTripOf = async (vehicle) => {
  await findButton("Stop");
  expect(await app.everyTrip()).toMatchObject([{ state: "recording", vehicleId: vehicle.id }]);
};

const startByLink = async () => {
  await open(link);
  await phone.stand(5);
  await expectTripOf(van);
};

const finishedKm = async () => {
  await phone.unlock();
  await app.stopTrip();
  return (await app.everyTrip()).map(({ distanceKm }) => Math.round(distanceKm * 10) / 10);
};

const walkAndReturn = async (seconds) => {
  for (let way = 0; way < 2; way++) {
    await phone.walk(seconds / 2);
    phone.turn(180);
  }
  await phone.stand(3);
};

afterEach(removeScreens);

describe.each(SYSTEMS)("on %s", (system) => {
  describe.each(Object.keys(LAUNCHES))("at a %s launch", (launch) => {
    test("the right secret starts a parked car's trip, for the link's vehicle", async () => {
      await setUp({ system });
      await open(link, launch);
      await app.screen.findByText("Waiting for GPS");
      expect(app.screen.getByText(/watch the road and obey traffic laws/)).toBeOnTheScreen();
      await phone.stand(5);
      await expectTripOf(van);
      expect(outcome()).toBe("started");
    });

    test("it has a moving car wait for its first standstill, and stores nothing until then", async () => {
      await setUp({ system });
      await phone.drive(50, 15);
      await open(link, launch);
      await phone.drive(50, 6);
      await app.screen.findByText("Waiting for the car to stop");
      await phone.lock();
      await phone.drive(50, 200);
      expect(await app.everyTrip()).toEqual([]);

      await phone.stand(25);
      await phone.drive(50, 72);
      await phone.stand(15);
      expect(await finishedKm()).toEqual([1]);
    });

    test.each([
      ["wrong", () => link.replace(/secret=./, "secret=x"), "staleLink"],
      ["old", () => act(links().renewLink).then(() => link), "staleLink"],
      ["missing", () => link.replace(/secret=.*&/, ""), undefined],
    ])("a %s secret only opens Record, parked or moving", async (_kind, makeLink, expected) => {
      await setUp({ system });
      const url = await makeLink();
      for (const kmh of [0, 50]) {
        await app.openTab("Trips");
        await phone.drive(kmh, 12);
        await open(url, launch);
        await findButton("Vehicle: Golf. Change");
        if (expected) await app.screen.findByText(STALE);
        expect([outcome(), phone.tasks.size]).toEqual([expected, 0]);
        await phone.stand(20);
        await expectNothingLeft();
      }
    });

    test("the icon's menu starts a trip with the last vehicle, also with the link off", async () => {
      await setUp({ system });
      await act(() => links().switchLink(false));
      await open(menuLink("Start a trip"), launch);
      await phone.stand(5);
      await expectTripOf(golf);
    });
  });

  test("a car that does not stop is given up after five minutes, also under a locked screen", async () => {
    await setUp({ system });
    await phone.drive(50, 15);
    await open(link);
    await phone.lock();
    await phone.drive(50, 305);
    await expectNothingLeft();
    await phone.stand(30);
    await phone.unlock();
    await app.screen.findByText(/^The car did not stop in time/);
    await expectNothingLeft();
  });

  test("a link is obeyed once: not again on a return to the app, nor by new screens", async () => {
    await setUp({ system });
    await startByLink();
    await app.stopTrip();
    await phone.lock();
    await phone.unlock();
    await removeScreens();
    await app.renderApp();
    await phone.stand(10);
    await expectNothingLeft();
  });

  test("a kill during the wait leaves nothing running, and is told of", async () => {
    await setUp({ system });
    // Screens would cancel the start as they go, which those of a killed app cannot.
    await removeScreens();
    await phone.drive(50, 15);
    await phone.handOver(link);
    links().followRecordLink();
    await phone.drive(50, 15);
    await phone.lock();
    expect(phone.tasks.size).toBe(1);
    phone.kill(() => running("services/runtime/locationTask"));
    await phone.stand(30);
    await expectNothingLeft();
    await running("stores/preferenceStore").loadPreferences();
    expect(outcome()).toBe("unfinished");
  });

  test("the adapter is used as after a tap", async () => {
    await setUp({ system }, { adapterId: FAKE_ADAPTER_ID });
    radio.addAdapter({ car: phone.car });
    await open(link);
    await phone.lock();
    await phone.stand(20);
    await phone.drive(50, 90);
    await finishedKm();
    expect((await app.everyTrip())[0].fuelShare).toBeGreaterThan(0.9);
  });

  test("a second firing during a trip, for any vehicle, changes nothing, then or afterwards", async () => {
    await setUp({ system });
    await startByLink();
    await phone.drive(50, 72);
    await phone.stand(15);
    for (const url of [PLAIN_LINK, menuLink("Start a trip"), link, linkFor(golf)]) await open(url);
    expect([outcome(), preferences().lastVehicleId]).toEqual(["underWay", van.id]);
    expect(await finishedKm()).toEqual([1]);
    await findButton("Delete trip");
    await phone.stand(10);
    expect(phone.tasks.size).toBe(0);
  });

  test("a firing after a fuel stop keeps it one trip", async () => {
    await setUp({ system }, { adapterId: FAKE_ADAPTER_ID });
    radio.addAdapter({ car: phone.car });
    await startByLink();
    await phone.lock();
    await phone.drive(50, 72);
    await phone.stand(15);
    phone.isIgnitionOn = false;
    await walkAndReturn(200);
    await app.settle();
    phone.isIgnitionOn = true;
    await open(link);
    await app.screen.findByText("Drive on, and your last trip carries on.");
    await phone.stand(10);
    await phone.drive(50, 72);
    await phone.stand(15);
    expect(await finishedKm()).toEqual([2]);
  });

  test("a driver who walks off with the phone leaves no trip, and no bus ride is recorded", async () => {
    await setUp({ system });
    await startByLink();
    await phone.lock();
    await phone.walk(150);
    // A locked Android counts no steps, so this might have been a crawl.
    if (system === "android") await phone.stand(300);
    await app.settle();
    await expectNothingLeft();
    await phone.drive(40, 60);
    await phone.unlock();
    await app.screen.findByText("Trip discarded: the car never moved.");
    await expectNothingLeft();
  });
});

describe("on a locked Android phone", () => {
  const fireWhileLocked = async (seconds) => {
    await setUp({ system: "android" });
    await phone.lock();
    await phone.handOver(link);
    await app.settle();
    await phone.stand(seconds);
    expect(phone.tasks.size).toBe(0);
    await phone.unlock();
    await phone.stand(5);
  };

  test("the start waits for the screen", async () => {
    await fireWhileLocked(60);
    await expectTripOf(van);
  });

  test("a firing that has lapsed unseen does not take the next one with it", async () => {
    await setUp({ system: "android" });
    await phone.lock();
    for (const seconds of [600, 30]) {
      await phone.handOver(link);
      await app.settle();
      await phone.stand(seconds);
    }
    await phone.unlock();
    await phone.stand(5);
    await expectTripOf(van);
  });

  test("it has lapsed when the phone is unlocked much later", async () => {
    await fireWhileLocked(310);
    await app.screen.findByText(/^The phone stayed locked for too long/);
    await expectNothingLeft();
  });

  test.each([
    ["link", () => link],
    ["menu", () => menuLink("Start a trip")],
  ])(
    "a trip that was parked underground, where nothing ran, does not swallow a start by the %s",
    async (_way, url) => {
      await setUp({ system: "android" });
      await open(link);
      await phone.lock();
      await phone.stand(10);
      await phone.drive(50, 72);
      await phone.stand(20);
      await phone.wait(1200);
      await open(url());
      await app.screen.findByText("Waiting for GPS");
      await phone.stand(5);
      expect(await app.everyTrip()).toMatchObject([{ state: "recording" }, { state: "complete" }]);
    },
  );
});

test("the menu reaches a runtime that has outlived its screens", async () => {
  await setUp({ system: "android" });
  app = await openWithNewScreens(menuLink("Start a trip"));
  await phone.stand(5);
  await expectTripOf(golf);
});

test("a forged menu item, an empty secret and each secret in the other's place start nothing", async () => {
  await setUp({ system: "android" });
  const { linkSecret, menuSecret } = preferences();
  const queries = ["menu=start", "menu=", "menu=%", `menu=${linkSecret}`, `secret=&vehicle=${van.id}`];
  for (const query of [...queries, `secret=${menuSecret}&vehicle=${van.id}`]) {
    await open(`${PLAIN_LINK}?${query}`);
    await phone.stand(5);
    await expectNothingLeft();
  }
});

test("a link that was pasted with a capital and a line break still works", async () => {
  await setUp();
  link = `F${link.slice(1).replace("?", "/?")}%0A`;
  await startByLink();
});

test.each([
  ["archived", () => storage().vehicles.update(van.id, { archived: true })],
  ["deleted", () => storage().vehicles.remove(van.id)],
  ["the demo's", async () => (link = linkFor(await app.addVehicle({ name: "Demo car", demo: true })))],
])("a link whose vehicle is %s starts no other's trip, and says why", async (_state, change) => {
  await setUp();
  await act(change);
  await open(link);
  await app.screen.findByText("The link is for a vehicle that is no longer in use.");
  await phone.stand(5);
  await expectNothingLeft();
});

test.each([
  [{ permission: "denied" }, "Location is not allowed", "denied"],
  [{ precise: false }, "Precise location is off", "approximate"],
  [{ locationOn: false }, "Location is switched off", "off"],
])("%j blocks it as it blocks a tap", async (settings, cause, expected) => {
  await setUp(settings);
  await open(link);
  await phone.stand(5);
  await app.screen.findByText(cause);
  expect(outcome()).toBe(expected);
  await expectNothingLeft();
});

test("Cancel ends the wait for a standstill", async () => {
  await setUp();
  await phone.drive(50, 15);
  await open(link);
  await phone.drive(50, 6);
  await app.press("Cancel");
  await phone.stand(20);
  expect(outcome()).toBe("cancelled");
  await expectNothingLeft();
});

test("a second firing gives the car its time to stop anew", async () => {
  await setUp();
  for (const seconds of [15, 280]) {
    await phone.drive(50, seconds);
    await open(link);
  }
  await phone.drive(50, 60);
  await phone.stand(20);
  await expectTripOf(van);
});

test.each([
  ["form", "Name", () => app.openTab("Vehicles").then(() => app.press("Add vehicle"))],
  [
    "sheet",
    "Trip name",
    async () => {
      await startByLink();
      await phone.drive(50, 72);
      await finishedKm();
      await app.press("Rename");
    },
  ],
])("a firing leaves a %s with typed text alone, and still starts the trip", async (_kind, label, reach) => {
  await setUp();
  await reach();
  await app.type(label, "Half typed");
  await phone.stand(15);
  await open(link);
  expect(app.screen.getByDisplayValue("Half typed")).toBeOnTheScreen();
  expect(app.screen.queryByText(/^Discard/)).toBeNull();
  await phone.stand(5);
  await findButton("Stop");
});

test("a link that found the app unable to open is not obeyed by a later try", async () => {
  await setUp();
  const keyValues = () => running("services/device/keyValues").keyValues;
  const stored = await keyValues().getItem("preferences");
  await killApp();
  await keyValues().setItem("preferences", "{");
  await phone.handOver(link);
  app = runningApp();
  await app.renderApp({ until: "Try again" });
  await keyValues().setItem("preferences", stored);
  await app.press("Try again");
  await app.screen.findByRole("tab", { name: "Trips" });
  await app.settle();
  await phone.stand(5);
  expect(outcome()).toBeUndefined();
  await expectNothingLeft();
});

test("the plain link leads out of another screen, also while the app is in front, and no other link does", async () => {
  await setUp();
  await app.openTab("Settings");
  await app.press("Privacy");
  await open(`${PLAIN_LINK}ing`);
  expect(app.screen.queryByRole("button", { name: "Start" })).toBeNull();
  await phone.handOver(`${PLAIN_LINK}/?start=1`);
  expect(await findButton("Start")).toBeOnTheScreen();
});

test("a link comes before the unread report of the last trip", async () => {
  await setUp();
  await app.startTrip();
  await phone.lock();
  await phone.drive(50, 90);
  await phone.stand(320);
  await app.settle();
  await open(PLAIN_LINK);
  await findButton("Start");
  expect(app.screen.queryByRole("button", { name: "Delete trip" })).toBeNull();
});

describe("in Settings", () => {
  const flip = async (isOn) =>
    testing().fireEventAsync(await app.screen.findByLabelText("Start by link"), "valueChange", isOn);

  const copyLink = async () => {
    await app.press("Copy the link for Golf");
    return jest.requireMock("expo-clipboard").getStringAsync();
  };

  const openPage = async (state) => {
    await app.openTab("Settings");
    await app.press(`Start without taps: ${state}`);
  };

  const turnOn = async (system) => {
    app = runningApp();
    golf = await app.newPhone({ system });
    await app.addVehicle({ name: "Sold", archived: true });
    await app.renderApp();
    await openPage("Off");
    expect(app.screen.queryByText(/^Copy/)).toBeNull();
    await flip(true);
    link = await copyLink();
  };

  test.each([
    ["ios", /Shortcuts app/],
    ["android", /automation app/],
  ])("on %s the copied link works, and its last firing is shown", async (system, step) => {
    await turnOn(system);
    expect(app.screen.queryByText(/Sold/)).toBeNull();
    expect(app.screen.getByText("It has not fired yet")).toBeOnTheScreen();
    await app.press("How to set it up: details");
    expect(app.screen.getByText(step)).toBeOnTheScreen();

    const firedAt = new Date(phone.clock.now()).toTimeString().slice(0, 5);
    await open(link, "cold");
    await phone.stand(5);
    await expectTripOf(golf);
    await app.stopTrip();
    await openPage("On");
    await app.screen.findByText(new RegExp(`^Last fired \\d+ \\w+, ${firedAt}$`));
    expect(app.screen.getByText("A trip was started.")).toBeOnTheScreen();
  });

  test("switched off the link starts nothing, and switched on again it is the same", async () => {
    await turnOn();
    await flip(false);
    await open(link);
    await app.screen.findByText(STALE);
    await phone.stand(5);
    await expectNothingLeft();
    await openPage("Off");
    await flip(true);
    expect(await copyLink()).toBe(link);
  });

  test("Renew asks, and gives another link", async () => {
    await turnOn();
    await app.press("Renew the secret");
    await app.press("Renew");
    const renewed = await copyLink();
    expect(renewed).not.toBe(link);
    await open(renewed);
    await phone.stand(5);
    await expectTripOf(golf);
  });
});

test("the secrets are in no log, export or notification, and go with Delete My Data", async () => {
  await setUp({ system: "android" });
  const { linkSecret, menuSecret } = preferences();
  const secrets = new RegExp(`${linkSecret}|${menuSecret}`);
  const menu = menuLink("Start a trip");
  await startByLink();
  const { log } = running("services/runtime/log");
  log.error("Uncaught", new Error(`No handler for ${linkSecret} in ${menu}`));
  expect(log.read()).toContain("Link: started");
  expect(log.read() + JSON.stringify([...phone.tasks.values()])).not.toMatch(secrets);
  await phone.drive(50, 72);
  await finishedKm();
  const exported = await jest.requireActual("../exportFiles.js").exportText(storage());
  expect(exported).toContain(van.id);
  expect(exported).not.toMatch(secrets);

  await act(running("services/runtime/wipe").deleteMyData);
  const { keyValues } = running("services/device/keyValues");
  expect(JSON.stringify(await keyValues.multiGet(await keyValues.getAllKeys()))).not.toMatch(secrets);
  expect(phone.menuItems).toEqual([]);
  await act(() => app.addVehicle());
  for (const url of [link, menu]) await open(url);
  await phone.stand(5);
  await expectNothingLeft();
});
