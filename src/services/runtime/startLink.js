import { announce } from "../../stores/noticeStore.js";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { isStarting, useStartStore } from "../../stores/startStore.js";
import { vehicleToDrive } from "../../utils/vehicleToDrive.js";
import { systemClock } from "../device/clock.js";
import { newId } from "../device/ids.js";
import { recordLinkWith, setIconMenu, takeRecordLink } from "../device/recordLink.js";
import { CARRIES_ON } from "../wording/recording.js";
import { log } from "./log.js";
import { recorder, starter } from "./recorder.js";
import { storage } from "./storage.js";

// Any web page can open a link, and on Android any app can pose as the icon's menu. So each starts a trip only with a
// secret of its own: a random UUID, which the log blanks should an error ever repeat it.

const preferences = usePreferenceStore.getState;

const isRecording = () => recorder.getStatus().state === "recording";

const vehiclesInUse = async () =>
  (await storage.vehicles.list()).filter(({ archived, demo }) => !archived && !demo);

const start = async (options) => {
  const { autoEndMin } = preferences();
  const { tripId, refused, error } = await starter.begin({ ...options, autoEndMin, isPatient: true });
  return tripId ? "started" : error ? "failed" : (refused ?? "cancelled");
};

const refuse = (refused) => {
  if (!isRecording() && !isStarting(useStartStore.getState())) useStartStore.setState({ refused });
  return refused;
};

/** Gives a key of `FIRING_OUTCOMES`. */
const startFromCar = async (link) => {
  const { isLinkOn, linkSecret } = preferences();
  if (!isLinkOn || link.secret !== linkSecret) return refuse("staleLink");
  const vehicle = (await vehiclesInUse()).find(({ id }) => id === link.vehicle);
  if (!vehicle) return refuse("noVehicle");

  const answer = await recorder.board(vehicle.id);
  if (answer === "underWay") return answer;
  setPreferences({ lastVehicleId: vehicle.id });
  if (answer === "needsTrip") return start({ vehicle, hasBoarded: true });
  announce(CARRIES_ON);
  return answer;
};

const showFailure = (error) => {
  log.error("Start failed", error);
  useStartStore.setState({ error });
  return "failed";
};

const fire = async (link) => {
  // What stands if the app does not live to learn more.
  const firing = { atMs: systemClock.now(), outcome: "unfinished" };
  if (preferences().isLinkOn) setPreferences({ lastFiring: firing });
  const outcome = await startFromCar(link).catch(showFailure);
  log.add(`Link: ${outcome}`);
  if (preferences().lastFiring === firing) setPreferences({ lastFiring: { ...firing, outcome } });
};

const startFromMenu = async () => {
  await recorder.catchUp();
  const vehicle = vehicleToDrive(await vehiclesInUse(), preferences().lastVehicleId);
  if (vehicle && !isRecording()) await start({ vehicle });
};

/** Starts what a link that has arrived may start. Tells whether it asks for Record, which none does during a trip. */
export const followRecordLink = () => {
  const link = takeRecordLink();
  if (link?.secret) fire(link);
  else if (link?.menu && link.menu === preferences().menuSecret) startFromMenu().catch(showFailure);
  return Boolean(link) && !isRecording();
};

/** The secret comes first, so that a link that was cut off at its "&" is still told from a plain one. */
export const startLinkFor = (vehicle, secret) => recordLinkWith({ secret, vehicle: vehicle.id });

/** Switching off keeps the secret, so that the driver's automations work again afterwards. */
export const switchLink = (isLinkOn) =>
  setPreferences({ isLinkOn, linkSecret: preferences().linkSecret ?? newId(), lastFiring: null });

export const renewLink = () => setPreferences({ linkSecret: newId(), lastFiring: null });

export const offerIconMenu = async (isOffered) => {
  if (!isOffered) return setIconMenu(null);
  const menu = preferences().menuSecret ?? newId();
  if (!preferences().menuSecret) setPreferences({ menuSecret: menu });
  await setIconMenu({ title: "Start a trip", link: recordLinkWith({ menu }) });
};
