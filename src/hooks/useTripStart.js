import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { bluetooth } from "../services/device/bluetooth.js";
import { systemClock } from "../services/device/clock.js";
import { starter } from "../services/runtime/recorder.js";
import { setPreferences, usePreferenceStore } from "../stores/preferenceStore.js";
import { useAction } from "./useAction.js";
import { usePhoneStatus } from "./usePhoneStatus.js";

/** Location is off again after a refusal, so nothing would tell that the car has stopped. */
const MOVING_SHOWN_MS = 15_000;

/** What keeps the vehicle's adapter out of reach, or null. Bluetooth is not touched for a vehicle with none. */
const useAdapterBlock = ({ adapterId }) => {
  const [block, setBlock] = useState(null);
  useEffect(() => (adapterId ? bluetooth.watch(setBlock) : undefined), [adapterId]);
  return adapterId ? block : null;
};

/** All that the Record screen needs to start a trip with one of `vehicles`. */
export const useTripStart = (vehicles) => {
  const { lastVehicleId, autoEndMin } = usePreferenceStore();
  const vehicle = vehicles.find(({ id }) => id === lastVehicleId) ?? vehicles[0];
  const { block, limits, refresh } = usePhoneStatus();
  const adapterBlock = useAdapterBlock(vehicle);
  const [refused, setRefused] = useState(null);

  const start = useAction(async () => {
    setRefused(null);
    const outcome = await starter.begin({ vehicle, autoEndMin });
    if (outcome.tripId) setPreferences({ lastVehicleId: vehicle.id });
    await refresh();
    setRefused(outcome.refused);
  });

  useEffect(() => {
    if (refused === "moving") return systemClock.setTimer(() => setRefused(null), MOVING_SHOWN_MS);
  }, [refused]);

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
    adapterBlock,
    // A question that was put and declined counts as a refusal, even where the system would put it again.
    block: block === "unasked" ? (refused === "denied" ? refused : null) : block,
    limits: block ? [] : (limits ?? []),
  };
};
