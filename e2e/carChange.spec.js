import { format, subDays } from "date-fns";
import { addVehicle, expect, expectAccessible, openApp, press, test } from "./fixtures.js";

test("a change to the car is marked on an earlier day, kept and deleted", async ({ page }) => {
  const day = subDays(Date.now(), 3);
  const row = (name) => page.getByRole("button", { name });
  await openApp(page);
  await addVehicle(page);
  await press(page, "Changes to the car: None marked");
  await press(page, "Mark a change");
  await press(page, "Roof box");
  await expect(page.getByLabel("What changed?")).toHaveValue("Roof box");
  await page.getByLabel("Date and time").fill(format(day, "yyyy-MM-dd'T'09:30"));
  await expectAccessible(page);
  await press(page, "Save");

  const edit = `Edit Roof box, ${format(day, "d MMM yyyy")}, 09:30`;
  await expect(row(edit)).toBeVisible();
  await press(page, "Back");
  await row(/^Changes to the car: .*“Roof box”/).click();
  await expect(row(edit)).toBeVisible();
  await expectAccessible(page);
  await press(page, edit);
  await press(page, "Delete change");
  await press(page, "Delete");
  await expect(page.getByText("No changes marked")).toBeVisible();
});
