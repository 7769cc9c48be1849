import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import os from "node:os";
import path from "node:path";
import { chromium } from "@playwright/test";
import sirv from "sirv";
import { CHROMIUM, LOCALE, PHONE_VIEWPORT, WEB_BUILD } from "./chromium.js";

/** Serves the web build on loopback and runs `visit(page)` in a new browser profile, with real files behind it. */
export const withWebApp = async (options, visit) => {
  const server = http.createServer(sirv(WEB_BUILD)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const profile = fs.mkdtempSync(path.join(os.tmpdir(), "fuel-browser-"));
  const baseURL = `http://127.0.0.1:${server.address().port}`;
  const context = await chromium.launchPersistentContext(profile, {
    ...CHROMIUM,
    viewport: PHONE_VIEWPORT,
    locale: LOCALE,
    baseURL,
    ...options,
  });
  try {
    return await visit(context.pages()[0]);
  } finally {
    await context.close();
    server.close();
    fs.rmSync(profile, { recursive: true });
  }
};
