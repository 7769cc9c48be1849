import { create } from "zustand";

/**
 * The start in hand, or what came of the last. `waitingFor` is "gps", "standstill" or null, and `refused` a key of
 * `START_REFUSALS` or `LOCATION_BLOCKS`.
 */
export const useStartStore = create(() => ({ waitingFor: null, refused: null, error: null }));

export const isStarting = ({ waitingFor }) => waitingFor !== null;

export const forgetRefusal = () => useStartStore.setState({ refused: null, error: null });
