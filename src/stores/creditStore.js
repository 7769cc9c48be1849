import { create } from "zustand";

/** `balance` is null until the ledger has been read. `requests` holds `{ running }`, `{ arrived }` or `{ error }` by trip id. */
export const useCreditStore = create(() => ({ balance: null, requests: {} }));

export const setBalance = (balance) => useCreditStore.setState({ balance });

export const setRequestState = (tripId, state) =>
  useCreditStore.setState(({ requests }) => ({ requests: { ...requests, [tripId]: state } }));

export const forgetOfflineRequests = () =>
  useCreditStore.setState(({ requests }) => ({
    requests: Object.fromEntries(Object.entries(requests).filter(([, state]) => !state?.error?.offline)),
  }));

export const resetRequestStates = () => useCreditStore.setState({ requests: {} });
