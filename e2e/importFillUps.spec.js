import { LOOK_ALIKE_LISTS, inventFillUps } from "../scripts/lib/lookAlikeLists.js";
import { addVehicle, expect, expectAccessible, openApp, press, test } from "./fixtures.js";

const sheet = LOOK_ALIKE_LISTS.spreadsheet(inventFillUps(40))
  .replace("Odometer (km)", "Odometer")
  .replace("13 Nov 2025", "31 Nov 2025");

test("a driver imports a spreadsheet of fill-ups, answers its one question, sees the car's average, and undoes it", async ({
  page,
}) => {
  await openApp(page, { units: "metric", currency: "EUR" });
  await addVehicle(page);
  await press(page, "Fill-ups: None yet");
  await press(page, "Import fill-ups");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose files")]);
  await chooser.setFiles({ name: "fuel.csv", mimeType: "text/csv", buffer: Buffer.from(sheet) });

  await press(page, "Kilometres", "radio");
  await expect(page.getByRole("group", { name: "Golf: 6.5 L/100 km on average" })).toBeVisible();
  await expect(page.getByText("Line 41 (31 Nov 2025)")).toBeVisible();
  await expectAccessible(page);

  await press(page, "Add 39 fill-ups");
  await expect(page.getByRole("group", { name: "Golf: 6.5 L/100 km at the pump" })).toBeVisible();

  await press(page, "Import fill-ups");
  await press(page, "Undo this import");
  await expect(page.getByText("Delete 39 fill-ups?")).toBeVisible();
  await press(page, "Delete");
  await expect(page.getByText("Last list of fill-ups")).toBeHidden();
});
