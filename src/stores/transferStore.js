import { create } from "zustand";

/**
 * The export or import that is running, `{ task, share }`, or how the last one ended: `{ task }` with what was
 * `saved` or `added`, and `stopped` or an `error` if it did not finish. `lists` are the lists of fill-ups that an import
 * found, each `{ name, list }`, until they are saved or dropped.
 * It lives here because the work goes on when its screen is left.
 */
export const useTransferStore = create(() => ({}));

export const setTransfer = (state) => useTransferStore.setState(state, true);

export const isTransferring = () => useTransferStore.getState().share !== undefined;

export const forgetTransferOutcome = () => {
  if (!isTransferring()) setTransfer({});
};
