import { screen, waitFor } from "@testing-library/react-native";
import { storage } from "../../src/services/runtime/storage.js";
import { stopTransfer } from "../../src/services/runtime/transfer.js";
import { setPreferences, usePreferenceStore } from "../../src/stores/preferenceStore.js";
import { useTransferStore } from "../../src/stores/transferStore.js";
import { openBackup } from "../backupSteps.js";
import { exportText } from "../exportFiles.js";
import { fakeFiles, foundOnPhone } from "../fakeFiles.js";
import { phone } from "../fakePhone/phone.js";
import { newPhone, settle, startTrip } from "../fakePhone/trip.js";
import { openTab, press, renderApp } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";
import { tracesOfPlace } from "../traces.js";

const REMINDER = /^Trips from .* are in no backup/;
/** How any packed or drawn route shows in a file. */
const ANY_ROUTE = [" lat,", '"lat":'];

/** The `day` of `storeTrip` that was so many days ago. */
const daysAgo = (days) => Math.round((Date.now() - new Date(2024, 2, 4, 8).getTime()) / 86_400_000) - days;

const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

const openPrivacy = async () => {
  await openTab("Settings");
  await press("Privacy");
};

test("30 days asks before it erases the older routes, and Remove all routes takes the rest", async () => {
  const vehicle = await newPhone();
  for (const days of [40, 33, 2]) await storeTrip(vehicle, { day: daysAgo(days) });
  await renderApp();
  await openPrivacy();

  await press("30 days", "radio");
  await screen.findByText("Remove 2 routes now?");
  await press("Cancel");
  await gone("Remove 2 routes now?");
  expect(usePreferenceStore.getState().keepRoutes).toBe("always");
  await press("30 days", "radio");
  await press("Remove");
  await screen.findByLabelText("Routes: 1");
  await gone("Remove 2 routes now?");
  expect(foundOnPhone(ANY_ROUTE)).toEqual(ANY_ROUTE);

  await press("Remove all routes");
  await press("Remove");
  await screen.findByLabelText("Routes: 0");
  expect(foundOnPhone(ANY_ROUTE)).toEqual([]);
});

test("a trip dated a year ahead is listed last, and 30 days does not keep its route", async () => {
  const vehicle = await newPhone();
  for (const [days, title] of [
    [-365, "Drive ahead"],
    [3, "Drive before"],
    [1, "Drive last night"],
  ])
    await storeTrip(vehicle, { day: daysAgo(days), title });
  await renderApp();
  const titles = (await screen.findAllByText(/^Drive /)).map(({ props }) => props.children);
  expect(titles).toEqual(["Drive last night", "Drive before", "Drive ahead"]);

  await openPrivacy();
  await press("30 days", "radio");
  await screen.findByText("Remove 1 route now?");
  await press("Remove");
  await screen.findByLabelText("Routes: 2");
  expect((await storage.trips.page()).map(({ hasRoute }) => hasRoute)).toEqual([true, true, false]);
});

test("with routes not kept at all, a trip still reopens, and leaves no position once it is over", async () => {
  await newPhone({ system: "ios" });
  await setPreferences({ keepRoutes: "never" });
  await renderApp();
  const tripId = await startTrip();
  await phone.drive(50, 90);
  const traces = tracesOfPlace(phone.place);
  await phone.stand(340);
  await settle();
  expect(await storage.trips.get(tripId)).toMatchObject({ state: "complete", hasRoute: true });
  await phone.drive(50, 90);
  await phone.stand(340 + 620);
  await settle();

  await waitFor(() => expect(foundOnPhone([...ANY_ROUTE, ...traces])).toEqual([]));
  const [trip, ...others] = await storage.trips.page();
  expect([trip.hasRoute, trip.distanceKm > 2.3, others]).toEqual([false, true, []]);
});

test("Trips mentions a month of trips in no backup, until it is asked not to", async () => {
  const vehicle = await newPhone({ system: "ios" });
  await storeTrip(vehicle, { day: daysAgo(28), title: "Recent" });
  await renderApp();
  await screen.findByText("Recent");
  expect(screen.queryByText(REMINDER)).toBeNull();
  await storeTrip(vehicle, { day: daysAgo(32) });
  await screen.findByText(REMINDER);

  await press("Don't remind me");
  await gone(REMINDER);
  expect(usePreferenceStore.getState().remindToExport).toBe(false);
});

test("a stopped import says how much it added, and no outcome is still there on the next visit", async () => {
  const vehicle = await newPhone({ system: "ios" });
  for (const day of [1, 2, 3]) await storeTrip(vehicle, { day });
  const text = await exportText(storage);
  await newPhone({ system: "ios" });
  await renderApp();
  await openBackup();

  fakeFiles.nextPick = text.slice(0, -100);
  await press("Import a backup");
  await screen.findByText(/its end is missing/);
  await press("Back");
  await press("Backup and import");
  await screen.findByText("Import a backup");
  expect(screen.queryByText(/its end is missing/)).toBeNull();

  fakeFiles.nextPick = text;
  // A slow phone, on which each step shows.
  let nowMs = Date.now();
  const clock = jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 100));
  const unsubscribe = useTransferStore.subscribe(({ share }) => share > 0.4 && stopTransfer());
  await press("Import a backup");
  await screen.findByText("Added 2 trips and 0 vehicles. Import the same file again to finish.");
  unsubscribe();
  clock.mockRestore();
  await press("Import a backup");
  await screen.findByText("Added 1 trip and 0 vehicles. 2 trips were already here.");
});
