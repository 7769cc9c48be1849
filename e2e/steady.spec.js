import { addVehicle, expect, expectAccessible, expectReport, openApp, press, test } from "./fixtures.js";

const answerOn = (page) => page.getByTestId("plan").filter({ visible: true });

test("the demo answers what 130 costs against 110, and the plan follows a drag, the keyboard and a journey", async ({
  page,
}) => {
  await openApp(page);
  await press(page, "Demo with phone only");
  await expectReport(page);
  await press(page, "What speed costs");

  const answer = answerOn(page);
  await expect(answer).toHaveText(
    /^110 instead of 130 over 400\skm saves about [4-7]\.\d\sL \(€\d+\.\d\d\), and takes 34\smin longer\.$/,
  );
  await expect(answer).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^A higher gear saves about \d+%/)).toBeVisible();
  await press(page, "See each speed");
  await expect(page.getByRole("group", { name: /^A full tank: \d+ km at 110 km\/h/ })).toBeVisible();
  await expectAccessible(page);

  const chart = page.getByRole("img", { name: /^Consumption by steady speed.* Estimated: / });
  await chart.hover();
  const { x, y, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 1, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(answer).toHaveText(/^50 instead of 130 /);
  await page.getByRole("button", { name: "Raise the slower speed" }).press("Enter");
  await page.getByLabel("Distance in km").fill("1.200 km");
  await expect(answer).toHaveText(/^55 instead of 130 over 1200\skm /);

  await press(page, "To work", "radio");
  await expect(answer).toHaveText(/^110 instead of 120 over 8\.\d\skm saves /);
});

test("a car known only by its class is taught in one sheet, on a small phone in the dark and in mph", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: "dark" });
  await openApp(page, { units: "us" });
  await addVehicle(page);
  await press(page, "Best steady speed: Needs a trip with an adapter");
  await expect(page.getByText("this page estimates what each speed costs")).toBeVisible();
  await expectAccessible(page);

  await press(page, "Enter what it uses");
  await page.getByLabel("Average in mpg").fill("32");
  await press(page, "Save");
  await expect(page.getByLabel("Average in mpg")).toHaveCount(0);
  await expect(answerOn(page)).toHaveText(/^65 instead of 75 over 250\smi saves about [\d.]+\sgal, and/);
  await expect(answerOn(page)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});
