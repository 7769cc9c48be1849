import { create } from "zustand";

/**
 * The backup, export or import that is running, or how the last one ended. It lives here because the work goes on when
 * its screen is left.
 *
 * @typedef {object} Transfer
 * @property {"backup" | "export" | "import" | "drives"} [task]
 * @property {number} [share] Only while it runs.
 * @property {{ problem: null | "wrongKey" | "notAKey" }} [keyQuestion] An import waits for the key of a locked file.
 * @property {{ trips: number, losses: object[], isLocked: boolean, fileName: string }} [saved]
 * @property {object} [added]
 * @property {boolean | null} [hasAdoptedKey] Whether the key that was typed for an import is the phone's own from here
 *   on, or it has another. Null if the keychain failed.
 * @property {{ name: string, list: object }[]} [lists] Of fill-ups that an import found, until they are saved or dropped.
 * @property {boolean} [stopped]
 * @property {Error} [error]
 */
export const useTransferStore = create(() => ({}));

export const setTransfer = (state) => useTransferStore.setState(state, true);

export const isRunning = ({ share }) => share !== undefined;

export const isTransferring = () => isRunning(useTransferStore.getState());

export const forgetTransferOutcome = () => {
  if (!isTransferring()) setTransfer({});
};
