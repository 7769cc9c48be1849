import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { onReturnToScreen } from "../services/device/appState.js";
import { readBackgroundLimits } from "../services/device/backgroundLimits.js";
import { readLocationBlock } from "../services/device/locationAccess.js";

/**
 * What the phone's settings mean for recording: `block`, and `limits` for a locked screen. Both are
 * undefined until read, and are read again whenever the driver may have changed them.
 */
export const usePhoneStatus = () => {
  const [status, setStatus] = useState({});

  const refresh = useCallback(
    () =>
      Promise.all([readLocationBlock(), readBackgroundLimits()]).then(
        ([block, limits]) => setStatus({ block, limits }),
        (error) => setStatus({ error }),
      ),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      refresh();
      return onReturnToScreen(refresh);
    }, [refresh]),
  );

  return { ...status, refresh };
};
