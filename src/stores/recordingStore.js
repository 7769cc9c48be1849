import { create } from "zustand";
import { isOnScreen, onReturnToScreen } from "../services/device/appState.js";
import { recorder } from "../services/runtime/recorder.js";

/** The recorder's status. It rests while the phone is locked, so that nothing is drawn for nobody. */
export const useRecordingStore = create(() => recorder.getStatus());

/** A trip whose end cannot be saved yet does not hold the screen: the driver may need the app to free some space. */
export const isUnderWay = ({ state, problem }) =>
  state === "recording" || (state === "processing" && !problem);

const refresh = () => isOnScreen() && useRecordingStore.setState(recorder.getStatus());

recorder.subscribe(refresh);
onReturnToScreen(refresh);
