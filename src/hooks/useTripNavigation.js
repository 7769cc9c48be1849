import { useEffect } from "react";
import { TRIP_NOTICES } from "../services/wording/recording.js";
import { isOnScreen, onReturnToScreen } from "../services/device/appState.js";
import { onLink, takeRecordLink } from "../services/device/recordLink.js";
import { recorder } from "../services/runtime/recorder.js";
import { storage } from "../services/runtime/storage.js";
import { announce } from "../stores/noticeStore.js";
import { isUnderWay, useRecordingStore } from "../stores/recordingStore.js";
import { useFormat } from "./useFormat.js";

/** The driver comes back to the app, or a link arrives. Returns how to stop. */
const onArrival = (listener) => {
  const stops = [onReturnToScreen(listener), onLink(listener)];
  return () => stops.forEach((stop) => stop());
};

/** A link that comes during a trip has nothing to open, then or afterwards. */
const dropLinkInTrip = () => recorder.getStatus().state === "recording" && takeRecordLink();

const deliverNotices = async (navigation, format) => {
  if (!isOnScreen() || isUnderWay(recorder.getStatus())) return;
  const isLinked = takeRecordLink();
  if (isLinked) navigation.navigate("Tabs", { screen: "Record" }, { pop: true });
  const notices = await storage.recording.takeNotices();
  const messages = new Set(notices.map(({ kind }) => TRIP_NOTICES[kind].message?.(format)).filter(Boolean));
  if (messages.size > 0) announce([...messages].join(" "));
  const finished = notices.filter(({ kind, tripId }) => tripId && TRIP_NOTICES[kind].opensReport).pop();
  // A driver who is about to set off finds the last trip's report in the list.
  if (finished && !isLinked) navigation.navigate("TripReport", { tripId: finished.tripId });
};

/** Covers the app with the Driving screen during a trip, and afterwards shows what has been waiting for the driver,
 * or Record if the link opened the app. */
export const useTripNavigation = (navigation) => {
  const recording = useRecordingStore(({ state }) => state === "recording");
  const format = useFormat();
  const underWay = useRecordingStore(isUnderWay);

  useEffect(() => {
    if (!recording) return;
    navigation.navigate("Driving");
    dropLinkInTrip();
    return onArrival(dropLinkInTrip);
  }, [recording, navigation]);

  useEffect(() => {
    if (underWay) return;
    // Notices that cannot be taken now stay in storage for the next time.
    const deliver = () => deliverNotices(navigation, format).catch(() => {});
    deliver();
    const stops = [storage.connection.subscribe(deliver), onArrival(deliver)];
    return () => stops.forEach((stop) => stop());
  }, [underWay, navigation, format]);
};
