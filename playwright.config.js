import { defineConfig } from "@playwright/test";
import { CHROMIUM, LOCALE, PHONE_VIEWPORT, WEB_BUILD } from "./scripts/lib/chromium.js";

const port = process.env.WEB_PORT ?? 8099;

// The demo is dated from today and its trips read "Yesterday". So the tests run where it is noon as they start, with
// no summer time. Each worker reads this file again, and inherits the zone.
const hoursPastNoon = new Date().getUTCHours() - 12;
process.env.NOON_ZONE ??= `Etc/GMT${hoursPastNoon < 0 ? "" : "+"}${hoursPastNoon}`;
process.env.TZ = process.env.NOON_ZONE;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  outputDir: `test-results/${port}`,
  // Recording a trip, or playing the demo and reading its reports, takes two minutes on a slow machine.
  timeout: 400_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE_VIEWPORT,
    locale: LOCALE,
    timezoneId: process.env.TZ,
    launchOptions: CHROMIUM,
  },
  webServer: {
    command: `sirv ${WEB_BUILD} --dev --quiet --host 127.0.0.1 --port ${port}`,
    port: Number(port),
  },
});
