import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { onReturnToScreen } from "../services/device/appState.js";
import { systemClock } from "../services/device/clock.js";
import { readFirstWeekday } from "../services/device/firstWeekday.js";
import { dayOf } from "../utils/calendar.js";

const read = () => ({ today: dayOf(systemClock.now()), firstWeekday: readFirstWeekday() });

/**
 * It is read again when the driver comes back to the screen or the app.
 * @returns {import("../services/shapes/progress.js").Calendar}
 */
export const useCalendar = () => {
  const [{ today, firstWeekday }, setCalendar] = useState(read);
  useFocusEffect(
    useCallback(() => {
      setCalendar(read());
      return onReturnToScreen(() => setCalendar(read()));
    }, []),
  );
  return useMemo(() => ({ today, firstWeekday }), [today, firstWeekday]);
};
