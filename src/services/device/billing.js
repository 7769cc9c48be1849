import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
} from "expo-iap";
import { Platform } from "react-native";
import { offlineError } from "../credits/offline.js";
import { PACKS } from "../credits/packs.js";
import { receipt } from "./receipt.js";

/** The store reports these outcomes of a purchase as errors. */
const STATE_OF_ERROR = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.Pending]: "pending",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.AlreadyOwned]: "unfinished",
  [ErrorCode.DuplicatePurchase]: "unfinished",
};
const UNREACHABLE = [ErrorCode.NetworkError, ErrorCode.ServiceTimeout, ErrorCode.ServiceDisconnected];

/** Connecting again is free while connected, and mends a connection that the store has dropped. */
const askStore = async (call) => {
  try {
    await initConnection();
    return await call();
  } catch (error) {
    if (UNREACHABLE.includes(error.code)) throw offlineError();
    const message = `The store could not do that (${error.code ?? error.message}). Try again later.`;
    throw Object.assign(new Error(message), { code: error.code });
  }
};

const toPurchase = (original) => ({
  state: original.purchaseState === "purchased" ? "purchased" : "pending",
  // On iOS `purchaseToken` is a signed blob, which differs each time that a purchase is announced.
  token: Platform.OS === "ios" ? original.transactionId : original.purchaseToken,
  packId: original.productId,
  quantity: original.revocationDateIOS ? 0 : original.quantity,
  original,
});

/** The App Store or Google Play, as `credits/shop.js` describes a store. */
export const billing = {
  ...receipt,

  getPacks: async () => {
    const products = await askStore(() => fetchProducts({ skus: PACKS.map(({ id }) => id), type: "in-app" }));
    return PACKS.flatMap((pack) => {
      const product = products.find(({ id }) => id === pack.id);
      return product ? [{ ...pack, price: product.displayPrice }] : [];
    });
  },

  buy: async (packId) => {
    const request = { apple: { sku: packId }, google: { skus: [packId] } };
    try {
      // iOS answers with a purchase and Android with a list. With neither, the listener reports any that comes.
      const [purchase] = [await askStore(() => requestPurchase({ request, type: "in-app" }))].flat();
      return purchase ? toPurchase(purchase) : { state: "unconfirmed" };
    } catch (error) {
      if (!STATE_OF_ERROR[error.code]) throw error;
      return { state: STATE_OF_ERROR[error.code] };
    }
  },

  restore: () =>
    askStore(async () => {
      const unfinishedOnIos = Platform.OS === "ios" ? await getPendingTransactionsIOS() : [];
      return [...unfinishedOnIos, ...(await getAvailablePurchases())].map(toPurchase);
    }),

  finish: ({ original }) => finishTransaction({ purchase: original, isConsumable: true }),

  onPurchase: async (listener) => void purchaseUpdatedListener((purchase) => listener(toPurchase(purchase))),
};
