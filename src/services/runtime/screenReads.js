import { yieldToScreen } from "../device/appState.js";

const reads = new Set();

/** Has background work wait for this `read`, a promise that never rejects. */
export const putFirst = (read) => {
  reads.add(read);
  return read.finally(() => reads.delete(read));
};

/** Lets the screens finish their reads and draw. A read is many short queries, and each would wait its turn otherwise. */
export const giveWayToScreens = () => Promise.all(reads).then(yieldToScreen);
