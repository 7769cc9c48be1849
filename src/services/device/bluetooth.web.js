import { obdError } from "../obd/obdError.js";
import { createSimulatedGarage } from "../simulation/simulatedGarage.js";
import { systemClock } from "./clock.js";

const refuse = () => Promise.reject(obdError("browser"));
const NO_BLUETOOTH = {
  prepare: refuse,
  connect: () => ({ ready: refuse(), close: () => {} }),
  isSimulated: false,
};

/** Made-up fuel must never pass for a car's own, so the address has to ask for it. */
export const bluetooth = new URLSearchParams(window.location.search).has("simulated-adapters")
  ? {
      ...createSimulatedGarage({ ...systemClock, schedule: systemClock.setTimer }),
      prepare: async () => {},
      isSimulated: true,
    }
  : NO_BLUETOOTH;
