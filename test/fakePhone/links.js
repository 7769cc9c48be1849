import { killApp, removeScreens, runningApp } from "./launch.js";
import { phone } from "./phone.js";

// The ways in which a link reaches the app. Both systems hand it over before the app is on screen.

const arrive = async (url, leave) => {
  await phone.lock();
  await leave?.();
  await phone.handOver(url);
  await phone.unlock();
  const app = runningApp();
  if (leave) await app.renderApp({ until: /^(Start|Stop|Add a vehicle)$/ });
  // What the link sets off reads the database, one turn after another.
  await app.settle();
  await app.settle();
  return app;
};

/** Each opens the app by a link, and gives the running app. */
export const LAUNCHES = {
  cold: (url) => arrive(url, killApp),
  warm: (url) => arrive(url),
};

/** Android has destroyed the activity, and JavaScript has lived on. */
export const openWithNewScreens = (url) => arrive(url, removeScreens);

/** The link that the icon's menu opens for the item of this title. */
export const menuLink = (title) => phone.menuItems.find((item) => item.title === title).id;
