// The native sides of expo-iap, expo-secure-store and netinfo, so that the libraries' own JavaScript runs in tests.
import { DeviceEventEmitter, Platform } from "react-native";

const PRICES = { ai_reports_5: "1,99 €", ai_reports_10: "2,99 €" };

const untouched = () => ({
  online: true,
  keychain: new Map(),
  /** "read" and "write" reject. "silent" is a write or a removal that fails without a word, as both systems allow. */
  keychainFault: null,
  unfinished: [],
  /** How the next purchase ends: "purchased", "pending", "empty", "killed" or one of the store's error codes. */
  outcome: "purchased",
  quantity: 1,
});

// Kept on the global object, to outlive a relaunch as the real ones do.
export const fakeStore = (globalThis.fakeStore ??= untouched());
export const resetFakeStore = () => Object.assign(fakeStore, untouched());

const listeners = new Set();
// Both native modules put the error's fields into its message (ExpoIapHelper.swift and ExpoIapHelper.kt).
const storeError = (code) => {
  const envelope = JSON.stringify({ code, message: `The store said ${code}.`, platform: Platform.OS });
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${envelope}`), { code });
};
const isIos = () => Platform.OS === "ios";
let sold = 0;
let signatures = 0;
const asAnnounced = (purchase) => ({
  ...purchase,
  ...(isIos() && { purchaseToken: `signed-${++signatures}` }),
});

export const announcePurchase = (purchase) =>
  listeners.forEach((listener) => listener(asAnnounced(purchase)));

/** A purchase that the store has taken and the app has not heard of. */
export const sell = (productId, purchaseState = "purchased") => {
  const id = `order-${++sold}`;
  const purchase = {
    id,
    productId,
    purchaseState,
    quantity: fakeStore.quantity,
    transactionDate: 0,
    isAutoRenewing: false,
    ...(isIos() ? { store: "apple", transactionId: id } : { store: "google", purchaseToken: `token-${id}` }),
  };
  fakeStore.unfinished.push(purchase);
  return purchase;
};

const finishWhere = (matches) => {
  fakeStore.unfinished = fakeStore.unfinished.filter((purchase) => !matches(purchase));
};

export const nativeIap = {
  addListener: (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  initConnection: async () => true,
  fetchProducts: async (request, skus) =>
    (skus ?? request.skus).map((id) => ({ id, platform: Platform.OS, displayPrice: PRICES[id] })),
  requestPurchase: async ({ request, skus }) => {
    const { outcome } = fakeStore;
    if (outcome === "empty") return isIos() ? null : [];
    if (!["purchased", "pending", "killed"].includes(outcome)) throw storeError(outcome);
    const purchase = sell(skus?.[0] ?? request.apple.sku, outcome === "pending" ? "pending" : "purchased");
    // The payment went through, and the app that asked never hears of it.
    if (outcome === "killed") return new Promise(() => {});
    if (isIos() && outcome === "pending") throw storeError("deferred-payment");
    announcePurchase(purchase);
    return isIos() ? asAnnounced(purchase) : [purchase];
  },
  getAvailableItems: async () => (isIos() ? [] : [...fakeStore.unfinished]),
  // StoreKit has no transaction to show until a pending purchase clears.
  getPendingTransactionsIOS: async () =>
    fakeStore.unfinished.filter(({ purchaseState }) => purchaseState === "purchased").map(asAnnounced),
  finishTransaction: async ({ id }) => finishWhere((purchase) => purchase.id === id),
  consumePurchaseAndroid: async (token) => finishWhere((purchase) => purchase.purchaseToken === token),
};

const failOn = (fault) => {
  if (fakeStore.keychainFault === fault) throw new Error(`Could not ${fault} the item in SecureStore.`);
};

export const nativeKeychain = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => {
    failOn("read");
    return fakeStore.keychain.get(key) ?? null;
  },
  setValueWithKeyAsync: async (value, key, { keychainAccessible }) => {
    failOn("write");
    if (keychainAccessible !== 1) throw new Error("The entry would leave this phone in its backups.");
    if (fakeStore.keychainFault !== "silent") fakeStore.keychain.set(key, value);
  },
  deleteValueWithKeyAsync: async (key) => {
    failOn("write");
    if (fakeStore.keychainFault !== "silent") fakeStore.keychain.delete(key);
  },
};

const connection = () => ({ type: fakeStore.online ? "wifi" : "none", isConnected: fakeStore.online });

/** Changes the connection, and tells the app as the system would. */
export const setOnline = (online) => {
  fakeStore.online = online;
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", connection());
};

// As on iOS, which gives no answer about the internet and so sets the library's probe off.
export const nativeNetInfo = {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => connection(),
};
