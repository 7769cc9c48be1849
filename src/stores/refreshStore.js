import { create } from "zustand";

/** How far the making again of stored reports is: `{ done, total }`, or null while none is being made. */
export const useRefreshStore = create(() => ({ progress: null }));
