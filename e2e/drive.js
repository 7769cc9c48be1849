import { movedBy } from "../src/utils/geo.js";
import { expect, openTab, press } from "./fixtures.js";

const HOME = { lat: 48.137154, lon: 11.576124 };
const TICK_S = 0.5;
const GENTLE_KMH_PER_S = 6;

/**
 * Allows location and keeps the browser supplied with a car's position, in real time, until the page closes.
 * Playwright's own `setGeolocation` gives no speed or height, hence the DevTools call.
 */
export const parkCar = async (page) => {
  await page.context().grantPermissions(["geolocation"]);
  const devTools = await page.context().newCDPSession(page);
  let place = HOME;
  let speedKmh = 0;
  let targetKmh = 0;
  let movedAtMs = Date.now();

  const tick = () => {
    const seconds = (Date.now() - movedAtMs) / 1000;
    const most = GENTLE_KMH_PER_S * seconds;
    movedAtMs = Date.now();
    speedKmh += Math.max(-most, Math.min(most, targetKmh - speedKmh));
    place = movedBy(place, (speedKmh / 3.6) * seconds, 0);
    const position = { latitude: place.lat, longitude: place.lon, altitude: 520, accuracy: 5 };
    // The page may close between two ticks.
    return devTools
      .send("Emulation.setGeolocationOverride", { ...position, speed: speedKmh / 3.6 })
      .catch(() => {});
  };
  await tick();
  const timer = setInterval(tick, TICK_S * 1000);
  page.on("close", () => clearInterval(timer));

  return {
    /** Changes speed gently, and goes on at that speed after `seconds` have passed. */
    drive: (kmh, seconds = 0) => {
      targetKmh = kmh;
      return page.waitForTimeout(seconds * 1000);
    },
  };
};

const stopButton = (page) => page.getByRole("button", { name: "Stop", exact: true });

export const startTrip = async (page) => {
  await openTab(page, "Record");
  await press(page, "Start");
  await expect(stopButton(page)).toBeVisible();
};

export const stopTrip = async (page) => {
  await stopButton(page).hover();
  await page.mouse.down();
  await expect(stopButton(page)).toBeHidden();
  await page.mouse.up();
};
