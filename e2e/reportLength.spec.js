import { planDemo } from "../src/services/simulation/demoDiary.js";
import { expect, expectReport, openApp, press, test } from "./fixtures.js";

const DEMO_TRIPS = planDemo(Date.now()).length;
const MOST_WORDS = 250;
/** A browser has no status bar and no home bar. These are an iPhone 14's, whose screen the viewport is. */
const SYSTEM_BARS = 47 + 34;

/** Every run of text with a letter or digit that is drawn, on screen or further down, in charts and buttons too. */
const wordsOn = (page) =>
  page.locator("body").evaluate((body) => {
    const walker = body.ownerDocument.createTreeWalker(body, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode())
      if (walker.currentNode.parentElement.checkVisibility()) texts.push(walker.currentNode.data);
    return texts.flatMap((text) => text.split(/\s+/)).filter((word) => /[\p{L}\p{N}]/u.test(word));
  });

const footOf = async (card) => {
  const { y, height } = await card.boundingBox();
  return y + height;
};

test("every demo trip's answer and next step are on the first screen of a short report", async ({ page }) => {
  await openApp(page);
  await press(page, "Demo with adapter");
  await expectReport(page);
  await press(page, "Back");

  // The list draws only the rows near the screen, so it is read in a window that holds them all.
  const phone = page.viewportSize();
  const wholeList = { ...phone, height: 6 * phone.height };
  const rows = page.getByRole("button", { name: ". Demo. " });
  await page.setViewportSize(wholeList);
  await expect(rows).toHaveCount(DEMO_TRIPS);
  const labels = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel));

  // A row is known by its time, since its journey's name may come a moment later.
  for (const name of labels.map((label) => label.match(/Demo\. (.*?\d\d:\d\d)/)[1])) {
    await page.setViewportSize(wholeList);
    await page.getByRole("button", { name }).click();
    await page.setViewportSize(phone);
    await expectReport(page);
    await expect(page.getByText(`${name} · Demo car`).filter({ visible: true })).toBeVisible();
    await expect(page.getByText("5 credits left")).toBeVisible();
    await expect(page.getByText("Figures may still shift")).toHaveCount(0);

    for (const part of ["answer", "nextStep"]) {
      await expect(page.getByTestId(part), name).toBeInViewport({ ratio: 1 });
      expect(await footOf(page.getByTestId(part)), name).toBeLessThanOrEqual(phone.height - SYSTEM_BARS);
    }
    const words = await wordsOn(page);
    expect(words, "a chart's labels are counted").toContain("m");
    expect(words.length, `${name}: ${words.join(" ")}`).toBeLessThanOrEqual(MOST_WORDS);
    await press(page, "Back");
  }
});
