import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { onReturnToScreen } from "../services/device/appState.js";
import { systemClock } from "../services/device/clock.js";
import { dayOf } from "../utils/calendar.js";

const readToday = () => dayOf(systemClock.now());

/** Today's date, as in `utils/calendar.js`. It is read again when the driver comes back to the screen or the app. */
export const useToday = () => {
  const [today, setToday] = useState(readToday);
  useFocusEffect(
    useCallback(() => {
      setToday(readToday());
      return onReturnToScreen(() => setToday(readToday()));
    }, []),
  );
  return today;
};
