import { randomUUID } from "expo-crypto";
import { createSandboxBilling } from "../credits/sandboxBilling.js";
import { receipt } from "./receipt.js";

export const billing = createSandboxBilling({ receipt, newId: randomUUID });
