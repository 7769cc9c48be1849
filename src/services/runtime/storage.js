import { randomUUID } from "expo-crypto";
import { databaseDriver } from "../device/database.js";
import { createStorage } from "../storage/createStorage.js";
import { log } from "./log.js";

export const storage = createStorage({ driver: databaseDriver, newId: randomUUID, log });
