import { screen } from "@testing-library/react-native";
import { LOOK_ALIKES } from "../../scripts/lib/lookAlikeLogs.js";
import { fakeFiles, phoneFileNames } from "../../test/fakeFiles.js";
import { addVehicle, freshInstall, openTab, press, renderApp } from "../../test/renderApp.js";
import { storage } from "../services/runtime/storage.js";
import { simulateDrive } from "../services/simulation/simulateDrive.js";

const DAY_MS = 86_400_000;
const trackOf = (daysAgo) =>
  LOOK_ALIKES.gpx(simulateDrive({ seed: daysAgo, durationS: 200 }), Date.now() - daysAgo * DAY_MS).text;

test("imports into the chosen vehicle, keeps only recent routes, and leaves no copy of a file", async () => {
  await freshInstall({ onboarded: true, keepRoutes: "month" });
  await addVehicle({ name: "Golf" });
  const van = await addVehicle({ name: "Van" });
  await renderApp();
  await openTab("Trips");
  await press("Import drives");
  await press("Vehicle: Golf. Change");
  await press("Van", "radio");
  fakeFiles.nextPick = [
    ["old.gpx", trackOf(40)],
    ["cut.gpx", trackOf(2).slice(0, -60)],
    ["all.jsonl", '{"format":"fuel-consumption-analyzer"}'],
  ];
  await press("Choose files");

  await screen.findByText(
    /^Added 2 trips, .* 1 route was left out, as Keep routes .* 1 file could not be read\.$/,
  );
  expect(screen.getByText(/Import it in Settings, under Backup and import/)).toBeTruthy();
  expect(await storage.trips.page()).toMatchObject([
    { vehicleId: van.id, hasRoute: true },
    { vehicleId: van.id, hasRoute: false },
  ]);
  expect(phoneFileNames().filter((name) => /\.(gpx|jsonl)$/.test(name))).toEqual([]);
});

test("says so when the vehicle is deleted while its files are read", async () => {
  await freshInstall({ onboarded: true });
  const golf = await addVehicle({ name: "Golf" });
  await addVehicle({ name: "Van" });
  await renderApp();
  await openTab("Trips");
  await press("Import drives");
  fakeFiles.nextPick = [["drive.gpx", trackOf(2)]];
  const { get } = storage.vehicles;
  jest
    .spyOn(storage.vehicles, "get")
    .mockImplementationOnce((id) => get(id).finally(() => storage.vehicles.remove(golf.id)));
  await press("Choose files");

  await screen.findByText(/^The vehicle was deleted during the import\. No trip was added\./);
  expect(await storage.trips.page()).toEqual([]);
});
