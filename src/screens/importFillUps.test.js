import { screen } from "@testing-library/react-native";
import { LOOK_ALIKE_LISTS, inventFillUps } from "../../scripts/lib/lookAlikeLists.js";
import { LOOK_ALIKES } from "../../scripts/lib/lookAlikeLogs.js";
import { fakeFiles } from "../../test/fakeFiles.js";
import { addVehicle, freshInstall, openTab, press, renderApp } from "../../test/renderApp.js";
import { storage } from "../services/runtime/storage.js";
import { simulateDrive } from "../services/simulation/simulateDrive.js";

const choose = async (...files) => {
  fakeFiles.nextPick = files;
  await press("Choose files");
};

test("from the fill-ups, a list's open questions come first, then what was understood, and a second time adds nothing", async () => {
  await freshInstall();
  const golf = await addVehicle({ name: "Golf" });
  const list = [
    "fuelups.csv",
    [
      "car_name, mpg, odometer, miles, gallons, price, fuelup_date, missed_fuelup, partial_fuelup, brand",
      "Van,0,9000,0,15,6.5,2025-04-02,0,0,Mill Lane",
      "Blue,50,2200,400,8,6.5,2025-04-01,0,0,Mill Lane",
      "Blue,0,1800,400,,6.5,2025-03-01,0,0,Mill Lane",
      "Blue,40,1400,400,10,6.5,2025-02-01,0,0,Mill Lane",
      "Blue,0,1000,0,9,6.5,2025-01-01,0,0,Mill Lane",
    ].join("\n"),
  ];
  await renderApp();
  await openTab("Vehicles");
  await press("Fill-ups: None yet");
  await press("Import fill-ups");
  await choose(list);

  await press("Blue", "radio");
  await screen.findByText("In which unit is an amount like 9?");
  expect(screen.queryByRole("button", { name: /^Add \d/ })).toBeNull();
  await press("UK gallons", "radio");
  await screen.findByLabelText("Golf: 7.1 L/100 km on average");
  expect(screen.getByText("3 fill-ups from 1 Jan 2025 to 1 Apr 2025. 1 row is skipped.")).toBeTruthy();
  expect(
    screen.getByText(/^Read as Fuelly's list for "Blue", in miles and UK gallons\. .* €1\.43\/L\.$/),
  ).toBeTruthy();
  expect(screen.getByText("Line 4 (2025-03-01)")).toBeTruthy();
  expect(screen.getByText("It has no amount above 0.")).toBeTruthy();
  expect(await storage.fillUps.list()).toEqual([]);

  await press("Add 3 fill-ups");
  await screen.findByLabelText("Golf: 7.1 L/100 km at the pump");
  expect(await storage.fillUps.ofVehicle(golf.id)).toMatchObject([
    { cost: 58.5 },
    { cost: 65 },
    { follows: "missed" },
  ]);

  await press("Import fill-ups");
  await choose(list);
  await press("Blue", "radio");
  await screen.findByText(/ 3 are already here\./);
  await press("Done");
  await screen.findByRole("button", { name: "Choose files" });
  expect(await storage.fillUps.list()).toHaveLength(3);

  await screen.findByText(/^3 fill-ups, imported on /);
  await press("Undo this import");
  await screen.findByText("Delete 3 fill-ups?");
  await press("Delete");
  await screen.findByText("Deleted 3 fill-ups");
  expect(await storage.fillUps.list()).toEqual([]);
});

test("lists that are picked with a drive wait their turn, each for a vehicle of its own, and a failed save can be tried again", async () => {
  await freshInstall();
  const [golf, van] = [await addVehicle({ name: "Golf" }), await addVehicle({ name: "Van" })];
  await renderApp();
  await openTab("Trips");
  await press("Import drives");
  await choose(
    ["golf.csv", LOOK_ALIKE_LISTS.Fuelio(inventFillUps(4))],
    ["drive.gpx", LOOK_ALIKES.gpx(simulateDrive({ seed: 1, durationS: 200 }), Date.now() - 86_400_000).text],
    ["van.csv", LOOK_ALIKE_LISTS.Spritmonitor(inventFillUps(6, { lPer100: 9 }))],
  );

  jest
    .spyOn(storage.fillUps, "addLacking")
    .mockRejectedValueOnce(Object.assign(new Error(), { code: "SQLITE_FULL" }));
  await press("Add 4 fill-ups");
  await screen.findByText(/storage is full/);
  await press("Add 4 fill-ups");
  await screen.findByText("Fill-ups in van.csv");
  await press("Vehicle: Golf. Change");
  await press("Van", "radio");
  await screen.findByLabelText("Van: 9.0 L/100 km on average");
  await press("Add 6 fill-ups");

  await screen.findByText(/^Added 1 trip, [^.]*\.\d km in all\.$/);
  expect(await storage.fillUps.ofVehicle(golf.id)).toHaveLength(4);
  expect(await storage.fillUps.ofVehicle(van.id)).toHaveLength(6);
});
