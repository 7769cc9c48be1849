import { addVehicle, expect, expectAccessible, openApp, openTab, press, test } from "./fixtures.js";

const swipeLeft = async (page, name) => {
  const { x, y, width, height } = await page.getByRole("button", { name }).boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
};

test("onboarding leads to adding a car, and the choice of units survives a reload", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("See where your fuel goes")).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).dblclick();
  await press(page, "US", "radio");
  await expectAccessible(page);
  await press(page, "Continue");
  await press(page, "Not now");
  await expect(page.getByRole("heading", { name: "Add your car" })).toBeVisible();

  await page.reload();
  await openTab(page, "Settings");
  await expect(page.getByRole("radio", { name: "US" })).toBeChecked();
});

test("a swipe deletes a vehicle that has no trips, after asking", async ({ page }) => {
  await openApp(page);
  await addVehicle(page, "Golf", "1,6");
  await expect(page.getByText("Petrol · 1.6 L · Medium")).toBeVisible();
  await expectAccessible(page);
  await swipeLeft(page, "Edit Golf");
  await press(page, "Delete");
  await expect(page.getByRole("heading", { name: "Add your car" })).toBeVisible();
});

test("the form explains a size typed in cc, and asks before discarding it", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Vehicles");
  await press(page, "Add vehicle");
  await page.getByLabel("Engine size in litres (optional)").fill("1598");
  await press(page, "Save");
  await expect(page.getByText("Enter litres, not cc: 1598 cc is 1.6 litres.")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Back");
  await page.getByRole("button", { name: "Keep editing" }).hover();
  await page.mouse.click(200, 100);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await press(page, "Back");
  await press(page, "Discard");
  await expect(page.getByRole("heading", { name: "Add your car" })).toBeVisible();
});

test("the auto-end delay stays between 3 and 10 minutes", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Settings");
  await press(page, "Shorter delay");
  await press(page, "Shorter delay");
  await expect(page.getByText("3 minutes", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Shorter delay" })).toBeDisabled();
  await expectAccessible(page);
});

test.describe("in Britain", () => {
  test.use({ locale: "en-GB" });

  test("the app starts with UK units and pounds, and keeps another currency", async ({ page }) => {
    await openApp(page);
    await openTab(page, "Settings");
    await expect(page.getByRole("radio", { name: "UK" })).toBeChecked();
    await page.getByRole("button", { name: "Currency: GBP" }).click();
    await page.getByLabel("Currency", { exact: true }).selectOption("EUR");
    await expectAccessible(page);
    await press(page, "Done");
    await page.reload();
    await openTab(page, "Settings");
    await expect(page.getByRole("button", { name: "Currency: EUR" })).toBeVisible();
  });
});
