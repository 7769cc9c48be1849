import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { takeRecordLink } from "../services/device/recordLink.js";
import { startCredits } from "../services/runtime/credits.js";
import { log } from "../services/runtime/log.js";
import { resumeRecording } from "../services/runtime/recorder.js";
import { keepReportsCurrent } from "../services/runtime/refresh.js";
import { keepRoutesAsChosen } from "../services/runtime/routes.js";
import { storage } from "../services/runtime/storage.js";
import { finishInterruptedWipe } from "../services/runtime/wipe.js";
import { tidyDemo } from "../services/runtime/demo.js";
import { loadPreferences } from "../stores/preferenceStore.js";

/** The driver's way out depends on which part failed. */
const asPart = (part, work) => work.catch((error) => Promise.reject(Object.assign(error, { part })));

const launch = async () => {
  await finishInterruptedWipe();
  await Promise.all([
    asPart("settings", loadPreferences()),
    asPart("trips", Promise.all([storage.connection.run(() => {}), resumeRecording(), tidyDemo()])),
    loadAsync(MaterialCommunityIcons.font),
    startCredits(),
  ]);
  keepReportsCurrent();
  keepRoutesAsChosen();
};

/** What must be in place before the first screen. It gives `{ isReady, error, retry }`. */
export const useLaunch = () => {
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    launch()
      .then(
        () => setOutcome({ isReady: true }),
        (error) => {
          log.error("Launch failed", error);
          setOutcome({ error });
        },
      )
      .finally(hide);
  }, [attempt]);

  const retry = () => {
    // A link that could not be followed when it came must not start a trip hours later.
    takeRecordLink();
    setAttempt(attempt + 1);
  };
  return { ...outcome, retry };
};
