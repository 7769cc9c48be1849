import fs from "node:fs";
import { POLICY_FILE, policyPage } from "./lib/policyPage.js";

fs.writeFileSync(POLICY_FILE, policyPage());
