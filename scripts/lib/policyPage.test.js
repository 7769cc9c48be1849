import fs from "node:fs";
import { POLICY_FILE, policyPage } from "./policyPage.js";

test("the published policy is the one in the app (if not, run `npm run policy`)", () => {
  expect(fs.readFileSync(POLICY_FILE, "utf8")).toBe(policyPage());
});
