import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { starter } from "../services/runtime/recorder.js";
import { setPreferences, usePreferenceStore } from "../stores/preferenceStore.js";
import { useAction } from "./useAction.js";
import { usePhoneStatus } from "./usePhoneStatus.js";

/** All that the Record screen needs to start a trip with one of `vehicles`. */
export const useTripStart = (vehicles) => {
  const { lastVehicleId, autoEndMin } = usePreferenceStore();
  const vehicle = vehicles.find(({ id }) => id === lastVehicleId) ?? vehicles[0];
  const { block, limits, refresh } = usePhoneStatus();
  const [refused, setRefused] = useState(null);

  const start = useAction(async () => {
    setRefused(null);
    const outcome = await starter.begin({ vehicle, autoEndMin });
    await refresh();
    setRefused(outcome.refused);
  });

  // Location is not left on behind a screen that does not show it. Locking the phone is not leaving.
  useFocusEffect(
    useCallback(
      () => () => {
        starter.cancel();
        setRefused(null);
      },
      [],
    ),
  );

  return {
    vehicle,
    chooseVehicle: (id) => setPreferences({ lastVehicleId: id }),
    start: () => void start.run(),
    cancel: starter.cancel,
    waiting: start.busy,
    error: start.error,
    refused,
    // A question that was put and declined counts as a refusal, even where the system would put it again.
    block: block === "unasked" ? (refused === "denied" ? refused : null) : block,
    limits: block ? [] : (limits ?? []),
  };
};
