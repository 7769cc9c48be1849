import pLimit from "p-limit";
import { z } from "zod";
import { parseJson } from "../../utils/json.js";
import { FREE_CREDITS } from "./packs.js";

export const LEDGER_KEY = "creditLedger";

const rowsSchema = z.array(z.looseObject({ id: z.string(), delta: z.int() })).min(1);

const balanceOf = (rows) => rows.reduce((sum, row) => sum + row.delta, 0);
const tokensOf = (rows) => rows.flatMap((row) => row.earlierTokens ?? row.purchaseToken ?? []);
const openIdsOf = (rows) => rows.filter((row) => row.open).map((row) => row.id);

/** A credit whose report has not arrived is still the driver's. */
const receiptOf = (rows) => ({
  unspent: balanceOf(rows) + openIdsOf(rows).length,
  grantGiven: true,
  purchaseTokens: tokensOf(rows),
});

/**
 * The credit ledger: rows of `{ id, delta, reason, purchaseToken?, at }` under one key, so each change is one
 * write, and behind one queue. A use stays `open` until it is settled, which is how a kill is noticed.
 *
 * The billing receipt mirrors it, and opens a new ledger when this one is gone or damaged.
 */
export const createLedger = ({ keyValues, billing, newId, now, onBalance }) => {
  const queue = pLimit(1);
  const newRow = (fields) => ({ id: newId(), ...fields, at: now() });
  const carriedRow = ({ unspent, purchaseTokens }) => ({
    id: newId(),
    delta: unspent,
    reason: "carried",
    earlierTokens: purchaseTokens,
  });

  // A failed read throws here: it is never taken for a first launch.
  const openingRows = async () => {
    const receipt = await billing.readReceipt();
    return [receipt?.grantGiven ? carriedRow(receipt) : newRow({ delta: FREE_CREDITS, reason: "grant" })];
  };

  const storedRows = async () => rowsSchema.safeParse(parseJson(await keyValues.getItem(LEDGER_KEY))).data;

  /** `edit(rows)` gives the new rows, or nothing to leave them. Resolves to whether they changed. */
  const change = (edit) =>
    queue(async () => {
      const stored = await storedRows();
      const before = stored ?? (await openingRows());
      const rows = edit(before) ?? before;
      if (rows !== stored) await keyValues.setItem(LEDGER_KEY, JSON.stringify(rows));
      onBalance(balanceOf(rows));
      // The change stands whatever happens to its mirror, which the next call writes again.
      await billing.saveReceipt(receiptOf(rows)).catch(() => {});
      return rows !== before;
    });

  return {
    /** Reports the balance, giving the free credits at the first launch. Resolves to the ids of the open uses. */
    load: async () => {
      let openIds;
      await change((rows) => void (openIds = openIdsOf(rows)));
      return openIds;
    },

    take: (id) =>
      change((rows) => {
        if (balanceOf(rows) < 1) throw new Error("You have no credits left.");
        return [...rows, newRow({ id, delta: -1, reason: "use", open: true })];
      }),

    /** Closes a use, once, and gives its credit back unless the report was delivered. */
    settle: (id, { delivered }) =>
      change((rows) => {
        if (!openIdsOf(rows).includes(id)) return;
        const closed = rows.map((row) => (row.id === id ? { ...row, open: undefined } : row));
        return delivered ? closed : [...closed, newRow({ delta: 1, reason: "refund" })];
      }),

    /** Resolves to false for a purchase that was credited before. */
    addPurchase: ({ token, credits }) =>
      change((rows) => {
        if (tokensOf(rows).includes(token)) return;
        return [...rows, newRow({ delta: credits, reason: "purchase", purchaseToken: token })];
      }),

    /** Leaves only what the receipt holds: no dates, and no link to a report. It never needs the receipt to be read. */
    forgetHistory: async () => {
      await queue(async () => (await storedRows()) || keyValues.removeItem(LEDGER_KEY));
      if (await storedRows()) await change((rows) => [carriedRow(receiptOf(rows))]);
    },
  };
};
