import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { startCredits } from "../services/runtime/credits.js";
import { resumeRecording } from "../services/runtime/recorder.js";
import { keepReportsCurrent } from "../services/runtime/refresh.js";
import { finishInterruptedWipe } from "../services/runtime/wipe.js";
import { tidyDemo } from "../services/runtime/demo.js";
import { loadPreferences } from "../stores/preferenceStore.js";

const launch = async () => {
  await finishInterruptedWipe();
  await Promise.all([
    loadPreferences(),
    loadAsync(MaterialCommunityIcons.font),
    resumeRecording(),
    startCredits(),
    tidyDemo(),
  ]);
  keepReportsCurrent();
};

/** What must be in place before the first screen. It answers as `useStored` does. */
export const useLaunch = () => {
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    launch()
      .then(
        () => setOutcome({ data: true }),
        (error) => setOutcome({ error }),
      )
      .finally(hide);
  }, [attempt]);

  return { ...outcome, retry: () => setAttempt(attempt + 1) };
};
