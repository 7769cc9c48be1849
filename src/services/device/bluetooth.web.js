import { obdError } from "../obd/obdError.js";
import { createSimulatedGarage } from "../simulation/simulatedGarage.js";
import { systemClock } from "./clock.js";

const refuse = () => Promise.reject(obdError("browser"));
const always = (block) => (onBlock) => {
  onBlock(block);
  return () => {};
};
const NO_BLUETOOTH = {
  prepare: refuse,
  watch: always("browser"),
  connect: () => ({ ready: refuse(), close: () => {} }),
  isSimulated: false,
};

/** Made-up fuel must never pass for a car's own, so the address has to ask for it. */
export const bluetooth = new URLSearchParams(window.location.search).has("simulated-adapters")
  ? {
      ...createSimulatedGarage({ ...systemClock, schedule: systemClock.setTimer }),
      prepare: async () => {},
      watch: always(null),
      isSimulated: true,
    }
  : NO_BLUETOOTH;
