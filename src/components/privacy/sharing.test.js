import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { askToShare, openBackup } from "../../../test/backupSteps.js";
import { fakeFiles, foundOnPhone, nativeSharing } from "../../../test/fakeFiles.js";
import { fakeModals } from "../../../test/fakeModal.js";
import { addVehicle, freshInstall, openTab, press, renderApp } from "../../../test/renderApp.js";
import { addTrip } from "../../../test/scratchTrips.js";
import { storage } from "../../services/runtime/storage.js";

const ASK_TO_SHARE = {
  "a trip": async () => {
    await openTab("Trips");
    await press(/Köln/);
    await press("More actions");
    await press("Export as CSV");
    return "Export";
  },
  everything: async () => {
    await openBackup();
    await askToShare("Unlocked");
    return "Share";
  },
};

let tripId;
const openWithTrip = async (system) => {
  jest.replaceProperty(Platform, "OS", system);
  await freshInstall();
  tripId = await addTrip(storage, await addVehicle(), 1);
  fakeFiles.shared.length = 0;
  await renderApp();
};

const whenShared = () => waitFor(() => expect(fakeFiles.shared).toHaveLength(1));

describe.each(Object.entries(ASK_TO_SHARE))("sharing %s", (_, ask) => {
  test("waits on iOS until the question has really gone, and leaves no copy once the trip is deleted", async () => {
    await openWithTrip("ios");
    const answer = await ask();
    let dismiss;
    fakeModals.dismissal = new Promise((resolve) => (dismiss = resolve));
    await press(answer);
    await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
    expect(fakeFiles.shared).toEqual([]);
    await act(async () => dismiss());
    await whenShared();

    const start = fakeFiles.shared[0].text.slice(0, 200);
    expect(foundOnPhone([start])).toEqual([start]);
    await act(() => storage.trips.remove(tripId));
    expect(foundOnPhone([start])).toEqual([]);
  });

  test("needs no word from Android that it has", async () => {
    await openWithTrip("android");
    await press(await ask());
    await whenShared();
    await act(() => storage.trips.remove(tripId));
  });
});

test("a trip is not shared after Cancel, and a failure to share it is told", async () => {
  await openWithTrip("ios");
  const sharing = jest
    .spyOn(nativeSharing, "shareAsync")
    .mockRejectedValueOnce(new Error("No space left on device"));
  await ASK_TO_SHARE["a trip"]();
  await press("Cancel");
  await press("Export as CSV");
  expect(sharing).not.toHaveBeenCalled();
  await press("Export");
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
