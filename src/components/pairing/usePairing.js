import { useEffect, useState } from "react";
import { examineCar } from "../../services/runtime/adapter.js";
import { storage } from "../../services/runtime/storage.js";

/**
 * Pairs a vehicle with the device passed to `begin`. Only a car that answered is stored, and a failed or
 * cancelled attempt leaves the vehicle as it was.
 * `onPaired` is told the fuel that the car named, or null. It must keep its identity between renders.
 */
export const usePairing = (vehicleId, onPaired) => {
  const [attempt, setAttempt] = useState(null);
  const [progress, setProgress] = useState({});

  useEffect(() => {
    if (!attempt) return;
    let isCurrent = true;
    const update = (changes) => isCurrent && setProgress((current) => ({ ...current, ...changes }));
    const adapterId = attempt.device.id;
    const { result, cancel } = examineCar(adapterId, (step) => update({ step }));
    const save = async ({ supportedPids, namedFuelType }) => {
      if (!isCurrent) return;
      await storage.vehicles.update(vehicleId, { adapterId, supportedPids, saidFuelType: null });
      // Queued behind the screen's own reload, so that the result never shows the vehicle as it was.
      await storage.vehicles.get(vehicleId);
      onPaired(namedFuelType);
      if (isCurrent) setAttempt(null);
    };
    result.then(save).catch((error) => update({ error }));
    return () => {
      isCurrent = false;
      cancel();
    };
  }, [attempt, vehicleId, onPaired]);

  const begin = (device) => {
    setProgress({ device });
    setAttempt({ device });
  };

  return {
    ...progress,
    isOpen: attempt !== null,
    begin,
    retry: () => attempt && begin(attempt.device),
    cancel: () => setAttempt(null),
  };
};
