import { setImmediate as nextTurn } from "node:timers/promises";
import { createVirtualClock } from "../../src/services/simulation/virtualClock.js";
import { movedBy } from "../../src/utils/geo.js";
import { CHARACTERS, toLocation } from "./characters.js";

/**
 * `permission` is "unasked", "denied", "whileUsing" or "always", and `allows` is the one that the owner
 * gives when asked. `motion` is "unasked", "denied", "granted" or "absent".
 */
const SETTINGS = {
  permission: "always",
  allows: "always",
  precise: true,
  locationOn: true,
  motion: "granted",
  batteryOptimised: false,
  batterySaver: false,
  receiverBehindS: 0,
  /** How far the system clock is set from true time, which the receiver keeps. */
  clockAheadS: 0,
};
const HOME = { lat: 48.137154, lon: 11.576124 };
const GENTLE_KMH_PER_S = 5;
const WALKING_KMH = 5;

const setRealTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs).unref();
  return () => clearTimeout(timer);
};

const newState = ({ system = "ios", ...settings } = {}) => ({
  system,
  settings: { ...SETTINGS, ...settings },
  appState: "active",
  /** Registered tasks by name. They outlive the app. */
  tasks: new Map(),
  /** The system's questions that the owner has been shown. */
  questions: [],
  /** Deliveries that the app has not finished with. */
  openCallbacks: new Set(),
  /** Fixes that the app's own process is holding back. */
  heldLocations: [],
  /** Android's "Trip recording is on". */
  hasNotification: false,
  /** What the system does to start a runtime for a delivery, and the same while there is none. */
  launchInBackground: null,
  relaunch: null,
  isHeadless: false,
  hasLostRuntime: false,
  /** The link that expo-linking keeps for the process. */
  link: null,
  /** The icon's menu, which outlives the app. */
  menuItems: [],
  stepTimes: [],
  place: HOME,
  speedKmh: 0,
  headingDeg: 0,
  isIgnitionOn: true,
});

const character = () => CHARACTERS[phone.system];
const isLocked = () => phone.appState !== "active";

const receiverNowMs = () => phone.clock.now() - phone.settings.receiverBehindS * 1000;

const emit = (name, payload) =>
  [...phone.listeners].forEach(({ event, listener }) => event === name && listener(payload));

/** React is looked up late, because a relaunch replaces it. */
const happen = async (events) => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  await jest.requireActual("react").act(async () => {
    await events();
    await nextTurn();
  });
};

const launchHeadless = () => {
  const { relaunch } = phone;
  Object.assign(phone, { relaunch: null, isHeadless: isLocked() });
  relaunch();
};

const callTasks = (body) => {
  for (const [taskName, { live }] of phone.tasks) {
    if (!live) continue;
    if (phone.relaunch) launchHeadless();
    const eventId = Symbol("delivery");
    phone.openCallbacks.add(eventId);
    emit("task", { data: null, error: null, ...body, executionInfo: { eventId, taskName } });
  }
};

const deliverHeld = () => {
  const locations = phone.heldLocations.splice(0);
  if (locations.length > 0) callTasks({ data: { locations } });
};

const canLocate = () =>
  phone.tasks.size > 0 && phone.settings.locationOn && phone.settings.permission !== "denied";

/** Fixes are deferred only off screen, which a task that was restored after a kill is never told. */
const deferredS = () => {
  const [task] = phone.tasks.values();
  return task && !task.isRestored && isLocked() ? task.options.deferredUpdatesInterval / 1000 : 0;
};

/** One second at `row`, which is null or has no position where there is no reception. */
const passSecond = async (row, batchS = deferredS()) => {
  const { fixesPerSecond } = character();
  const from = phone.place;
  for (let part = 1; part <= fixesPerSecond; part++) {
    await phone.clock.advanceBy(1000 / fixesPerSecond);
    if (row?.lat != null) {
      const between = (axis) => from[axis] + ((row[axis] - from[axis]) * part) / fixesPerSecond;
      phone.place = { lat: between("lat"), lon: between("lon") };
      if (canLocate() && row.heard !== false)
        phone.heldLocations.push(toLocation(character(), { ...row, ...phone.place }, receiverNowMs()));
    }
    if (phone.heldLocations.length >= batchS * fixesPerSecond) deliverHeld();
    await nextTurn();
  }
};

const ahead = (metres, radians = (phone.headingDeg * Math.PI) / 180) =>
  movedBy(phone.place, metres * Math.cos(radians), metres * Math.sin(radians));

const ENGINE = { wheelSpeedKmh: (kmh) => kmh, rpm: (kmh) => 800 + kmh * 17, mafGs: (kmh) => 3 + kmh * 0.15 };

const nextRow = (fields) => ({
  ...ahead(phone.speedKmh / 3.6),
  altM: 520,
  gpsSpeedKmh: phone.speedKmh,
  ...fields,
});

const repeat = (seconds, second) =>
  happen(async () => {
    for (let t = 0; t < seconds; t++) await second();
  });

const setAppState = (state) =>
  happen(async () => {
    phone.appState = state;
    if (!isLocked()) Object.assign(phone, { isHeadless: false, relaunch: null });
    phone.clock.freezeTimers?.(isLocked() && character().freezesTimers);
    emit("change", state);
    deliverHeld();
  });

/** Until `reset` it is an iPhone on real time that allows everything. It is global, to outlive the app. */
export const phone = (globalThis.fakePhone ??= {
  ...newState(),
  clock: { now: () => Date.now(), setTimer: setRealTimer, schedule: setRealTimer },
  listeners: new Set(),
  launches: 0,

  /** A phone of `system` with these `SETTINGS`, whose time passes only in the calls below. */
  reset: (options) => {
    Object.assign(phone, newState(options), {
      clock: createVirtualClock(Math.ceil(Date.now() / 1000) * 1000),
    });
    phone.applySystem();
  },

  applySystem: () =>
    Object.defineProperties(jest.requireActual("react-native").Platform, {
      OS: { value: phone.system, configurable: true, writable: true },
      Version: { value: character().version, configurable: true },
    }),

  /** Changes speed gently to `speedKmh` and holds it. `batchS` delays delivery, `heard: false` is no reception, and other fields go into each row. */
  drive: (speedKmh, seconds, { batchS, ...fields } = {}) =>
    repeat(seconds, () => {
      phone.speedKmh += Math.max(-GENTLE_KMH_PER_S, Math.min(GENTLE_KMH_PER_S, speedKmh - phone.speedKmh));
      return passSecond(nextRow(fields), batchS);
    }),

  stand: (seconds, fields) => phone.drive(0, seconds, fields),

  turn: (degrees) => (phone.headingDeg += degrees),

  /** The car that the phone rides in, for an adapter. It answers while `isIgnitionOn`. */
  car: {
    peaks: Object.fromEntries(Object.entries(ENGINE).map(([field, at]) => [field, at(130)])),
    read: (field) => (phone.isIgnitionOn ? (ENGINE[field]?.(phone.speedKmh) ?? null) : null),
    isOn: () => phone.isIgnitionOn,
  },

  /** Time with no reception. */
  wait: (seconds) => repeat(seconds, () => passSecond(null)),

  walk: (seconds) =>
    repeat(seconds, () => {
      phone.speedKmh = WALKING_KMH;
      phone.stepTimes.push(phone.clock.now(), phone.clock.now() + 500);
      if (!isLocked()) emit("Exponent.pedometerUpdate", { steps: phone.stepTimes.length });
      return passSecond(nextRow());
    }),

  /** The system hands a link to the process. JavaScript hears of it only if it is listening already. */
  handOver: (url) =>
    happen(async () => {
      phone.link = url;
      emit("url", { url });
    }),

  lock: () => setAppState("background"),
  unlock: () => setAppState("active"),

  /** The owner changes `SETTINGS`. iOS tells a running task that it has lost location; Android says nothing. */
  change: (settings) =>
    happen(async () => {
      Object.assign(phone.settings, settings);
      if (phone.system === "ios" && !canLocate()) callTasks({ error: { code: 1, message: "Denied" } });
    }),

  /** One callback with exactly this body, as a job that the system had queued, registered or not. */
  deliver: (taskName, body) =>
    happen(async () => emit("task", { data: null, error: null, ...body, executionInfo: { taskName } })),

  /** JavaScript goes, with its timers, listeners and modules. Bluetooth connections belong to the process, and stay. */
  endRuntime: () => {
    Object.assign(phone, {
      launches: phone.launches + 1,
      relaunch: phone.launchInBackground,
      isHeadless: false,
    });
    phone.listeners.clear();
    phone.openCallbacks.clear();
    globalThis.fakeRadio?.listeners.clear();
    jest.resetModules();
    phone.applySystem();
  },

  /**
   * The process dies, and its files and registered tasks stay. With `launchInBackground`, the system calls
   * that to start the app again for the next delivery.
   */
  kill: (launchInBackground = null) => {
    Object.assign(phone, { launchInBackground, heldLocations: [], hasLostRuntime: false, link: null });
    for (const task of phone.tasks.values()) task.isRestored = true;
    phone.endRuntime();
    globalThis.fakeRadio?.dropConnections();
  },
});
