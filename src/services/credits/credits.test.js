import * as fc from "fast-check";
import { createRequester } from "../aiReport/requester.js";
import { LEDGER_KEY, createLedger } from "./ledger.js";
import { PACKS } from "./packs.js";
import { createSandboxBilling } from "./sandboxBilling.js";
import { createShop } from "./shop.js";

jest.mock("../aiReport/payload.js", () => ({
  loadPayload: async () => ({ perSecond: { speedKmh: Array(60).fill(50) } }),
}));

const NEVER = new Promise(() => {});
const settled = () => new Promise(setImmediate);

/** What outlives the app: its stored values, the store, and the truth about what was paid and delivered. */
const createPhone = () => {
  let ids = 0;
  const phone = { ledger: null, receipt: null, requests: new Map(), paid: 0, delivered: 0, sent: 0 };
  phone.newId = () => `id-${++ids}`;
  phone.store = createSandboxBilling({
    newId: phone.newId,
    receipt: {
      readReceipt: async () => phone.receipt,
      saveReceipt: async (receipt) => void (phone.receipt = receipt),
    },
  });
  return phone;
};

/** One run of the app. `app.fault = { after, kind }` makes a later call to the outside fail, or kills the app in it. */
const launch = (phone) => {
  const app = { balances: [], online: true, answer: async () => ({}), fault: null, killed: false };
  const outside =
    (call) =>
    async (...values) => {
      const kind = app.fault && app.fault.after-- === 0 && app.fault.kind;
      if (kind === "error") throw new Error("It failed.");
      if (kind === "killBefore") app.killed = true;
      if (app.killed) return NEVER;
      const result = await call(...values);
      if (kind === "killAfter") app.killed = true;
      return app.killed ? NEVER : result;
    };
  const allOutside = (calls) =>
    Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, outside(call)]));

  const billing = allOutside({
    ...phone.store,
    buy: (packId) => {
      phone.paid += PACKS.find(({ id }) => id === packId).credits;
      return phone.store.buy(packId);
    },
  });
  const keyValues = allOutside({
    getItem: (key) => (key === LEDGER_KEY ? phone.ledger : null),
    setItem: (_key, value) => (phone.ledger = value),
  });
  const aiReports = allOutside({
    get: () => null,
    begin: ({ id }) => phone.requests.set(id, "pending"),
    complete: (id) => phone.requests.set(id, "done") && phone.delivered++,
    markRefunded: (id) => phone.requests.set(id, "refunded"),
    wasDelivered: (id) => phone.requests.get(id) === "done",
  });
  const requireOnline = async () => {
    if (!app.online) throw new Error("You're offline");
  };
  const { newId } = phone;
  const ledger = createLedger({
    keyValues,
    billing,
    newId,
    now: () => 7,
    onBalance: (balance) => app.balances.push(balance),
  });
  const shop = createShop({ billing, ledger, requireOnline });
  const requester = createRequester({
    storage: { aiReports, recording: { isOpen: async (tripId) => tripId === phone.watchedId } },
    ledger,
    requireOnline,
    newId,
    getServer: () => ({ url: "https://reports.example" }),
    fetchReport: outside(({ signal }) => phone.sent++ >= 0 && app.answer(signal)),
  });
  const wipe = async () => {
    await requester.cancelAll();
    await outside(() => phone.requests.clear())();
    await ledger.forgetHistory();
  };
  return Object.assign(app, { ledger, shop, requester, wipe, balance: () => app.balances.at(-1) });
};

const untilAborted = (signal) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("Stopped."))));
const failing = async () => {
  throw new Error("The server said 500.");
};
const rowsOf = (phone) => JSON.parse(phone.ledger).map(({ delta, reason }) => `${reason} ${delta}`);

test("the five free credits are given once, however often the app is launched, wiped or restored", async () => {
  const phone = createPhone();
  await launch(phone).requester.request({ id: "a" });
  await launch(phone).wipe();
  const app = launch(phone);
  await app.shop.restore();
  expect(app.balance()).toBe(4);
});

test("the receipt brings the balance back when the ledger is gone, and a failed read gives nothing", async () => {
  const phone = createPhone();
  await launch(phone).shop.buy(PACKS[1].id);
  phone.ledger = null;
  const app = launch(phone);
  app.fault = { after: 1, kind: "error" };
  await expect(app.ledger.load()).rejects.toThrow("It failed.");
  expect(phone.ledger).toBeNull();
  await app.ledger.load();
  expect(app.balance()).toBe(15);
});

test("a ledger that release 1.0.0 wrote opens whole, with no receipt to fall back on", async () => {
  const phone = createPhone();
  const released = JSON.stringify([
    { id: "a", delta: 4, reason: "carried", earlierTokens: ["old"] },
    { id: "b", delta: 10, reason: "purchase", purchaseToken: "new", at: 1 },
    { id: "c", delta: -1, reason: "use", at: 2 },
    { id: "d", delta: 1, reason: "refund", at: 3 },
    { id: "e", delta: -1, reason: "use", open: true, at: 4 },
  ]);
  phone.ledger = released;
  const app = launch(phone);
  expect([await app.ledger.load(), app.balance(), phone.ledger]).toEqual([["e"], 13, released]);
  expect(phone.receipt).toEqual({ unspent: 14, grantGiven: true, purchaseTokens: ["old", "new"] });
});

test.each(['[{"id":"a","del', "", "{}", "[]", '[{"id":"a","delta":"5"}]'])(
  "a ledger that reads %j is made again from the receipt",
  async (damaged) => {
    const phone = createPhone();
    await launch(phone).shop.buy(PACKS[1].id);
    phone.ledger = damaged;
    const app = launch(phone);
    await app.ledger.load();
    expect(app.balance()).toBe(15);
  },
);

test("a trip that can still reopen takes no credit and sends nothing", async () => {
  const phone = { ...createPhone(), watchedId: "a" };
  await expect(launch(phone).requester.request({ id: "a" })).rejects.toThrow("carries on");
  expect([phone.sent, phone.ledger]).toEqual([0, null]);
});

test("a double tap sends once and takes one credit", async () => {
  const phone = createPhone();
  const { requester } = launch(phone);
  await Promise.all([requester.request({ id: "a" }), requester.request({ id: "a" })]);
  expect([phone.sent, rowsOf(phone)]).toEqual([1, ["grant 5", "use -1"]]);
});

test("six requests at once cannot spend more than five credits", async () => {
  const phone = createPhone();
  const app = launch(phone);
  const outcomes = await Promise.allSettled([..."abcdef"].map((id) => app.requester.request({ id })));
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(["You have no credits left."]);
  expect([phone.sent, app.balance()]).toEqual([5, 0]);
});

test("a kill in mid-request is refunded at the next launch, and only then", async () => {
  const phone = createPhone();
  const app = Object.assign(launch(phone), { answer: () => NEVER });
  app.requester.request({ id: "a" });
  await settled();
  expect(await app.requester.settleInterrupted()).toBe(0);
  expect(app.balance()).toBe(4);
  expect(await launch(phone).requester.settleInterrupted()).toBe(1);
  expect(await launch(phone).requester.settleInterrupted()).toBe(0);
  expect(rowsOf(phone)).toEqual(["grant 5", "use -1", "refund 1"]);
});

test("a wipe leaves the balance and the purchase ids, with no date or report id", async () => {
  const phone = createPhone();
  const app = launch(phone);
  await app.shop.buy(PACKS[0].id);
  await app.requester.request({ id: "a" });
  await app.wipe();
  const purchaseTokens = [expect.stringMatching(/^sandbox-/)];
  expect(phone.receipt).toEqual({ unspent: 9, grantGiven: true, purchaseTokens });
  expect(JSON.parse(phone.ledger)).toEqual([
    { id: expect.any(String), delta: 9, reason: "carried", earlierTokens: purchaseTokens },
  ]);
});

test("no run of buys, uses, failures, kills, wipes and restores makes or loses a credit", async () => {
  const use = (answer) => (app, n) => Object.assign(app, { answer }).requester.request({ id: n % 3 });
  const STEPS = {
    buy: (app, n) => app.shop.buy(PACKS[n % 2].id),
    use: use(async () => ({})),
    useAndFail: use(failing),
    useAndWait: use(untilAborted),
    restore: (app) => app.shop.restore(),
    announceAgain: (app, _n, phone) => phone.seen && app.shop.deliver(phone.seen),
    returnToScreen: (app) => app.requester.settleInterrupted(),
    wipe: (app) => app.wipe(),
    toggleNetwork: (app) => (app.online = !app.online),
    kill: (app) => (app.killed = true),
  };
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), "use", "use"),
    n: fc.nat(5),
    overlaps: fc.boolean(),
    fault: fc.option(
      fc.record({ after: fc.nat(10), kind: fc.constantFrom("error", "killBefore", "killAfter") }),
      { freq: 2 },
    ),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: "max" }), async (steps) => {
      const phone = createPhone();
      const { finish } = phone.store;
      phone.store.finish = (purchase) => finish((phone.seen = purchase));
      let app = launch(phone);
      const balances = [app.balances];
      for (const { name, n, overlaps, fault } of steps) {
        app.fault = fault && { ...fault };
        Promise.resolve(STEPS[name](app, n, phone)).catch(() => {});
        // The delete sheet covers the app until the wipe is over.
        if (!overlaps || name === "wipe") await settled();
        if (!app.killed) continue;
        await settled();
        app = launch(phone);
        balances.push(app.balances);
        await app.requester.settleInterrupted();
      }
      await settled();
      app.killed = true;

      app = launch(phone);
      await app.requester.settleInterrupted();
      await app.shop.restore();
      const owed = 5 + phone.paid - phone.delivered;
      expect([app.balance(), phone.receipt.unspent]).toEqual([owed, owed]);
      expect(Math.min(0, ...balances.flat())).toBe(0);
      expect(await phone.store.restore()).toEqual([]);
    }),
    { seed: 7, numRuns: 1500 },
  );
});
