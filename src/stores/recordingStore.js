import { create } from "zustand";
import { IDLE_STATUS } from "../services/recording/liveStatus.js";

/** The recorder's status, as of the last moment that the app was on screen. */
export const useRecordingStore = create(() => IDLE_STATUS);

/** A trip whose end cannot be saved yet does not hold the screen: the driver may need the app to free some space. */
export const isUnderWay = ({ state, problem }) =>
  state === "recording" || (state === "processing" && !problem);
