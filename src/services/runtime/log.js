import { asText } from "../../utils/asText.js";
import packageJson from "../../../package.json";
import { isOnScreen } from "../device/appState.js";
import { systemClock } from "../device/clock.js";
import { logFile, onUncaughtError, systemName } from "../device/diagnostics.js";
import { shareFile } from "../device/files.js";
import { createEventLog } from "../log/eventLog.js";

/** Never hand it a position, a name, an id or a time. */
export const log = createEventLog({ file: logFile, clock: systemClock });

export const shareLog = () =>
  shareFile(
    { name: "fuel-analyzer-log.txt", mimeType: "text/plain" },
    asText(async (write) => write(log.read())),
  );

export const clearLog = () => {
  logFile.remove();
  log.forget();
};

onUncaughtError((error) => log.error("Uncaught", error));
log.add(`Launched ${packageJson.version} on ${systemName()}, ${isOnScreen() ? "on screen" : "off screen"}`);
