import { screen, waitFor } from "@testing-library/react-native";
import { storage } from "../../src/services/runtime/storage.js";
import { loadReport } from "../../src/services/trips/loadReport.js";
import { setPreferences } from "../../src/stores/preferenceStore.js";
import { foundOnPhone } from "../fakeFiles.js";
import { phone } from "../fakePhone/phone.js";
import { newPhone, settle, startTrip } from "../fakePhone/trip.js";
import { press, renderApp } from "../renderApp.js";

const UNTIL_IT_ENDS_S = 340;
const UNTIL_IT_CANNOT_REOPEN_S = 620;

const driveAndPark = async (seconds) => {
  await phone.drive(50, seconds);
  await phone.stand(UNTIL_IT_ENDS_S);
  await settle();
};

const startAt = async (place) => {
  if (screen.queryByRole("button", { name: "Back" })) await press("Back");
  phone.place = place;
  return startTrip();
};

test("a trip that ends in a jam finds its journey once it has reopened and driven the rest", async () => {
  await newPhone({ system: "android" });
  await renderApp();
  const home = phone.place;
  const first = await startAt(home);
  await driveAndPark(150);
  const { journeyId, wayId } = await storage.trips.get(first);

  const second = await startAt(home);
  await driveAndPark(75);
  const halfway = await storage.trips.get(second);
  expect([halfway.state, halfway.journeyId === journeyId]).toEqual(["complete", false]);
  await storage.journeys.rename(halfway.journeyId, "To the jam");
  await driveAndPark(75);
  expect(await storage.trips.get(second)).toMatchObject({ journeyId, wayId, journeyName: null });
  expect(foundOnPhone(["To the jam"])).toEqual([]);
});

test("with routes not kept at all, a trip is compared with its like", async () => {
  await newPhone({ system: "ios" });
  await setPreferences({ keepRoutes: "never" });
  await renderApp();
  const [home, ids] = [phone.place, []];
  while (ids.length < 2) {
    ids.push(await startAt(home));
    await driveAndPark(150);
    await phone.stand(UNTIL_IT_CANNOT_REOPEN_S);
    await waitFor(() => expect(foundOnPhone([" lat,", '"lat":'])).toEqual([]));
  }
  const { trip, explanation } = await loadReport(storage, ids[1]);
  expect([trip.journeyRepeats, explanation.usual.by]).toEqual([false, "alike"]);
});
