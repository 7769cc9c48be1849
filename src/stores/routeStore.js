import { create } from "zustand";

/** How many routes are `left` to remove while that goes on, and the `error` that stopped it last. */
export const useRouteStore = create(() => ({ left: 0, error: null }));
