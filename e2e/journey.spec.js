import { expect, expectAccessible, openApp, press, test } from "./fixtures.js";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const pickedTrip = (page) => page.getByRole("group", { name: /\d:\d\d.* way [AB]$/ });
const wayRow = (page, letter) => page.getByRole("group", { name: new RegExp(`^Way ${letter}\\.`) });

const openDemo = async (page, button, preferences) => {
  await openApp(page, preferences);
  await press(page, button);
  await expect(page.getByRole("button", { name: "This journey", exact: true })).toBeVisible({
    timeout: 90_000,
  });
};

/** A sheet lies over the page until it has sunk. */
const answer = async (page, button) => {
  await press(page, button);
  await expect(page.getByRole("dialog")).toHaveCount(0);
};

for (const { colorScheme, units, width } of [
  { colorScheme: "light", units: "metric", width: 390 },
  { colorScheme: "dark", units: "us", width: 320 },
]) {
  test(`a report leads to its journey, whose trips are picked by a tap, a drag and the keyboard, in ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    await openDemo(page, "Demo with phone only", { units });
    await press(page, "This journey");
    await expect(page.getByText(/^usual by way A/)).toBeInViewport();
    await expect(page.getByRole("img", { name: "A drawing of way A and way B." })).toBeVisible();
    await expect(wayRow(page, "B")).toHaveAccessibleName(
      units === "us" ? / gal.* min.* mi/ : /€.* L.* min.* km/,
    );
    await expect(pickedTrip(page)).toHaveAccessibleName(/^Yesterday.* way B$/);
    await expectAccessible(page);

    const [earlier, later] = ["Earlier trip", "Later trip"].map((name) => page.getByRole("button", { name }));
    const chart = page.getByRole("img", { name: /^Each trip's fuel/ });
    await chart.click({ position: { x: 40, y: 90 } });
    await expect(earlier).toBeDisabled();
    await expect(pickedTrip(page)).toHaveAccessibleName(/way A$/);
    await later.press("Enter");
    await expect(earlier).toBeEnabled();
    await later.press("Enter");
    await expect(pickedTrip(page)).toHaveAccessibleName(/way B$/);

    await chart.hover();
    const box = await chart.boundingBox();
    await page.mouse.down();
    await page.mouse.move(box.x + box.width - 2, box.y + box.height / 2, { steps: 10 });
    await page.mouse.up();
    await expect(later).toBeDisabled();

    await press(page, "Open report");
    await press(page, "This journey");
    await expect(heading(page, "Trip by trip")).toBeVisible();
    await press(page, "Back");
    await expect(page.getByRole("button", { name: "Rename", exact: true })).toBeVisible();
    await press(page, "Back");
    await expect(heading(page, "Trips")).toBeVisible();
  });
}

test("Progress leads to a journey, which is named, and a trip is taken out and put back", async ({
  page,
}) => {
  await openDemo(page, "Demo with adapter");
  await press(page, "Back");
  await page.getByRole("button", { name: /^Progress/ }).click();
  await expect(heading(page, "Journeys")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Shopping\. €/ }).click();

  await press(page, "Rename journey");
  await page.getByLabel("Journey name").fill("");
  await answer(page, "Save");
  await expect(page.getByRole("heading", { name: /^[\d.]+ km at / })).toBeVisible();
  await press(page, "Name this journey");
  await page.getByLabel("Journey name").fill("Market 🥕");
  await answer(page, "Save");
  await expect(heading(page, "Market 🥕")).toBeVisible();

  await expect(page.getByText(/^These 3 trips/)).toBeVisible();
  await press(page, "Open report");
  await press(page, "More actions");
  await press(page, "Not this journey");
  await answer(page, "Take it out");
  await expect(heading(page, "Market 🥕")).toHaveCount(0);
  await press(page, "Put back in its journey");
  await press(page, "This journey");
  await expect(page.getByText(/^These 3 trips/)).toBeVisible();

  await press(page, "Not this journey");
  await answer(page, "Take it out");
  await expect(page.getByText(/^These 2 trips/)).toBeVisible();
});
