import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { bluetooth } from "../services/device/bluetooth.js";
import { systemClock } from "../services/device/clock.js";
import { starter } from "../services/runtime/recorder.js";
import { setPreferences, usePreferenceStore } from "../stores/preferenceStore.js";
import { forgetRefusal, useStartStore } from "../stores/startStore.js";
import { vehicleToDrive } from "../utils/vehicleToDrive.js";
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
  const vehicle = vehicleToDrive(vehicles, lastVehicleId);
  const { block, limits, refresh } = usePhoneStatus();
  const adapterBlock = useAdapterBlock(vehicle);
  const { waitingFor, refused, error } = useStartStore();

  useEffect(() => {
    if (refused) refresh();
    if (refused === "moving") return systemClock.setTimer(forgetRefusal, MOVING_SHOWN_MS);
  }, [refused, refresh]);

  return {
    vehicle,
    chooseVehicle: (id) => setPreferences({ lastVehicleId: id }),
    start: () => void starter.begin({ vehicle, autoEndMin }),
    cancel: starter.cancel,
    waitingFor,
    error,
    refused,
    adapterBlock,
    // A question that was put and declined counts as a refusal, even where the system would put it again.
    block: block === "unasked" ? (refused === "denied" ? refused : null) : block,
    limits: block ? [] : (limits ?? []),
  };
};

/** Location is not left on behind a screen that does not show it. Locking the phone is not leaving. */
export const useCancelOnLeaving = () =>
  useFocusEffect(
    useCallback(
      () => () => {
        starter.cancel();
        forgetRefusal();
      },
      [],
    ),
  );
