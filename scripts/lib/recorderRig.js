import { randomUUID } from "node:crypto";
import { createRecorder } from "../../src/services/recording/recorder.js";
import { createVirtualClock } from "../../src/services/simulation/virtualClock.js";
import { createStorage } from "../../src/services/storage/createStorage.js";
import { createNodeDriver, openNodeStorage, openScratchStorage } from "./nodeStorage.js";

export const RIG_START_MS = new Date(2025, 5, 2, 8, 30).getTime();
const NEVER = new Promise(() => {});

/** A database whose process can die between two statements: open work is rolled back, and nothing returns. */
const createMortalDriver = (file, life) => ({
  open: async () => {
    const db = await createNodeDriver(file).open();
    life.ended.then(db.closeAsync);
    const mortal =
      (method) =>
      (...args) => {
        if (life.skips?.(args[0])) return Promise.resolve();
        life.statements++;
        if (life.statements === life.lastStatement) life.end();
        return life.isOver ? NEVER : method(...args);
      };
    return Object.fromEntries(Object.entries(db).map(([name, method]) => [name, mortal(method)]));
  },
});

const createLife = (onEnd) => {
  const life = { isOver: false, statements: 0, lastStatement: null, adapter: null };
  life.ended = new Promise((resolve) => {
    life.end = () => {
      if (!life.isOver) onEnd();
      life.isOver = true;
      resolve();
    };
  });
  return life;
};

/**
 * The real recorder on a real SQLite file and a virtual clock, in a runtime that can be killed. The next
 * call after a kill starts a new one. `storage` is a second connection, for looking at what is committed.
 * `file` carries on with another rig's database and vehicle, and `onBoot` is handed each new runtime.
 */
export const createRecorderRig = async ({ adapter = false, vehicle: fields, file: oldFile, onBoot } = {}) => {
  const {
    storage,
    file = oldFile,
    dispose,
  } = oldFile ? { storage: openNodeStorage(oldFile) } : openScratchStorage();
  const clock = createVirtualClock(RIG_START_MS);
  const vehicle =
    (await storage.vehicles.list())[0] ??
    (await storage.vehicles.add({
      ...{ name: "Rig", fuelType: "petrol", massClass: "medium", adapterId: adapter ? "rig" : null },
      ...fields,
    }));
  let life = null;

  const boot = () => {
    const own = createLife(() => (rig.kills += Math.sign(own.statements)));
    const alive = (action) => () => void (own.isOver || action());
    own.storage = createStorage({ driver: createMortalDriver(file, own), newId: randomUUID });
    own.recorder = createRecorder({
      storage: own.storage,
      clock: { now: rig.systemMs, setTimer: (callback, delayMs) => clock.setTimer(alive(callback), delayMs) },
      location: {
        start: alive(() => (rig.isLocationOn = true)),
        stop: alive(() => (rig.isLocationOn = false)),
      },
      openAdapter: (listener) => ({
        start: () => (own.adapter = listener),
        wake: () => {},
        stop: () => (own.adapter = null),
      }),
      log: { add: () => {}, error: (topic) => rig.errors.push(topic) },
      pause: () => rig.pause?.(),
    });
    onBoot?.(own);
    return own;
  };

  const runtime = () => (life && !life.isOver ? life : (life = boot()));

  const rig = {
    storage,
    file,
    clock,
    vehicle,
    runtime,
    isLocationOn: false,
    /** The runtimes that have died after using the database. A kill that is only armed is none. */
    kills: 0,
    /** The topics of the errors that the recorder has logged. */
    errors: [],
    /** How far the system clock has been set away from true time. */
    clockChangeMs: 0,
    systemMs: () => clock.now() + rig.clockChangeMs,

    /** Calls the recorder and waits for all that follows. False if the runtime died before the call returned. */
    call: async (method, ...args) => {
      const { recorder, ended } = runtime();
      const result = await Promise.race([recorder[method](...args), ended.then(() => false)]);
      await rig.settle();
      return result ?? true;
    },
    settle: () => life && Promise.race([life.recorder.settled(), life.ended]),
    status: () => runtime().recorder.getStatus(),

    start: (options) => {
      const parked = { atMs: rig.systemMs(), lat: 48, lon: 9, speedKmh: 0.5, accuracyM: 5 };
      return rig.call("start", { vehicle, autoEndMin: 5, fixes: [parked], ...options });
    },

    /** The adapter's listener, while the recorder has it open. */
    adapter: () => (life?.isOver ? null : life?.adapter),

    /** At once, or just before the database's n-th statement from now. */
    kill: async (afterStatements) => {
      if (afterStatements) return void (runtime().lastStatement = life.statements + afterStatements);
      life?.end();
      await life?.ended;
    },

    dispose: async () => {
      await rig.kill();
      await dispose?.();
    },
  };
  return rig;
};
