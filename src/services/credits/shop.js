import pLimit from "p-limit";
import { PACKS } from "./packs.js";

/**
 * Turns the store's purchases into credits. `billing` is the store, or the sandbox:
 *
 * - `getPacks()` gives `[{ id, credits, price }]`, with the price as the store words it.
 * - `buy(packId)` gives a purchase, `{ state: "purchased" | "pending", token, packId, quantity }`,
 *   or `{ state: "pending" | "cancelled" | "unfinished" | "unconfirmed" }`.
 * - `restore()` gives the purchases that are not finished yet, and `finish(purchase)` finishes one.
 * - `onPurchase(listener)` reports purchases as they arrive, perhaps repeatedly.
 * - `readReceipt()` and `saveReceipt(receipt)` keep `{ unspent, grantGiven, purchaseTokens }` on the device.
 */
export const createShop = ({ billing, ledger, requireOnline }) => {
  const queue = pLimit(1);

  /** Resolves to the credits that this call added. */
  const deliver = (purchase) =>
    queue(async () => {
      const pack = PACKS.find(({ id }) => id === purchase.packId);
      if (!pack || purchase.state !== "purchased") return 0;
      const credits = pack.credits * purchase.quantity;
      // The row comes first. A purchase that is not finished is offered again, and then only finished.
      const isNew = await ledger.addPurchase({ token: purchase.token, credits });
      await billing.finish(purchase).catch(() => {});
      return isNew ? credits : 0;
    });

  const collectUnfinished = async () => {
    let added = 0;
    for (const purchase of await billing.restore()) added += await deliver(purchase);
    return added;
  };

  return {
    deliver,
    collectUnfinished,

    getPacks: async () => {
      await requireOnline();
      return billing.getPacks();
    },

    /** Resolves to the purchase's state. */
    buy: async (packId) => {
      await requireOnline();
      // No money is taken while the ledger cannot be read.
      await ledger.load();
      const purchase = await billing.buy(packId);
      await (purchase.state === "unfinished" ? collectUnfinished() : deliver(purchase));
      return purchase.state;
    },

    /** Resolves to the credits that it added. */
    restore: async () => {
      await requireOnline();
      await ledger.load();
      return collectUnfinished();
    },
  };
};
