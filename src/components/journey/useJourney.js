import { useCallback, useRef } from "react";
import { useStored } from "../../hooks/useStored.js";
import { loadJourney } from "../../services/trips/loadJourney.js";

/** The journey that the newest of these `trips` that has one belongs to. */
const loadHeir = async (storage, trips) => {
  for (const { id } of [...trips].reverse()) {
    const trip = await storage.trips.get(id);
    if (trip?.journeyRepeats) return loadJourney(storage, trip.journeyId);
  }
  return null;
};

/**
 * A `LoadedJourney` with its `vehicle`; `data` is null for one that is gone. A journey that is joined with another
 * loses its id, and is followed there by the trips that were shown.
 */
export const useJourney = (journeyId) => {
  const shownTrips = useRef([]);
  const load = useCallback(
    async (storage) => {
      const loaded = (await loadJourney(storage, journeyId)) ?? (await loadHeir(storage, shownTrips.current));
      if (!loaded) return null;
      if (loaded.trips.length) shownTrips.current = loaded.trips;
      const vehicle = await storage.vehicles.get(loaded.journey.vehicleId);
      return vehicle && { ...loaded, vehicle };
    },
    [journeyId],
  );
  return useStored(load);
};
