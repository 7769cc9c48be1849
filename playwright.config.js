import { defineConfig } from "@playwright/test";
import { CHROMIUM, LOCALE, PHONE_VIEWPORT, WEB_BUILD } from "./scripts/lib/chromium.js";

const port = process.env.WEB_PORT ?? 8099;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  outputDir: `test-results/${port}`,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE_VIEWPORT,
    locale: LOCALE,
    launchOptions: CHROMIUM,
  },
  webServer: {
    command: `sirv ${WEB_BUILD} --dev --quiet --host 127.0.0.1 --port ${port}`,
    port: Number(port),
  },
});
