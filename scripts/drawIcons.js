// Renders the icon, splash and favicon from src/assets/mark.svg.
import fs from "node:fs";
import { chromium } from "@playwright/test";
import { CHROMIUM } from "./lib/chromium.js";

const NAVY = "#0A1A33";
const PICTURES = [
  { name: "icon", size: 1024, markShare: 0.72, background: NAVY },
  // Android's launchers crop an adaptive icon to its middle two thirds.
  { name: "adaptive-icon", size: 1024, markShare: 0.52 },
  { name: "splash-icon", size: 1024, markShare: 0.66 },
  { name: "favicon", size: 64, markShare: 0.86, background: NAVY },
];

const mark = fs.readFileSync("src/assets/mark.svg", "utf8");
const browser = await chromium.launch(CHROMIUM);
for (const { name, size, markShare, background = "none" } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <div style="width: ${size * markShare}px; line-height: 0">${mark}</div>
    </body>`);
  await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
}
await browser.close();
