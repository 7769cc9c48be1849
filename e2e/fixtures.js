import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { MIN_TARGET } from "../src/constants/theme.js";

/** Every browser test also fails on a console error or warning, and on a request to another origin. */
export const test = base.extend({
  allowedOrigins: [[], { option: true }],
  expectedConsole: [null, { option: true }],
  page: async ({ page, baseURL, allowedOrigins, expectedConsole }, runTest) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(String(error)));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type()) && !expectedConsole?.test(message.text()))
        faults.push(message.text());
    });
    page.context().on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== "data:" && ![baseURL, ...allowedOrigins].includes(origin))
        faults.push(`Request to ${origin}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

export const expectLoaded = (page) =>
  expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);

/** A card that finishes loading moves those below it, and a click is lost if that happens while the mouse is down. */
export const press = async (page, name, role = "button") => {
  const control = page.getByRole(role, { name, exact: true });
  await control.waitFor();
  await expectLoaded(page);
  await control.click();
};

export const openTab = (page, name) => press(page, name, "tab");

/** Opens the app as someone who has been through onboarding. */
export const openApp = async (page, preferences = {}) => {
  await page.addInitScript(
    (state) => {
      if (sessionStorage.prepared) return;
      sessionStorage.prepared = "yes";
      localStorage.setItem("preferences", JSON.stringify({ state, version: 1 }));
    },
    { onboarded: true, ...preferences },
  );
  await page.goto("/");
  await expect(page.getByRole("tab", { name: "Trips" })).toBeVisible();
};

export const addVehicle = async (page, name = "Golf", displacement = "") => {
  await openTab(page, "Vehicles");
  await press(page, "Add vehicle");
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByLabel("Engine size in litres (optional)").fill(displacement);
  await press(page, "Save");
  await expect(page.getByRole("button", { name: `Edit ${name}` })).toBeVisible();
};

/** Waits for a Trip Report, for as long as the demo may take to play. */
export const expectReport = (page) =>
  expect(page.getByTestId("timeline").filter({ visible: true })).toBeVisible({ timeout: 90_000 });

const CONTROLS = "button, input, select, [role=button], [role=tab], [role=radio], [role=slider]";

/** The controls on screen that are too small for a thumb. Axe's own rule asks for only 24 points. */
const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
          .map((control) => control.outerHTML.slice(0, 200)),
      MIN_TARGET,
    );

export const expectAccessible = async (page) => {
  await expectLoaded(page);
  expect(await smallTargets(page)).toEqual([]);
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21aa", "wcag22aa"])
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
  ).toEqual([]);
};
