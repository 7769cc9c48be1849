import { create } from "zustand";

export const useNoticeStore = create(() => ({ notice: null }));

/** Passing news, shown as a pill at the top. `tone` is "accent" or "danger". */
export const announce = (message, tone = "accent") => useNoticeStore.setState({ notice: { message, tone } });

export const dismissNotice = () => useNoticeStore.setState({ notice: null });
