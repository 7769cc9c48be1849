import { forgetOfflineRequests, resetRequestStates, setBalance } from "../../stores/creditStore.js";
import { announce } from "../../stores/noticeStore.js";
import { fetchReport } from "../aiReport/reportClient.js";
import { createRequester } from "../aiReport/requester.js";
import { createLedger } from "../credits/ledger.js";
import { createShop } from "../credits/shop.js";
import { onReturnToScreen, yieldToScreen } from "../device/appState.js";
import { billing } from "../device/billing.js";
import { newId } from "../device/ids.js";
import { keyValues } from "../device/keyValues.js";
import { getAiServer, onReconnect, requireOnline } from "../device/network.js";
import { storage } from "./storage.js";

const ledger = createLedger({
  keyValues,
  billing,
  newId,
  now: Date.now,
  onBalance: setBalance,
});

export const shop = createShop({ billing, ledger, requireOnline });

export const requester = createRequester({
  storage,
  ledger,
  getServer: getAiServer,
  requireOnline,
  fetchReport,
  pause: yieldToScreen,
  newId,
});

// What fails in the background is tried again at the next return to the screen, and the Store shows why.
const tryAgainLater = () => {};

const catchUp = async () => {
  const refunded = await requester.settleInterrupted().catch(tryAgainLater);
  if (refunded) announce("An AI Report was interrupted. Your credit was returned.");
  shop.collectUnfinished().catch(tryAgainLater);
};

let listening = false;

/** Resolves once the balance is known, without waiting for the store. */
export const startCredits = async () => {
  if (!listening) {
    listening = true;
    billing.onPurchase((purchase) => shop.deliver(purchase).catch(tryAgainLater)).catch(tryAgainLater);
    onReturnToScreen(catchUp);
    onReconnect(forgetOfflineRequests);
  }
  await catchUp();
};

/** The wipe leaves the ledger's key alone, and this empties it in one write, so a kill cannot lose a credit. */
export const resetCreditsAfterWipe = async () => {
  resetRequestStates();
  await ledger.forgetHistory();
};
