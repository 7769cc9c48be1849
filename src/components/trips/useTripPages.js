import { useCallback, useRef, useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useStored } from "../../hooks/useStored.js";
import { storage } from "../../services/runtime/storage.js";
import { loadPage } from "../../services/trips/loadReport.js";

/**
 * The newest trips, and older ones a page at a time through `more`. After a change it reads again
 * as many as were shown, so the list keeps its place. Mount it anew for another vehicle.
 */
export const useTripPages = (vehicleId) => {
  const shownCount = useRef(undefined);
  const load = useCallback(() => loadPage(storage, { vehicleId, limit: shownCount.current }), [vehicleId]);
  const newest = useStored(load);
  const [extended, setExtended] = useState(null);
  const data = extended && extended.from === newest.data ? extended.trips : newest.data;

  const more = useAction(async () => {
    const older = await loadPage(storage, { vehicleId, after: data[data.length - 1] });
    if (older.length === 0) return;
    shownCount.current = data.length + older.length;
    setExtended({ from: newest.data, trips: [...data, ...older] });
  });

  return { ...newest, data, more };
};
