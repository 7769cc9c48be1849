import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { databaseDriver } from "../device/database.js";
import { newId } from "../device/ids.js";
import "../device/random.js";
import { createStorage } from "../storage/createStorage.js";
import { log } from "./log.js";

export const storage = createStorage({
  driver: databaseDriver,
  newId,
  log,
  currency: () => usePreferenceStore.getState().currency,
});
