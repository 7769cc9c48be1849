import fs from "node:fs";
import path from "node:path";

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find((file) => fs.existsSync(file));

/** Launch options: `CHROMIUM_PATH`, else the `chromium` on PATH, else Playwright's own download. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath("chromium"),
  args: ["--disable-gpu", "--disable-quic"],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The app starts from the region: this one gives metric units and euros. */
export const LOCALE = "en-IE";

export const WEB_BUILD = process.env.WEB_BUILD ?? "dist/web";
