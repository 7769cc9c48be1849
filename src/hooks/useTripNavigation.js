import { usePreventRemoveContext } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { TRIP_NOTICES } from "../services/wording/recording.js";
import { isOnScreen, onReturnToScreen } from "../services/device/appState.js";
import { onLink } from "../services/device/recordLink.js";
import { recorder } from "../services/runtime/recorder.js";
import { followRecordLink } from "../services/runtime/startLink.js";
import { storage } from "../services/runtime/storage.js";
import { announce } from "../stores/noticeStore.js";
import { isUnderWay, useRecordingStore } from "../stores/recordingStore.js";
import { isStarting, useStartStore } from "../stores/startStore.js";
import { useFormat } from "./useFormat.js";

/** Calls `listener` at once, and whenever the driver comes back to the app or a link arrives. Returns how to stop. */
const fromNowOnArrival = (listener) => {
  listener();
  const stops = [onReturnToScreen(listener), onLink(listener)];
  return () => stops.forEach((stop) => stop());
};

const deliverNotices = async (navigation, { format, linked, hasTypedText }) => {
  if (!isOnScreen() || isUnderWay(recorder.getStatus())) return;
  const wasLinked = linked.current || isStarting(useStartStore.getState());
  linked.current = false;
  if (wasLinked && !hasTypedText) navigation.navigate("Tabs", { screen: "Record" }, { pop: true });
  const notices = await storage.recording.takeNotices();
  const messages = new Set(notices.map(({ kind }) => TRIP_NOTICES[kind].message?.(format)).filter(Boolean));
  if (messages.size > 0) announce([...messages].join(" "));
  const finished = notices.filter(({ kind, tripId }) => tripId && TRIP_NOTICES[kind].opensReport).pop();
  // A driver who is about to set off finds the last trip's report in the list. Leaving Record would cancel the start.
  const isSettingOff = wasLinked || isStarting(useStartStore.getState());
  if (finished && !isSettingOff) navigation.navigate("TripReport", { tripId: finished.tripId });
};

/** Covers the app with the Driving screen during a trip, and afterwards shows what has been waiting for the driver,
 * or Record if a link opened the app. */
export const useTripNavigation = (navigation) => {
  const recording = useRecordingStore(({ state }) => state === "recording");
  const format = useFormat();
  const underWay = useRecordingStore(isUnderWay);
  const starting = useStartStore(isStarting);
  /** Whether a link has asked for Record, which has yet to be shown. */
  const linked = useRef(false);
  // The car's link can fire while its fill-up is being typed in. That form stays, and the trip starts all the same.
  const { preventedRoutes } = usePreventRemoveContext();
  const hasTypedText = navigation
    .getState()
    .routes.some(({ key, name }) => name !== "Driving" && preventedRoutes[key]?.preventRemove);

  // A link is followed as it arrives, also on a locked phone, so that none is found and obeyed hours later.
  useEffect(
    () =>
      fromNowOnArrival(() => {
        if (followRecordLink()) linked.current = true;
      }),
    [],
  );

  useEffect(() => {
    if (!recording) return;
    linked.current = false;
    navigation.navigate("Driving");
  }, [recording, navigation]);

  useEffect(() => {
    if (underWay) return;
    // Notices that cannot be taken now stay in storage for the next time.
    const deliver = () => deliverNotices(navigation, { format, linked, hasTypedText }).catch(() => {});
    const stops = [storage.connection.subscribe(deliver), fromNowOnArrival(deliver)];
    return () => stops.forEach((stop) => stop());
  }, [underWay, starting, hasTypedText, navigation, format]);
};
